import * as rules from "./number-rules";

export async function loadNumberRules(): Promise<typeof rules> {
  return rules;
}

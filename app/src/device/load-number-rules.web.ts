/** Every country's numbering plan is a tenth of the app's script, and few screens need it. */
export function loadNumberRules(): Promise<typeof import("./number-rules")> {
  return import("./number-rules");
}

import { accountLimits } from "@orbit/contract/api/accounts";
import Bowser from "bowser";
import type { Origin } from "./networks.ts";

const USER_AGENT_CHARACTERS = 300;

/** Such as "Firefox · Windows", for a device that gives no name of its own. */
export function browserName({ header }: Origin): string {
  const agent = header("user-agent")?.slice(0, USER_AGENT_CHARACTERS);
  if (!agent) return "";
  const { browser, os } = Bowser.parse(agent);
  return [browser.name, os.name].filter(Boolean).join(" · ").slice(0, accountLimits.deviceName);
}

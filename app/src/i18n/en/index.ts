import { type ErrorCode, errors } from "@orbit/contract/errors";
import { accounts } from "./accounts";
import { chat } from "./chat";
import { common } from "./common";
import { connections } from "./connections";
import { contacts } from "./contacts";
import { inbox } from "./inbox";
import { introductions } from "./introductions";
import { invitations } from "./invitations";
import { moderation } from "./moderation";
import { notifications } from "./notifications";
import { onboarding } from "./onboarding";
import { orbit } from "./orbit";
import { privacy } from "./privacy";
import { profiles } from "./profiles";
import { safety } from "./safety";
import { settings } from "./settings";

export const en = {
  common,
  accounts,
  invitations,
  profiles,
  onboarding,
  contacts,
  privacy,
  orbit,
  connections,
  introductions,
  inbox,
  chat,
  safety,
  moderation,
  settings,
  notifications,
  // Read when it is needed, since it loads the whole contract.
  get errors(): Record<ErrorCode, string> {
    return Object.fromEntries(
      Object.entries(errors).map(([code, { message }]) => [code, message]),
    ) as Record<ErrorCode, string>;
  },
} as const;

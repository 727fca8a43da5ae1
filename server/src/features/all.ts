import type { Feature } from "#platform/feature";
import { accounts } from "./accounts/feature.ts";
import { chat } from "./chat/feature.ts";
import { connections } from "./connections/feature.ts";
import { contacts } from "./contacts/feature.ts";
import { introductions } from "./introductions/feature.ts";
import { invitations } from "./invitations/feature.ts";
import { moderation } from "./moderation/feature.ts";
import { notifications } from "./notifications/feature.ts";
import { orbit } from "./orbit/feature.ts";
import { photos } from "./photos/feature.ts";
import { privacy } from "./privacy/feature.ts";
import { profiles } from "./profiles/feature.ts";
import { safety } from "./safety/feature.ts";
import { service } from "./service/feature.ts";

export const features: readonly Feature[] = [
  service,
  accounts,
  invitations,
  profiles,
  photos,
  contacts,
  privacy,
  orbit,
  connections,
  introductions,
  chat,
  safety,
  moderation,
  notifications,
];

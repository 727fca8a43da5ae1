import type { Row } from "../row.ts";
import { accounts } from "./accounts.ts";
import { chat } from "./chat.ts";
import { connections } from "./connections.ts";
import { contacts } from "./contacts.ts";
import { introductions } from "./introductions.ts";
import { invitations } from "./invitations.ts";
import { moderation } from "./moderation.ts";
import { notifications } from "./notifications.ts";
import { orbit } from "./orbit.ts";
import { photos } from "./photos.ts";
import { privacy } from "./privacy.ts";
import { profiles } from "./profiles.ts";
import { safety } from "./safety.ts";
import { service } from "./service.ts";

export const rows: Row[] = [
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
].flat();

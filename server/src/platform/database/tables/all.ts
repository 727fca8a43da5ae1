import type { AccountTables } from "./accounts.ts";
import type { ChatTables } from "./chat.ts";
import type { ConnectionTables } from "./connections.ts";
import type { ContactTables } from "./contacts.ts";
import type { NotificationTables } from "./notifications.ts";
import type { PhotoTables } from "./photos.ts";
import type { PlatformTables } from "./platform.ts";
import type { ProfileTables } from "./profiles.ts";
import type { SafetyTables } from "./safety.ts";

export interface Tables
  extends PlatformTables,
    AccountTables,
    ProfileTables,
    PhotoTables,
    ContactTables,
    ConnectionTables,
    ChatTables,
    SafetyTables,
    NotificationTables {}

import type { Flag } from "../flag.ts";

export interface NotificationTables {
  notificationChoices: { userId: string; requests: Flag; accepted: Flag; messages: Flag };
}

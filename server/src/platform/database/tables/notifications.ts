import type { NotificationChoices } from "@orbit/contract/api/notifications";
import type { Flag } from "../flag.ts";

export interface NotificationTables {
  notificationChoices: { userId: string } & Record<keyof NotificationChoices, Flag>;
  /** An Expo token, or a Web Push endpoint with the browser's two keys. */
  pushAddresses: {
    signInId: string;
    userId: string;
    service: "expo" | "web";
    address: string;
    p256dh: string | null;
    auth: string | null;
    savedAt: number;
  };
  /** One row: the last event that push has dealt with. */
  pushCursor: { id: 1; seq: number };
  /** Which process holds a socket of which sign-in. Kept only while push is on. */
  openSockets: { signInId: string; processId: string };
  socketProcesses: { id: string; aliveUntil: number };
}

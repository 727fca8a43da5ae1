import type { PushAddress, PushServices } from "@orbit/contract/api/notifications";

/** `unasked` can still become `granted` from inside the app; `denied` only in the system's settings. */
export type Permission = "granted" | "unasked" | "denied" | "unsupported";

export interface LocalNotification {
  title: string;
  body: string;
  /** The screen that a tap opens. A later notification for the same screen replaces this one. */
  path: string;
}

export interface Notifier {
  permission(): Promise<Permission>;
  /** Shows the system's prompt. A browser allows that only after a tap. */
  ask(): Promise<Permission>;
  show(notification: LocalNotification): Promise<void>;
  /** Takes back those whose path fits, or is unknown. */
  dismiss(fits: (path: string) => boolean): Promise<void>;
  /** Hears the path of each tapped notification, the one that started the app included. */
  onOpen(listener: (path: string) => void): () => void;
  /** Where the server can reach this device while the app is closed, if it can. It needs the permission. */
  subscribe(services: PushServices): Promise<PushAddress | undefined>;
  /** Does nothing when there is no address. */
  unsubscribe(): Promise<void>;
}

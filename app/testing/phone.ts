type Permission = "contacts" | "location" | "notifications";

export interface ShownNotification {
  identifier: string;
  title?: string;
  body?: string;
  data?: unknown;
}

function newPhone() {
  return {
    disk: new Map<string, string>(),
    keychain: new Map<string, string>(),
    files: new Map<string, Uint8Array<ArrayBuffer>>(),
    /** What the member will tap in each system prompt, and what they have tapped so far. */
    willAllow: { contacts: true, location: true, notifications: true },
    allowed: {} as Partial<Record<Permission, boolean>>,
    contacts: [] as { name: string; numbers: string[] }[],
    /** When set, access is limited to `contacts`, and the member will add these in the system's list. */
    willAddContacts: undefined as { name: string; numbers: string[] }[] | undefined,
    sharedFiles: [] as Uint8Array[],
    /** The files that the member will choose in the photo picker. */
    willPick: [] as string[],
    /** Decoded images that have not been released, now and at most. */
    bitmaps: { held: 0, most: 0 },
    city: "Portland",
    toasts: [] as string[],
    notifications: [] as ShownNotification[],
    /** The last notification that the member tapped, until the app clears it. */
    tapped: undefined as ShownNotification | undefined,
    pushToken: undefined as string | undefined,
    /** Whether expo-notifications will renew the push token by itself at each start. */
    renewsPushToken: false,
    online: true,
    /** False for a geocoder that never answers. */
    findsCity: true,
    /** The system's share sheet, while it is up. */
    shareSheet: undefined as { message?: string; close(): void } | undefined,
  };
}

/** The phone that the stand-in device modules read and write. Each test gets a new one. */
export const phone = newPhone();

export function resetPhone() {
  Object.assign(phone, newPhone());
}

export const networkListeners = new Set<(state: { isConnected: boolean }) => void>();

export function setOnline(online: boolean) {
  phone.online = online;
  for (const listener of networkListeners) listener({ isConnected: online });
}

export const appStateListeners = new Set<(state: string) => void>();

export function setAppState(state: "active" | "inactive" | "background") {
  for (const listener of [...appStateListeners]) listener(state);
}

export const backListeners: (() => unknown)[] = [];

/** Android's Back goes to the latest listener first. False means that it left the app. */
export function pressBack() {
  return [...backListeners].reverse().some((listener) => listener());
}

export async function readPermission(name: Permission) {
  const granted = phone.allowed[name];
  const status = granted === undefined ? "undetermined" : granted ? "granted" : "denied";
  return { status, granted: granted === true, canAskAgain: granted !== false, expires: "never" };
}

/** The system asks once, and afterwards repeats the answer without asking. */
export function askPermission(name: Permission) {
  phone.allowed[name] ??= phone.willAllow[name];
  return readPermission(name);
}

import { Platform } from "react-native";
import { askPermission, phone, readPermission, type ShownNotification } from "../phone";

const tapListeners = new Set<(response: unknown) => void>();

function presented({ identifier, ...content }: ShownNotification) {
  return { request: { identifier, content } };
}

function remove(identifier: string) {
  phone.notifications = phone.notifications.filter((shown) => shown.identifier !== identifier);
}

export function tapNotification(shown: ShownNotification) {
  remove(shown.identifier);
  phone.tapped = shown;
  for (const listener of tapListeners) listener({ notification: presented(shown) });
}

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  getPermissionsAsync: () => readPermission("notifications"),
  requestPermissionsAsync: () => askPermission("notifications"),
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () =>
    phone.tapped ? { notification: presented(phone.tapped) } : null,
  clearLastNotificationResponse() {
    phone.tapped = undefined;
  },
  async scheduleNotificationAsync({
    identifier,
    content,
  }: {
    identifier: string;
    content: object;
  }) {
    remove(identifier);
    if (phone.allowed.notifications) phone.notifications.push({ identifier, ...content });
    return identifier;
  },
  async getExpoPushTokenAsync() {
    phone.pushToken ??= `ExponentPushToken[${crypto.randomUUID()}]`;
    phone.renewsPushToken = true;
    return { type: "expo", data: phone.pushToken };
  },
  async setAutoServerRegistrationEnabledAsync(enabled: boolean) {
    phone.renewsPushToken = enabled;
  },
  async unregisterForNotificationsAsync() {
    if (Platform.OS === "android" && !phone.online) throw new Error("SERVICE_NOT_AVAILABLE");
    phone.pushToken = undefined;
  },
  getPresentedNotificationsAsync: async () => phone.notifications.map(presented),
  dismissNotificationAsync: async (identifier: string) => remove(identifier),
};

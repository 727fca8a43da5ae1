import type { PushAddress, PushServices } from "@orbit/contract/api/notifications";
import * as Notifications from "expo-notifications";
import { t } from "@/i18n";
import type { LocalNotification, Notifier, Permission } from "./notifier-types";
import { deviceStorage } from "./storage";

/** Android's channel. A push that names none lands in the one of this id. */
const channelId = "default";

/** Stored for as long as the phone may hold a push address. */
const SUBSCRIBED_KEY = "pushSubscribed";

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android prompts only once a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t("notifications.channel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function permissionOf({ granted, canAskAgain }: Notifications.PermissionResponse): Permission {
  if (granted) return "granted";
  return canAskAgain ? "unasked" : "denied";
}

function pathOf({ request }: Notifications.Notification): string | undefined {
  return request.content.data?.path?.toString();
}

export const notifier: Notifier = {
  async permission(): Promise<Permission> {
    await createChannel();
    return permissionOf(await Notifications.getPermissionsAsync());
  },

  async ask(): Promise<Permission> {
    await createChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async show({ title, body, path }: LocalNotification): Promise<void> {
    if ((await notifier.permission()) !== "granted") return;
    await Notifications.scheduleNotificationAsync({
      identifier: path,
      content: { title, body, data: { path } },
      trigger: { channelId },
    });
  },

  async dismiss(fits: (path: string) => boolean): Promise<void> {
    for (const shown of await Notifications.getPresentedNotificationsAsync()) {
      const path = pathOf(shown);
      // Android lists a push that came in the background without its data. The inbox's count takes over.
      if (!path || fits(path))
        await Notifications.dismissNotificationAsync(shown.request.identifier);
    }
  },

  onOpen(listener: (path: string) => void): () => void {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(pathOf(response.notification) ?? "/");
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  /** Rejects in Expo Go on Android, and in a build with no EAS project. */
  async subscribe({ expo }: PushServices): Promise<PushAddress | undefined> {
    if (!expo) return undefined;
    const { data: address } = await Notifications.getExpoPushTokenAsync();
    await deviceStorage.set(SUBSCRIBED_KEY, "yes");
    return { service: "expo", address };
  },

  /** Rejects on Android while there is no network. */
  async unsubscribe(): Promise<void> {
    if (!(await deviceStorage.get(SUBSCRIBED_KEY))) return;
    // Left on, the library would bring the same address back to life at the next start.
    await Notifications.setAutoServerRegistrationEnabledAsync(false);
    await Notifications.unregisterForNotificationsAsync();
    await deviceStorage.remove(SUBSCRIBED_KEY);
  },
};

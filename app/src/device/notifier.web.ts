import type { PushAddress, PushServices } from "@orbit/contract/api/notifications";
import { createElement } from "react";
import { toast } from "sonner";
import { t } from "@/i18n";
import type { LocalNotification, Notifier, Permission } from "./notifier-types";

const listeners = new Set<(path: string) => void>();
const toasted = new Set<string>();

/** Missing without HTTPS, and on an iPhone until the app is added to the Home Screen. */
const supported = "Notification" in window && "serviceWorker" in navigator;

function open(path: string): void {
  for (const listener of listeners) listener(path);
}

// The worker hears each tap, and passes it on to a tab or else opens one at the path.
if (supported) navigator.serviceWorker.addEventListener("message", ({ data }) => open(data.path));

async function worker(): Promise<ServiceWorkerRegistration | undefined> {
  if ((await notifier.permission()) !== "granted") return undefined;
  const registration = await navigator.serviceWorker.getRegistration();
  return registration?.active ? registration : undefined;
}

function showInPage({ title, body, path }: LocalNotification): void {
  toasted.add(path);
  // The library's own second line has a fixed colour, which is lost on a dark toast.
  const words = createElement(
    "div",
    null,
    createElement("b", null, title),
    createElement("div", null, body),
  );
  toast(words, {
    id: path,
    action: { label: t("notifications.open"), onClick: () => open(path) },
    actionButtonStyle: {
      pointerEvents: "auto",
      minWidth: 64,
      height: 44,
      borderRadius: 22,
      justifyContent: "center",
      font: "inherit",
      color: "inherit",
      background: "none",
      border: "1px solid",
    },
  });
}

export const notifier: Notifier = {
  async permission(): Promise<Permission> {
    if (!supported) return "unsupported";
    return Notification.permission === "default" ? "unasked" : Notification.permission;
  },

  async ask(): Promise<Permission> {
    if (supported) await Notification.requestPermission();
    return notifier.permission();
  },

  async show(notification: LocalNotification): Promise<void> {
    if (document.visibilityState === "visible") return showInPage(notification);
    const { title, body, path } = notification;
    const options = { body, tag: path, renotify: true, icon: "/icon-192.png" };
    await (await worker())?.showNotification(title, options);
  },

  async dismiss(fits: (path: string) => boolean): Promise<void> {
    for (const path of [...toasted].filter(fits)) {
      toasted.delete(path);
      toast.dismiss(path);
    }
    for (const shown of (await (await worker())?.getNotifications()) ?? []) {
      if (fits(shown.tag)) shown.close();
    }
  },

  onOpen(listener: (path: string) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async subscribe({ webKey }: PushServices): Promise<PushAddress | undefined> {
    if (!webKey) return undefined;
    const { pushManager } = await navigator.serviceWorker.ready;
    const options = { userVisibleOnly: true, applicationServerKey: webKey };
    const subscription = await pushManager.subscribe(options).catch(async (error: Error) => {
      // The operator has changed keys since the last subscription.
      if (error.name !== "InvalidStateError") throw error;
      await notifier.unsubscribe();
      return pushManager.subscribe(options);
    });
    const { p256dh = "", auth = "" } = subscription.toJSON().keys ?? {};
    return { service: "web", address: subscription.endpoint, p256dh, auth };
  },

  async unsubscribe(): Promise<void> {
    await (await (await worker())?.pushManager.getSubscription())?.unsubscribe();
  },
};

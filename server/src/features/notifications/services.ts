import { ECDH } from "node:crypto";
import type { PushAddress, PushServices } from "@orbit/contract/api/notifications";
import { ApiError } from "@orbit/contract/errors";
import type { Settings } from "#platform/settings";

/** The push services of Chrome, Firefox, Safari and Edge. */
const knownOrigin =
  /^https:\/\/(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|[\w-]+\.push\.apple\.com|[\w-]+\.notify\.windows\.com)$/;

export function pushServices(settings: Settings): PushServices {
  return { expo: settings.ORBIT_EXPO_PUSH, webKey: settings.VAPID_PUBLIC_KEY ?? null };
}

/** A member chooses the endpoint, so without this list they could aim the server's requests anywhere. */
export function mayPushTo(
  settings: Settings,
  { service, address }: Pick<PushAddress, "service" | "address">,
): boolean {
  const { expo, webKey } = pushServices(settings);
  if (service === "expo") return expo;
  const url = URL.parse(address);
  if (!webKey || !url || url.username || url.password) return false;
  return knownOrigin.test(url.origin) || settings.ORBIT_WEB_PUSH_ORIGINS.includes(url.origin);
}

export function checkAddress(settings: Settings, address: PushAddress): void {
  if (!mayPushTo(settings, address)) throw new ApiError("pushUnavailable", { field: "address" });
  if (address.service === "expo") return;
  try {
    ECDH.convertKey(address.p256dh, "prime256v1", "base64url");
  } catch {
    throw new ApiError("invalid", { field: "p256dh" });
  }
}

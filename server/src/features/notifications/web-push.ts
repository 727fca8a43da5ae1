import { createECDH } from "node:crypto";
import { SECOND } from "@orbit/contract/time";
import pLimit from "p-limit";
import { generateRequestDetails, getVapidHeaders } from "web-push";
import { OperatorError } from "#platform/operator-error";
import type { Settings } from "#platform/settings";
import {
  collapseKeyOf,
  contentOf,
  isPassing,
  type Outcome,
  PUSH_LIFE_MS,
  type Push,
  SEND_TIMEOUT_MS,
} from "./push.ts";

/** Few, since each request is encrypted and signed on the main thread. */
const REQUESTS_AT_ONCE = 10;

function vapidOf(settings: Settings): Record<"subject" | "publicKey" | "privateKey", string> {
  const { VAPID_SUBJECT = "", VAPID_PUBLIC_KEY = "", VAPID_PRIVATE_KEY = "" } = settings;
  return { subject: VAPID_SUBJECT, publicKey: VAPID_PUBLIC_KEY, privateKey: VAPID_PRIVATE_KEY };
}

export function checkVapid(settings: Settings): void {
  const { subject, publicKey, privateKey } = vapidOf(settings);
  if (!publicKey) return;
  const pair = createECDH("prime256v1");
  try {
    getVapidHeaders("https://example.org", subject, publicKey, privateKey, "aes128gcm");
    pair.setPrivateKey(privateKey, "base64url");
  } catch (error) {
    throw new OperatorError(`The VAPID settings are wrong: ${(error as Error).message}`);
  }
  if (pair.getPublicKey("base64url") !== publicKey)
    throw new OperatorError("VAPID_PUBLIC_KEY and VAPID_PRIVATE_KEY are not a pair.");
}

async function sendOne(settings: Settings, push: Push): Promise<Outcome> {
  const { address, p256dh, auth } = push.device;
  const { headers, body } = generateRequestDetails(
    { endpoint: address, keys: { p256dh: p256dh ?? "", auth: auth ?? "" } },
    JSON.stringify(contentOf(push)),
    {
      vapidDetails: vapidOf(settings),
      TTL: PUSH_LIFE_MS / SECOND,
      urgency: "high",
      topic: collapseKeyOf(push),
    },
  );
  const response = await fetch(address, {
    method: "POST",
    headers,
    body: new Uint8Array(body),
    // A redirect could lead away from the accepted services.
    redirect: "manual",
    signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
  }).catch(() => undefined);
  if (!response) return { push, result: "later", code: "unreachable" };
  await response.body?.cancel().catch(() => {});

  const { ok, status } = response;
  if (ok) return { push, result: "sent" };
  if (status === 404 || status === 410) return { push, result: "dead" };
  if (!isPassing(status)) return { push, result: "refused", code: String(status) };
  const waitMs = Number(response.headers.get("retry-after")) * SECOND || 0;
  return { push, result: "later", code: String(status), waitMs };
}

export function sendByWebPush(settings: Settings, pushes: Push[]): Promise<Outcome[]> {
  return pLimit(REQUESTS_AT_ONCE).map(pushes, (push) => sendOne(settings, push));
}

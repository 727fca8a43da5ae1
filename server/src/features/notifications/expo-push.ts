import { once } from "node:events";
import { SECOND } from "@orbit/contract/time";
import type { Expo, ExpoPushErrorReceipt, ExpoPushMessage } from "expo-server-sdk";
import { SendError } from "#platform/senders/send-error";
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

export const MESSAGES_PER_REQUEST = 100;

interface RequestError {
  statusCode?: number;
  code?: string;
  details?: Record<string, string[]>;
}

/** The client has no time limit of its own, and a request that hangs would hold up a shutdown. */
async function callExpo<Reply>(
  settings: Settings,
  call: (expo: Expo) => Promise<Reply>,
): Promise<Reply> {
  const { Expo } = await import("expo-server-sdk");
  const timeUp = once(AbortSignal.timeout(SEND_TIMEOUT_MS), "abort").then(() =>
    Promise.reject(new SendError("timeout")),
  );
  return Promise.race([call(new Expo({ accessToken: settings.EXPO_ACCESS_TOKEN })), timeUp]);
}

function messageOf(push: Push): ExpoPushMessage {
  const { path, ...words } = contentOf(push);
  const key = collapseKeyOf(push);
  return {
    ...words,
    to: push.device.address,
    data: { path },
    channelId: "default",
    sound: "default",
    priority: "high",
    ttl: PUSH_LIFE_MS / SECOND,
    collapseId: key,
    tag: key,
  };
}

function codeOf({ details }: ExpoPushErrorReceipt): string {
  return details?.error ?? "unknown";
}

export function isDeadToken(code: string): boolean {
  return code === "DeviceNotRegistered";
}

export async function sendByExpo(settings: Settings, pushes: Push[]): Promise<Outcome[]> {
  if (pushes.length === 0) return [];
  try {
    const tickets = await callExpo(settings, (expo) =>
      expo.sendPushNotificationsAsync(pushes.map(messageOf)),
    );
    return tickets.map((ticket, index): Outcome => {
      const push = pushes[index] as Push;
      if (ticket.status === "ok") return { push, result: "sent", receiptId: ticket.id };
      const code = codeOf(ticket);
      if (isDeadToken(code)) return { push, result: "dead" };
      return { push, result: code === "MessageRateExceeded" ? "later" : "refused", code };
    });
  } catch (error) {
    const {
      statusCode,
      code = String(statusCode ?? "unreachable"),
      details = {},
    } = error as RequestError;
    // Expo refuses a whole request whose tokens belong to several builds of the app, and lists them by build.
    const builds = code === "PUSH_TOO_MANY_EXPERIENCE_IDS" ? Object.values(details) : [];
    const groups = Map.groupBy(pushes, ({ device }) =>
      builds.find((tokens) => tokens.includes(device.address)),
    );
    if (groups.size === 1)
      return pushes.map((push) => ({
        push,
        result: isPassing(statusCode) ? "later" : "refused",
        code,
      }));
    const outcomes: Outcome[] = [];
    for (const group of groups.values()) outcomes.push(...(await sendByExpo(settings, group)));
    return outcomes;
  }
}

/** The error code of each receipt that has one. */
export async function failedReceipts(
  settings: Settings,
  ids: string[],
): Promise<[id: string, code: string][]> {
  const receipts = await callExpo(settings, (expo) =>
    expo.getPushNotificationReceiptsAsync(ids),
  ).catch(({ code, statusCode }: RequestError) => {
    throw new SendError(code ?? String(statusCode ?? "unreachable"));
  });
  return Object.entries(receipts).flatMap(([id, receipt]) =>
    receipt.status === "error" ? [[id, codeOf(receipt)]] : [],
  );
}

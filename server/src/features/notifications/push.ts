import { createHash } from "node:crypto";
import type { Cue } from "@orbit/contract/api/notifications";
import { DAY, SECOND } from "@orbit/contract/time";
import type { Tables } from "#platform/database/tables/all";

export const PUSH_LIFE_MS = DAY;
export const SEND_TIMEOUT_MS = 10 * SECOND;

export interface Push {
  device: Tables["pushAddresses"];
  cue: Cue;
}

/** `code` is the service's own, and never its message, which names the address. */
export type Outcome = { push: Push } & (
  | { result: "sent"; receiptId?: string }
  | { result: "dead" }
  | { result: "later"; code: string; waitMs?: number }
  | { result: "refused"; code: string }
);

const wording = {
  requests: { title: "New request", body: "Someone wants to connect" },
  accepted: { title: "New connection", body: "You have a new connection" },
  messages: { title: "New message", body: "Open Orbit to read it" },
  introductions: { title: "New introduction", body: "An introduction is waiting for your answer" },
  reports: { title: "Moderation", body: "Something new is waiting in the queue" },
  notices: { title: "From the moderators", body: "You have a new notice" },
} satisfies Record<Cue["topic"], object>;

/** All that a push says. */
export function contentOf({ cue }: Push): { title: string; body: string; path: string } {
  return { ...wording[cue.topic], path: cue.path };
}

/** Pushes with the same key replace each other. It differs between the two ends of a chat. */
export function collapseKeyOf({ device, cue }: Push): string {
  return createHash("sha256")
    .update(device.signInId + cue.path)
    .digest("hex")
    .slice(0, 32);
}

/** No status means that the service was not reached. */
export function isPassing(status: number | undefined): boolean {
  return status === undefined || status === 429 || status >= 500;
}

import { z } from "zod";
import type { ChatEvent, TypingSignal } from "./api/chat.ts";
import type { ConnectionEvent } from "./api/connections.ts";
import type { IntroductionEvent } from "./api/introductions.ts";
import type { ModerationEvent } from "./api/moderation.ts";
import type { ErrorBody } from "./errors.ts";
import { DAY, SECOND } from "./time.ts";

export const realtimePath = "/realtime";

export const realtimeLimits = {
  frameBytes: 32 * 1024,
  helloWithinMs: 10 * SECOND,
  pingEveryMs: 20 * SECOND,
  /** A socket that says nothing for this long is closed. */
  silenceMs: 120 * SECOND,
  /** Apart from calls, which are limited by how many may await an answer. */
  framesPerMinute: 120,
  openCalls: 64,
  /** A client with this much unread is cut off, and catches up when it returns. */
  backlogBytes: 4 * 1024 * 1024,
  socketsPerMember: 32,
  eventsKeptMs: 30 * DAY,
} as const;

export const closeCodes = {
  goingAway: 1001,
  badFrame: 4400,
  unauthorized: 4401,
  suspended: 4403,
  tooMuch: 4429,
} as const;

/** The first frame. `after` is the last cursor that the client applied; without one, delivery starts now. */
export const helloFrame = z.object({
  token: z.string(),
  after: z.coerce.number().int().min(0).nullish(),
});

/** Every later frame. A `call` runs the route whose `socketName` it gives, and is answered under its `id`. */
export const clientFrame = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ping") }),
  z.object({
    type: z.literal("call"),
    id: z.number(),
    name: z.string(),
    params: z.record(z.string(), z.string()),
    body: z.unknown(),
  }),
]);
export type CallFrame = Extract<z.infer<typeof clientFrame>, { type: "call" }>;

export type AnswerFrame = { type: "answer"; id: number; reply?: unknown; error?: ErrorBody };

export type MemberEvent =
  /** The member's own account, profile or settings changed. */
  | { type: "me" }
  /** The member's ties changed: their orbit, requests and open profiles are stale. It names nobody. */
  | { type: "ties" }
  | ConnectionEvent
  | IntroductionEvent
  | ChatEvent
  | ModerationEvent;

/** Sent only to sockets that are open, and never stored. */
export type Signal = TypingSignal;

/** Every frame from the server but the answers to calls. */
export type ServerFrame =
  | (MemberEvent & { cursor: number })
  /** Everything up to this cursor has been sent; what follows is live. */
  | { type: "ready"; cursor: number }
  /** The client's cursor is too old or from before a restore: it must reload, and keep its outbox. */
  | { type: "reset"; cursor: number }
  | { type: "pong" }
  | Signal;

import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { paragraph } from "../text.ts";
import { DAY } from "../time.ts";
import { face } from "./orbit.ts";

export const connectionLimits = {
  requestsPerDay: 50,
  cooldownMs: 30 * DAY,
  note: 200,
  facesInRow: 3,
} as const;

export const connectionErrors = {
  requestLimit: {
    status: 429,
    message: `Daily request limit reached: you can send ${connectionLimits.requestsPerDay} in 24 hours.`,
  },
  cooldown: { status: 409, message: "You can't ask this person again yet." },
  requestAnswered: { status: 409, message: "This request has already been answered." },
} as const satisfies Record<string, ErrorDefinition>;

/** Where the viewer stands with a person, which decides the profile's main action. */
export const standing = z.discriminatedUnion("state", [
  z.object({ state: z.literal("none") }),
  z.object({ state: z.literal("cooldown"), until: timestamp }),
  z.object({ state: z.literal("requested"), requestId: id }),
  z.object({ state: z.literal("incoming"), requestId: id, note: z.string().nullable() }),
  z.object({
    state: z.literal("connected"),
    conversationId: id,
    quiet: z.boolean().describe("Your own choice of chat-only. Theirs is never shown"),
  }),
]);
export type Standing = z.infer<typeof standing>;

export const requestState = z.enum(["pending", "accepted", "declined", "cancelled"]);
export type RequestState = z.infer<typeof requestState>;

export const note = paragraph(connectionLimits.note).nullish();

export const acceptance = z.object({
  quiet: z.boolean().optional().describe("Make the connection chat-only"),
});

const outcome = z.object({ id, state: requestState });
export type RequestOutcome = z.infer<typeof outcome>;

const listedRequest = outcome.extend({
  fromId: id,
  toId: id,
  createdAt: timestamp,
  note: z.string().nullable(),
  person: face,
  mutualCount: z.number(),
  mutuals: z.array(face),
});
export type ListedRequest = z.infer<typeof listedRequest>;

export type ConnectionEvent =
  | {
      type: "request";
      requestId: string;
      person: z.infer<typeof face>;
      title: string;
      body: string;
    }
  | {
      type: "accepted";
      conversationId: string;
      person: z.infer<typeof face>;
      title: string;
      body: string;
    };

export const connectionRoutes = {
  request: {
    method: "POST",
    path: "/requests",
    access: "member",
    summary: "Ask to connect, or accept their pending request",
    body: z.object({ toId: id, note }),
    reply: outcome,
  },
  incoming: {
    method: "GET",
    path: "/requests",
    access: "member",
    summary: "List pending requests to you",
    query: pageQuery,
    reply: pageOf(listedRequest),
  },
  sent: {
    method: "GET",
    path: "/requests/sent",
    access: "member",
    summary: "List your unanswered requests, with only a name for anyone who has left your orbit",
    query: pageQuery,
    reply: pageOf(listedRequest),
  },
  accept: {
    method: "POST",
    path: "/requests/:id/accept",
    access: "member",
    summary: "Accept a request",
    body: acceptance,
    reply: outcome,
  },
  decline: {
    method: "POST",
    path: "/requests/:id/decline",
    access: "member",
    summary: "Decline a request",
    reply: outcome,
  },
  cancel: {
    method: "POST",
    path: "/requests/:id/cancel",
    access: "member",
    summary: "Cancel your request",
    reply: outcome,
  },
  hide: {
    method: "POST",
    path: "/requests/:id/hide",
    access: "member",
    summary: "Take a request off your list, leaving it pending",
    reply: outcome,
  },
  setQuiet: {
    method: "PATCH",
    path: "/connections/:personId",
    access: "member",
    summary: "Make a connection chat-only, or undo your choice",
    body: z.object({ quiet: z.boolean() }),
  },
  disconnect: {
    method: "DELETE",
    path: "/connections/:personId",
    access: "member",
    summary: "End a connection without blocking",
  },
} as const satisfies Record<string, Route>;

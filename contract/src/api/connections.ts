import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { paragraph } from "../text.ts";
import { DAY } from "../time.ts";
import { face } from "./orbit.ts";

export const connectionLimits = { requestsPerDay: 50, cooldownMs: 30 * DAY, note: 200 } as const;

export const connectionErrors = {
  requestLimit: {
    status: 429,
    message: `Daily request limit reached: you can send ${connectionLimits.requestsPerDay} in 24 hours.`,
  },
  cooldown: { status: 409, message: "You can't ask this person again yet." },
} as const satisfies Record<string, ErrorDefinition>;

/** Where the viewer stands with a person, which decides the profile's main action. */
export const standing = z.discriminatedUnion("state", [
  z.object({ state: z.literal("none") }),
  z.object({ state: z.literal("cooldown"), until: timestamp }),
  z.object({ state: z.literal("requested"), requestId: id }),
  z.object({ state: z.literal("incoming"), requestId: id, note: z.string().nullable() }),
  z.object({ state: z.literal("connected"), conversationId: id, quiet: z.boolean() }),
]);
export type Standing = z.infer<typeof standing>;

export const requestState = z.enum(["pending", "accepted", "declined", "cancelled"]);
export type RequestState = z.infer<typeof requestState>;

const outcome = z.object({ id, state: requestState });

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
    body: z.object({ toId: id, note: paragraph(connectionLimits.note).optional() }),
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
  accept: {
    method: "POST",
    path: "/requests/:id/accept",
    access: "member",
    summary: "Accept a request",
    body: z.object({ quiet: z.boolean().optional() }),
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
  disconnect: {
    method: "DELETE",
    path: "/connections/:personId",
    access: "member",
    summary: "End a connection without blocking",
  },
} as const satisfies Record<string, Route>;

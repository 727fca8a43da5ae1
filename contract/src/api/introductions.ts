import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { DAY } from "../time.ts";
import { acceptance, note } from "./connections.ts";
import { face } from "./orbit.ts";

export const introductionLimits = { madePerDay: 20, asksPerDay: 10, openMs: 14 * DAY } as const;

export const introductionErrors = {
  introductionLimit: {
    status: 429,
    message: `Daily introduction limit reached: you can make ${introductionLimits.madePerDay} in 24 hours.`,
  },
  askLimit: {
    status: 429,
    message: `Daily limit reached: you can ask for ${introductionLimits.asksPerDay} introductions in 24 hours.`,
  },
  chatOnly: {
    status: 409,
    message: "You made one of these connections chat-only, so it can't be part of an introduction.",
  },
  samePerson: { status: 400, message: "Choose two different people." },
} as const satisfies Record<string, ErrorDefinition>;

const listed = z.object({
  id,
  note: z.string().nullable(),
  createdAt: timestamp,
  expiresAt: timestamp,
});

const offered = listed.extend({
  introducer: face,
  person: face,
  accepted: z.boolean().describe("Your own answer. Theirs is never shown"),
});
export type OfferedIntroduction = z.infer<typeof offered>;

const made = listed.extend({
  people: z.tuple([face, face]),
  connected: z.boolean().describe("Both accepted, and neither chose chat-only"),
});
export type MadeIntroduction = z.infer<typeof made>;

const ask = listed.extend({ asker: face, introducer: face, person: face });
export type IntroductionAsk = z.infer<typeof ask>;

const introductionInput = z
  .object({ oneId: id, otherId: id, note })
  .refine(({ oneId, otherId }) => oneId !== otherId, { error: "samePerson", path: ["otherId"] });
export type IntroductionInput = z.output<typeof introductionInput>;

const askInput = z.object({ introducerId: id, personId: id, note });
export type AskInput = z.output<typeof askInput>;

/** An introduction was offered to the member, or they were asked to make one. */
export type IntroductionEvent = {
  type: "introduction";
  introductionId: string;
  title: string;
  body: string;
};

export const introductionRoutes = {
  introduce: {
    method: "POST",
    path: "/introductions",
    access: "member",
    summary: "Introduce two of your connections",
    body: introductionInput,
    reply: z.object({ id }),
  },
  offered: {
    method: "GET",
    path: "/introductions",
    access: "member",
    summary: "List open introductions of you to others",
    query: pageQuery,
    reply: pageOf(offered),
  },
  made: {
    method: "GET",
    path: "/introductions/made",
    access: "member",
    summary: "List the introductions you made, until they expire",
    query: pageQuery,
    reply: pageOf(made),
  },
  accept: {
    method: "POST",
    path: "/introductions/:id/accept",
    access: "member",
    summary: "Accept an introduction; you connect once both have",
    body: acceptance,
    reply: z.object({ connected: z.boolean() }),
  },
  decline: {
    method: "POST",
    path: "/introductions/:id/decline",
    access: "member",
    summary: "Decline an introduction or take back your acceptance; nobody is told",
  },
  ask: {
    method: "POST",
    path: "/introduction-asks",
    access: "member",
    summary: "Ask a mutual connection for an introduction",
    body: askInput,
    reply: z.object({ id }),
  },
  asks: {
    method: "GET",
    path: "/introduction-asks",
    access: "member",
    summary: "List the introductions you are asked to make",
    query: pageQuery,
    reply: pageOf(ask),
  },
  sentAsks: {
    method: "GET",
    path: "/introduction-asks/sent",
    access: "member",
    summary: "List the introductions you asked for",
    query: pageQuery,
    reply: pageOf(ask),
  },
  dropAsk: {
    method: "DELETE",
    path: "/introduction-asks/:id",
    access: "member",
    summary: "Cancel your ask, or decline one made of you without telling the asker",
  },
} as const satisfies Record<string, Route>;

import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { paragraph, required } from "../text.ts";

export const chatLimits = { text: 2000 } as const;

export const chatErrors = {
  conversationClosed: { status: 403, message: "This conversation is closed." },
} as const satisfies Record<string, ErrorDefinition>;

export function conversationIdOf(one: string, other: string): string {
  return one < other ? `${one}_${other}` : `${other}_${one}`;
}

const message = z.object({
  id: z.uuid(),
  conversationId: id,
  seq: z.number().describe("The message's place in its conversation"),
  senderId: id,
  text: z.string(),
  createdAt: timestamp,
});
export type Message = z.infer<typeof message>;

const conversation = z.object({
  id,
  personId: id,
  firstName: z.string(),
  avatarUrl: z.string().nullable(),
  deleted: z
    .boolean()
    .describe("The other person deleted their account, so the thread is read-only"),
  lastText: z.string().nullable(),
  lastMessageAt: timestamp,
  unread: z.number(),
});
export type Conversation = z.infer<typeof conversation>;

export type ChatEvent =
  | { type: "message"; message: Message; title: string; body: string }
  /** The conversation opened, closed or changed in some other way than by a new message. */
  | { type: "conversation"; conversationId: string };

export type TypingSignal = { type: "typing"; conversationId: string };

export const chatRoutes = {
  conversations: {
    method: "GET",
    path: "/conversations",
    access: "member",
    summary: "List your conversations, latest first",
    query: pageQuery,
    reply: pageOf(conversation),
  },
  messages: {
    method: "GET",
    path: "/conversations/:id/messages",
    access: "member",
    summary: "List a conversation's messages, newest first",
    query: pageQuery,
    reply: pageOf(message),
  },
  send: {
    method: "PUT",
    path: "/conversations/:id/messages/:uuid",
    access: "member",
    summary: "Send a message; a repeat returns the stored one",
    body: z.object({ text: required(paragraph(chatLimits.text)) }),
    reply: message,
  },
} as const satisfies Record<string, Route>;

import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { paragraph } from "../text.ts";
import { SECOND } from "../time.ts";

export const chatLimits = {
  text: 2000,
  /** UTF-16 units of text from one member, so that no script fills the disk. */
  textPerDay: 50_000_000,
  /** What a shorter message counts as toward that. */
  leastCounted: 100,
  /** Characters of a message that an inbox row, a quote or a notification shows. */
  preview: 140,
  /** How long an unsent message is held for moderators. */
  unsentKeptDays: 7,
  /** How many of one person's are held in one chat. A report takes them all. */
  unsentHeld: 100,
  /** How often the app says that someone is still typing. */
  typingEveryMs: 3 * SECOND,
} as const;

export const chatErrors = {
  conversationClosed: { status: 403, message: "This conversation is closed." },
  messageIdTaken: { status: 409, message: "Another message has this id." },
  messageLimit: { status: 429, message: "You have sent all the messages that a day allows." },
  unsendLimit: {
    status: 429,
    message: `You can unsend ${chatLimits.unsentHeld} messages in a chat in ${chatLimits.unsentKeptDays} days.`,
  },
  messageUnsent: { status: 409, message: "This message was unsent." },
} as const satisfies Record<string, ErrorDefinition>;

export function conversationIdOf(one: string, other: string): string {
  return one < other ? `${one}_${other}` : `${other}_${one}`;
}

export function participantsOf(conversationId: string): string[] {
  return conversationId.split("_", 2);
}

export const messageId = z.guid().toLowerCase();

export const reaction = z.enum(["❤️", "👍", "😂", "😮", "😢", "🙏"]);
export type Reaction = z.infer<typeof reaction>;

const preview = z
  .object({ senderId: id, text: z.string(), hasPhoto: z.boolean(), unsent: z.boolean() })
  .meta({ id: "MessagePreview" });
export type MessagePreview = z.infer<typeof preview>;

const message = z
  .object({
    id: messageId,
    conversationId: id,
    seq: z.number().describe("The message's place in its conversation, with no gaps"),
    senderId: id,
    text: z.string(),
    photo: id.nullable().describe("A photo's handle"),
    replyTo: preview.extend({ id: messageId, seq: z.number() }).nullable(),
    reactions: z.array(z.object({ personId: id, emoji: reaction })),
    unsent: z.boolean().describe("Its sender took it back, so it holds nothing"),
    createdAt: timestamp,
  })
  .meta({ id: "Message" });
export type Message = z.infer<typeof message>;

const newMessage = z
  .object({
    text: paragraph(chatLimits.text).default(""),
    photo: id.nullish().describe("The handle of a photo that you uploaded"),
    replyTo: messageId.nullish(),
  })
  .refine(({ text, photo }) => text !== "" || Boolean(photo), { path: ["text"], error: "blank" });
export type NewMessage = z.output<typeof newMessage>;

const conversationChoices = z.object({
  muted: z.boolean(),
  photosShown: z.boolean().describe("The other person's photos are blurred until this is set"),
});
export type ConversationChoices = z.infer<typeof conversationChoices>;

const conversation = conversationChoices
  .extend({
    id,
    personId: id,
    firstName: z.string(),
    avatarUrl: z.string().nullable(),
    deleted: z
      .boolean()
      .describe("The other person deleted their account, so the thread is read-only"),
    firstSeq: z
      .number()
      .describe("Where the thread starts; it is empty while this is past lastSeq"),
    lastSeq: z.number(),
    lastMessage: preview.nullable(),
    lastText: z.string().nullable(),
    lastMessageAt: timestamp,
    unread: z.number(),
    seenSeq: z
      .number()
      .nullable()
      .describe("How far the other person has read, if you both have read receipts on"),
  })
  .meta({ id: "Conversation" });
export type Conversation = z.infer<typeof conversation>;

const chatSettings = z.object({ typing: z.boolean(), receipts: z.boolean() });
export type ChatSettings = z.infer<typeof chatSettings>;

export type ChatEvent =
  | {
      type: "message";
      message: Message;
      unread: number;
      /** False for one's own message, one that is read or unsent, and a muted conversation. */
      notify: boolean;
      /** The sender's name and the start of the text; empty unless it should notify. */
      title: string;
      body: string;
    }
  /** It was unsent, or its reactions changed. */
  | { type: "messageChanged"; message: Message }
  /** It opened or changed in some other way than by a new message. Null: it is gone. */
  | { type: "conversation"; conversationId: string; conversation: Conversation | null };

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
  conversation: {
    method: "GET",
    path: "/conversations/:id",
    access: "member",
    summary: "Read one of your conversations",
    reply: conversation,
  },
  choose: {
    method: "PATCH",
    path: "/conversations/:id",
    access: "member",
    summary: "Mute a conversation, or stop blurring its photos",
    body: conversationChoices.partial(),
    reply: conversation,
  },
  markRead: {
    method: "POST",
    path: "/conversations/:id/read",
    access: "member",
    summary: "Mark a conversation read",
    body: z.object({
      upTo: z.int32().min(0).optional().describe("The last seq read; by default, everything"),
    }),
    reply: conversation,
  },
  typing: {
    method: "POST",
    path: "/conversations/:id/typing",
    access: "member",
    summary: "Say that you are typing, if you both have that on; it is never stored",
  },
  messages: {
    method: "GET",
    path: "/conversations/:id/messages",
    access: "member",
    summary: "List a conversation's messages, newest first; a cursor is the seq to read back from",
    query: pageQuery,
    reply: pageOf(message),
  },
  send: {
    method: "PUT",
    path: "/conversations/:id/messages/:uuid",
    access: "member",
    summary: "Send a message; a repeat returns the stored one",
    socketName: "send",
    body: newMessage,
    reply: message,
  },
  unsend: {
    method: "DELETE",
    path: "/conversations/:id/messages/:uuid",
    access: "member",
    summary: "Unsend one of your messages",
    reply: message,
  },
  react: {
    method: "PUT",
    path: "/conversations/:id/messages/:uuid/reaction",
    access: "member",
    summary: "Set your reaction to a message, or remove it with null",
    body: z.object({ emoji: reaction.nullable() }),
    reply: message,
  },
  settings: {
    method: "GET",
    path: "/me/chat-settings",
    access: "member",
    summary: "Read whether you share typing and read receipts",
    reply: chatSettings,
  },
  saveSettings: {
    method: "PATCH",
    path: "/me/chat-settings",
    access: "member",
    summary: "Choose whether to share typing and read receipts",
    body: chatSettings.partial(),
    reply: chatSettings,
  },
} as const satisfies Record<string, Route>;

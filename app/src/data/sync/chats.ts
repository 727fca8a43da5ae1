import type { Conversation, Message } from "@orbit/contract/api/chat";
import type { ServerFrame } from "@orbit/contract/events";
import { previewOf } from "@orbit/contract/message-preview";

/** The device's copy of a member's chats, as of `cursor`. The functions here change it, purely. */
export interface Chats {
  cursor: number | null;
  /** Undefined until the inbox has first loaded. */
  conversations: Record<string, Conversation> | undefined;
  /** False while events alone cannot be trusted to keep the whole inbox right. */
  complete: boolean;
  /** The latest stretch of each thread, oldest first. */
  threads: Record<string, readonly Message[]>;
  /** How far the member has read, until the server has been told. */
  reads: Record<string, number>;
}

export const noChats: Chats = {
  cursor: null,
  conversations: undefined,
  complete: false,
  threads: {},
  reads: {},
};

export function without<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: _removed, ...rest } = record;
  return rest;
}

export function latestFirst(one: Conversation, other: Conversation): number {
  return other.lastMessageAt - one.lastMessageAt || (one.id < other.id ? 1 : -1);
}

export function unreadIn({ reads }: Chats, { id, lastSeq, unread }: Conversation): number {
  return Math.min(unread, Math.max(0, lastSeq - (reads[id] ?? 0)));
}

export function withThread(chats: Chats, id: string, thread: readonly Message[]): Chats {
  return { ...chats, threads: { ...chats.threads, [id]: thread } };
}

export function withConversation(chats: Chats, id: string, latest: Conversation | null): Chats {
  const { conversations, threads } = chats;
  if (!latest) {
    const rest = conversations && without(conversations, id);
    return { ...chats, conversations: rest, threads: without(threads, id) };
  }
  const next = { ...chats, conversations: { ...conversations, [id]: latest } };
  const thread = threads[id] ?? [];
  const current = (message: Message): boolean => message.seq >= latest.firstSeq;
  return thread[0] && !current(thread[0]) ? withThread(next, id, thread.filter(current)) : next;
}

/** Puts a message in its place, which is nearly always the end. */
function placed(thread: readonly Message[], message: Message): Message[] {
  let end = thread.length;
  while (end > 0 && (thread[end - 1] as Message).seq > message.seq) end--;
  const start = thread[end - 1]?.seq === message.seq ? end - 1 : end;
  return thread.slice(0, start).concat(message, thread.slice(end));
}

export function withMessage(chats: Chats, message: Message, unread?: number): Chats {
  const { conversationId: id, seq } = message;
  const conversation = chats.conversations?.[id];
  if (conversation && seq < conversation.firstSeq) return chats;
  const next = withThread(chats, id, placed(chats.threads[id] ?? [], message));
  if (!conversation) return next;
  const lastMessage = previewOf(message);
  return withConversation(next, id, {
    ...conversation,
    unread: unread ?? conversation.unread,
    ...(seq >= conversation.lastSeq && {
      lastSeq: seq,
      lastMessage,
      lastText: lastMessage.text,
      lastMessageAt: message.createdAt,
    }),
  });
}

/** Also rewrites the quotes of it, so that an unsent text is left nowhere. */
export function withChange(chats: Chats, changed: Message): Chats {
  const { conversationId, id, seq } = changed;
  const thread = chats.threads[conversationId]?.map((message) => {
    if (message.id === id) return changed;
    if (message.replyTo?.id !== id) return message;
    return { ...message, replyTo: { id, seq, ...previewOf(changed) } };
  });
  return thread ? withThread(chats, conversationId, thread) : chats;
}

export function withFrame(chats: Chats, frame: ServerFrame): Chats {
  switch (frame.type) {
    case "message":
      return withMessage(chats, frame.message, frame.unread);
    case "messageChanged":
      return withChange(chats, frame.message);
    case "conversation":
      return withConversation(chats, frame.conversationId, frame.conversation);
    case "reset":
      return { ...noChats, cursor: chats.cursor, conversations: chats.conversations };
    default:
      return chats;
  }
}

import type { ChatEvent, Message } from "@orbit/contract/api/chat";
import { excerpt } from "@orbit/contract/message-preview";
import type { Db } from "#platform/database/database";
import { type Argument, oneOf, prepared } from "#platform/database/sql";
import { eventKind } from "#platform/events/kinds";
import type { EventKind } from "#platform/feature";
import { findConversation } from "./inbox.ts";
import { type MessageKey, placeOf, readRows, showRows } from "./messages.ts";
import { readThreads, type Thread } from "./threads.ts";

interface Readable {
  userId: string;
  thread: Pick<Thread, "readSeq" | "unread" | "muted" | "otherStatus">;
  message: Message;
}

/** Each event's message, if its member may still read it. A message that both receive is read once. */
async function readable(
  db: Db,
  events: { userId: string; payload: MessageKey }[],
): Promise<(Readable | undefined)[]> {
  const keys = new Map(events.map(({ payload }) => [placeOf(payload), payload]));
  const found = await showRows(db, await readRows(db, [...keys.values()]));
  const messages = new Map(found.map((message) => [placeOf(message), message]));
  const threads = await readThreads(
    db,
    events.map(({ userId, payload }) => ({ userId, conversationId: payload.conversationId })),
  );
  return events.map(({ userId, payload }, index) => {
    const thread = threads[index];
    const message = messages.get(placeOf(payload));
    if (!thread || !message || message.seq < thread.firstSeq) return undefined;
    return { userId, thread, message };
  });
}

function shouldNotify({ userId, thread, message }: Readable): boolean {
  return (
    message.senderId !== userId &&
    message.seq > thread.readSeq &&
    !message.unsent &&
    !thread.muted &&
    thread.otherStatus === "active"
  );
}

const firstNames = prepared((db, argument: Argument<{ ids: string }>) =>
  db
    .selectFrom("profiles")
    .select(["userId", "firstName"])
    .where(oneOf(db, "userId", argument("ids"))),
);

export function messageEvent(item: Readable, senderName: string | null | undefined): ChatEvent {
  const { message, thread } = item;
  const notify = shouldNotify(item);
  const title = (notify && senderName) || "";
  const body = notify ? excerpt(message.text) || "Photo" : "";
  return { type: "message", message, unread: thread.unread, notify, title, body };
}

export const messageSent: EventKind<MessageKey> = {
  name: "message",
  async render({ db }, events): Promise<(ChatEvent | undefined)[]> {
    const items = await readable(db, events);
    const senders = items.flatMap((item) =>
      item && shouldNotify(item) ? item.message.senderId : [],
    );
    const rows = await firstNames(db, { ids: JSON.stringify(senders) });
    const names = new Map(rows.map(({ userId, firstName }) => [userId, firstName]));
    return items.map((item) => item && messageEvent(item, names.get(item.message.senderId)));
  },
};

export const messageChanged: EventKind<MessageKey> = {
  name: "messageChanged",
  render: async ({ db }, events) =>
    (await readable(db, events)).map(
      (item) => item && { type: "messageChanged", message: item.message },
    ),
};

export const conversationChanged = eventKind<string>(
  "conversation",
  async ({ db }, userId, conversationId) => ({
    type: "conversation",
    conversationId,
    conversation: (await findConversation(db, userId, conversationId)) ?? null,
  }),
);

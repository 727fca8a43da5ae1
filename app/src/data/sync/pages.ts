import type { Conversation, Message } from "@orbit/contract/api/chat";
import type { Page } from "@orbit/contract/route";
import { type Chats, latestFirst, withConversation, withThread } from "./chats.ts";

/** Where the unbroken run at a thread's end starts. A gap is left only while events are on their way. */
function startOfRun(thread: readonly Message[]): number {
  let start = Math.max(0, thread.length - 1);
  while (start > 0 && thread[start - 1]?.seq === (thread[start] as Message).seq - 1) start--;
  return start;
}

/** The newest message that the device lacks before those it holds, if there is one. */
export function nextOlder(thread: readonly Message[], { firstSeq }: Conversation): number | null {
  const seq = thread[startOfRun(thread)]?.seq ?? 0;
  return seq > firstSeq ? seq - 1 : null;
}

/** Adds a page of a thread. What it does not join up with is dropped, to be paged in again. */
export function withMessages(chats: Chats, id: string, { items }: Page<Message>): Chats {
  const [newest, oldest] = [items[0]?.seq ?? 0, items.at(-1)?.seq ?? 0];
  const held = chats.threads[id] ?? [];
  const before = held.filter(({ seq }) => seq < oldest);
  const after = held.filter(({ seq }) => seq > newest);
  const upToPage = before.concat([...items].reverse());
  return withThread(chats, id, upToPage.slice(startOfRun(upToPage)).concat(after));
}

/** Takes the top of the inbox from the server. Any conversation missing from that stretch is gone. */
export function withInbox(chats: Chats, { items, nextCursor }: Page<Conversation>): Chats {
  const last = nextCursor === null ? undefined : items.at(-1);
  const listed = Object.fromEntries(items.map((conversation) => [conversation.id, conversation]));
  let next: Chats = {
    ...chats,
    conversations: { ...chats.conversations, ...listed },
    complete: chats.complete || !last,
  };
  for (const held of Object.values(chats.conversations ?? {})) {
    const latest = listed[held.id];
    const gone = !latest && (!last || latestFirst(held, last) < 0);
    if (gone || (latest && latest.firstSeq !== held.firstSeq))
      next = withConversation(next, held.id, latest ?? null);
  }
  return next;
}

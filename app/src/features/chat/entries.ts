import type { Message } from "@orbit/contract/api/chat";
import { previewOf } from "@orbit/contract/message-preview";
import { MINUTE } from "@orbit/contract/time";
import type { Outgoing } from "@/data/sync/outbox";
import { daysBetween } from "@/i18n/dates";

const CLUSTER_GAP_MS = 5 * MINUTE;

/** A bubble: a stored message, or one from the outbox dressed as one. */
export type Entry = Message & { outgoing?: Outgoing };

export function quoteOf(thread: readonly Message[], id?: string | null): Message["replyTo"] {
  const quoted = id ? thread.findLast((message) => message.id === id) : undefined;
  return quoted ? { id: quoted.id, seq: quoted.seq, ...previewOf(quoted) } : null;
}

/** The thread, and after it what is still on its way. */
export function entriesOf(
  thread: readonly Message[],
  waiting: readonly Outgoing[],
  userId: string,
): readonly Entry[] {
  if (waiting.length === 0) return thread;
  const unarrived = new Set(waiting.map(({ id }) => id));
  for (const { id } of thread) unarrived.delete(id);
  const pending = waiting
    .filter(({ id }) => unarrived.has(id))
    .map(
      (outgoing): Entry => ({
        id: outgoing.id,
        conversationId: outgoing.conversationId,
        seq: Number.POSITIVE_INFINITY,
        senderId: userId,
        text: outgoing.body.text,
        photo: outgoing.body.photo ?? null,
        replyTo: quoteOf(thread, outgoing.body.replyTo),
        reactions: [],
        unsent: false,
        createdAt: outgoing.order,
        outgoing,
      }),
    );
  return thread.concat(pending);
}

export function startsDay(before: Entry | undefined, entry: Entry): boolean {
  return !before || daysBetween(before.createdAt, entry.createdAt) > 0;
}

/** Whether two neighbours are drawn as one run of bubbles, with one time beneath. */
export function clustered(before: Entry | undefined, after: Entry | undefined): boolean {
  if (!before || !after) return false;
  return (
    before.senderId === after.senderId &&
    after.createdAt - before.createdAt < CLUSTER_GAP_MS &&
    before.reactions.length === 0 &&
    !before.outgoing?.refusal &&
    !after.outgoing?.refusal &&
    !startsDay(before, after)
  );
}

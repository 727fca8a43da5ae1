import { chatLimits, type Message, participantsOf, type Reaction } from "@orbit/contract/api/chat";
import { ApiError } from "@orbit/contract/errors";
import { DAY } from "@orbit/contract/time";
import { attachPhoto, releasePhotos } from "#features/photos/uses";
import type { Tx } from "#platform/database/transaction";
import type { Job } from "#platform/feature";
import { conversationChanged, messageChanged } from "./events.ts";
import { heldMessages } from "./evidence.ts";
import { type MessageKey, type MessageRow, placeOf, showRows, updateMessage } from "./messages.ts";
import { changeSide } from "./sides.ts";
import { readThreads, requireThread, type Thread, type ThreadKey } from "./threads.ts";

export interface Target extends ThreadKey {
  id: string;
}

async function find({ db }: Tx, target: Target): Promise<{ thread: Thread; row: MessageRow }> {
  const thread = await requireThread(db, target.userId, target.conversationId);
  const row = await db
    .selectFrom("messages")
    .selectAll()
    .where("conversationId", "=", target.conversationId)
    .where("id", "=", target.id)
    .executeTakeFirst();
  if (!row || row.seq < thread.firstSeq) throw new ApiError("notFound");
  return { thread, row };
}

async function amend(tx: Tx, row: MessageRow, change: Partial<MessageRow>): Promise<MessageRow> {
  const { conversationId, seq } = row;
  await updateMessage(tx, row, change);
  for (const userId of participantsOf(conversationId))
    tx.publish(messageChanged, userId, { conversationId, seq });
  return { ...row, ...change };
}

async function show({ db }: Tx, row: MessageRow): Promise<Message> {
  return (await showRows(db, [row]))[0] as Message;
}

export async function react(tx: Tx, target: Target, emoji: Reaction | null): Promise<Message> {
  const { thread, row } = await find(tx, target);
  if (thread.otherStatus !== "active") throw new ApiError("conversationClosed");
  if (row.unsentAt !== null) throw new ApiError("messageUnsent");
  const column = row.senderId === target.userId ? "senderReaction" : "recipientReaction";
  return show(tx, row[column] === emoji ? row : await amend(tx, row, { [column]: emoji }));
}

/** Erases what an unsent message held, once the time for a report has passed. */
export const eraseUnsent: Job<MessageKey> = {
  name: "eraseUnsent",
  run: ({ write }, key) =>
    write(participantsOf(key.conversationId), async (tx) => {
      await updateMessage(tx, key, { text: "", photo: null });
      await releasePhotos(tx, { kind: "evidence", usedBy: placeOf(key) });
    }),
};

export async function unsend(tx: Tx, target: Target): Promise<Message> {
  const { userId, conversationId } = target;
  const { thread, row } = await find(tx, target);
  if (row.senderId !== userId) throw new ApiError("forbidden");
  if (row.unsentAt !== null) return show(tx, row);
  // More than a report takes would let someone bury abuse under other unsent messages.
  if ((await heldMessages(tx, userId, thread.otherId)).length >= chatLimits.unsentHeld)
    throw new ApiError("unsendLimit");

  const cleared = { unsentAt: tx.now, senderReaction: null, recipientReaction: null };
  const unsent = await amend(tx, row, cleared);
  if (row.photo) {
    // As evidence it is no longer its sender's, to export or to use again.
    await attachPhoto(tx, row.photo, { kind: "evidence", usedBy: placeOf(row) });
    await releasePhotos(tx, { kind: "message", usedBy: placeOf(row) });
  }
  const erasedAt = tx.now + chatLimits.unsentKeptDays * DAY;
  tx.enqueue(eraseUnsent, { conversationId, seq: row.seq }, erasedAt);

  // Both inboxes may be showing its text.
  tx.publish(conversationChanged, userId, conversationId);
  const [theirs] = await readThreads(tx.db, [{ userId: thread.otherId, conversationId }]);
  if (theirs) {
    const unread = theirs.unread - (row.seq > theirs.readSeq ? 1 : 0);
    await changeSide(tx, thread.otherId, conversationId, { unread });
  }
  return show(tx, unsent);
}

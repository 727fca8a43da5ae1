import type { Conversation, ConversationChoices } from "@orbit/contract/api/chat";
import type { Updateable } from "kysely";
import type { Context } from "#platform/context";
import { flag } from "#platform/database/flag";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { conversationChanged } from "./events.ts";
import { requireConversation } from "./inbox.ts";
import { bothShare } from "./settings.ts";
import { requireThread } from "./threads.ts";

/** Changes one person's side of a conversation, and tells their devices. */
export async function changeSide(
  tx: Tx,
  userId: string,
  id: string,
  change: Updateable<Tables["conversations"]>,
): Promise<void> {
  await tx.db
    .updateTable("conversations")
    .set(change)
    .where("userId", "=", userId)
    .where("id", "=", id)
    .execute();
  tx.publish(conversationChanged, userId, id);
}

export async function choose(
  tx: Tx,
  userId: string,
  id: string,
  choices: Partial<ConversationChoices>,
): Promise<Conversation> {
  const chosen = { ...(await requireConversation(tx.db, userId, id)), ...choices };
  const { muted, photosShown } = chosen;
  await changeSide(tx, userId, id, { muted: flag(muted), photosShown: flag(photosShown) });
  return chosen;
}

/** The mark only moves forward, so a late or repeated call changes nothing. */
export async function markRead(
  tx: Tx,
  userId: string,
  id: string,
  upTo = Number.POSITIVE_INFINITY,
): Promise<Conversation> {
  const thread = await requireThread(tx.db, userId, id);
  const readSeq = Math.min(upTo, thread.lastSeq);
  if (readSeq > thread.readSeq) {
    const { unread } = await tx.db
      .selectFrom("messages")
      .select((row) => row.fn.countAll<number>().as("unread"))
      .where("conversationId", "=", id)
      .where("seq", ">", readSeq)
      .where("senderId", "!=", userId)
      .where("unsentAt", "is", null)
      .executeTakeFirstOrThrow();
    await changeSide(tx, userId, id, { readSeq, unread });
    if (await bothShare(tx.db, "receipts", userId, thread.otherId))
      await changeSide(tx, thread.otherId, id, { seenSeq: readSeq });
  }
  return requireConversation(tx.db, userId, id);
}

/** Answers alike whether or not it was passed on, so it does not reveal the other's setting. */
export async function signalTyping(
  { db, signal }: Context,
  userId: string,
  conversationId: string,
): Promise<void> {
  const { otherId } = await requireThread(db, userId, conversationId);
  if (await bothShare(db, "typing", userId, otherId))
    signal(otherId, { type: "typing", conversationId });
}

import { conversationIdOf } from "@orbit/contract/api/chat";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import type { Job } from "#platform/feature";
import { conversationChanged } from "./events.ts";
import { sidesOf } from "./threads.ts";

/** Two people who connect again start from an empty thread. */
export async function openConversation(tx: Tx, one: string, other: string): Promise<string> {
  const id = conversationIdOf(one, other);
  const fresh = { open: 1, lastMessageAt: tx.now, unread: 0, muted: 0, photosShown: 0 } as const;
  await tx.db
    .insertInto("conversations")
    .values([
      { ...fresh, id, userId: one, otherId: other, firstSeq: 1, lastSeq: 0 },
      { ...fresh, id, userId: other, otherId: one, firstSeq: 1, lastSeq: 0 },
    ])
    .onConflict((conflict) =>
      conflict.columns(["id", "userId"]).doUpdateSet((row) => ({
        ...fresh,
        firstSeq: row("conversations.lastSeq", "+", 1),
        readSeq: row.ref("conversations.lastSeq"),
      })),
    )
    .execute();
  for (const userId of [one, other]) tx.publish(conversationChanged, userId, id);
  return id;
}

/** Takes the thread out of both inboxes. Its messages are kept for reports. */
export async function closeConversation(tx: Tx, one: string, other: string): Promise<void> {
  const id = conversationIdOf(one, other);
  const closed = await tx.db
    .updateTable("conversations")
    .set({ open: 0, unread: 0 })
    .where("userId", "in", [one, other])
    .where("id", "=", id)
    .where("open", "=", 1)
    .returning("userId")
    .execute();
  for (const { userId } of closed) tx.publish(conversationChanged, userId, id);
}

/** Tells a member's connections that the member is now hidden, or back. It reads like any other end or start. */
export const tellConnections: Job<string> = {
  name: "tellConnections",
  async run({ db, write }, userId): Promise<void> {
    for await (const { id, otherId, open, otherStatus } of sidesOf(db, userId)) {
      if (!open || otherStatus === "deleted") continue;
      await write([otherId], async (tx) => {
        tx.publish(conversationChanged, otherId, id);
        tx.publish(tiesChanged, otherId, null);
      });
    }
  },
};

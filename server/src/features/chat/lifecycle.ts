import { conversationIdOf } from "@orbit/contract/api/chat";
import type { Tx } from "#platform/database/transaction";

/** Two people who connect again start from an empty thread. */
export async function openConversation(
  { db, now }: Tx,
  one: string,
  other: string,
): Promise<string> {
  const id = conversationIdOf(one, other);
  const fresh = { open: 1, lastMessageAt: now, unread: 0 } as const;
  await db
    .insertInto("conversations")
    .values([
      { ...fresh, id, userId: one, otherId: other, firstSeq: 1, lastSeq: 0 },
      { ...fresh, id, userId: other, otherId: one, firstSeq: 1, lastSeq: 0 },
    ])
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "id"])
        .doUpdateSet((row) => ({ ...fresh, firstSeq: row("conversations.lastSeq", "+", 1) })),
    )
    .execute();
  return id;
}

/** Takes the thread out of both inboxes. Its messages are kept for reports. */
export async function closeConversation({ db }: Tx, one: string, other: string): Promise<void> {
  await db
    .updateTable("conversations")
    .set({ open: 0, unread: 0 })
    .where("userId", "in", [one, other])
    .where("id", "=", conversationIdOf(one, other))
    .execute();
}

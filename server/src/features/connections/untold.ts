import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";

/**
 * A request to someone who pauses or hides stays on its sender's list. One that a block cancels
 * must stay too, or its going would reveal the block. It is marked by having no `respondedAt`.
 */
export async function leaveUntold({ db }: Tx, id: string): Promise<void> {
  await db.updateTable("requests").set({ respondedAt: null }).where("id", "=", id).execute();
}

export async function findUntold(
  { db }: Tx,
  fromId: string,
  toId: string,
): Promise<string | undefined> {
  const request = await db
    .selectFrom("requests")
    .select("id")
    .where("fromId", "=", fromId)
    .where("toId", "=", toId)
    .where("state", "=", "cancelled")
    .where("respondedAt", "is", null)
    .executeTakeFirst();
  return request?.id;
}

export async function dropUntold(tx: Tx, fromId: string, toId: string): Promise<void> {
  const id = await findUntold(tx, fromId, toId);
  if (!id) return;
  await tx.db.updateTable("requests").set({ respondedAt: tx.now }).where("id", "=", id).execute();
  tx.publish(tiesChanged, fromId, null);
}

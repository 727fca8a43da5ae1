import type { Tx } from "#platform/database/transaction";
import { newId } from "#platform/ids";

export async function createSignIn(tx: Tx, userId: string, deviceName: string): Promise<string> {
  const id = newId();
  await tx.db
    .insertInto("signIns")
    .values({ id, userId, deviceName, createdAt: tx.now, lastSeenAt: tx.now })
    .execute();
  return id;
}

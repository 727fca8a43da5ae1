import { accountLimits } from "@orbit/contract/api/accounts";
import type { Db } from "#platform/database/database";
import type { Tx } from "#platform/database/transaction";
import { endSignIns } from "./sign-ins.ts";
import { setStatus, statusOf } from "./users.ts";

/** Hides an account that has no way in. A suspended one stays so, or restoring it would lift that. */
export async function orphan(tx: Tx, userId: string, lostHash: string): Promise<void> {
  await endSignIns(tx, userId);
  const expiresAt = tx.now + accountLimits.orphanKeptMs;
  await tx.db
    .insertInto("orphans")
    .values({ userId, lostHash, heirHash: null, expiresAt })
    .execute();
  if ((await statusOf(tx.db, userId)) === "active") await setStatus(tx, userId, "orphaned");
}

/** The orphaned account that the operator has promised to whoever proves this identity. */
export async function orphanAwaiting(
  db: Db,
  hash: string,
  now: number,
): Promise<string | undefined> {
  const row = await db
    .selectFrom("orphans")
    .select("userId")
    .where("heirHash", "=", hash)
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return row?.userId;
}

export async function adopt(tx: Tx, userId: string): Promise<void> {
  await tx.db.deleteFrom("orphans").where("userId", "=", userId).execute();
  if ((await statusOf(tx.db, userId)) === "orphaned") await setStatus(tx, userId, "active");
}

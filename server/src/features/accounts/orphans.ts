import { accountLimits } from "@orbit/contract/api/accounts";
import { suspensionOf } from "#features/moderation/suspensions";
import { rememberTiesWith } from "#features/safety/past-ties";
import type { Db } from "#platform/database/database";
import type { Tx } from "#platform/database/transaction";
import { endSignIns } from "./sign-ins.ts";
import { setStatus } from "./users.ts";

/** Hides an account that has no way in. */
export async function orphan(tx: Tx, userId: string, lostHash: string): Promise<void> {
  await endSignIns(tx, userId);
  const expiresAt = tx.now + accountLimits.orphanKeptMs;
  await tx.db
    .insertInto("orphans")
    .values({ userId, lostHash, heirHash: null, expiresAt })
    .execute();
  await rememberTiesWith(tx, userId);
  await setStatus(tx, userId, "orphaned");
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
  await setStatus(tx, userId, (await suspensionOf(tx.db, userId)) ? "suspended" : "active");
}

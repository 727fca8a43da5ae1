import { safetyLimits } from "@orbit/contract/api/safety";
import type { Db } from "#platform/database/database";
import type { Tx } from "#platform/database/transaction";
import type { IdentityChange } from "#platform/feature";

export async function rememberIdentity({ db, now }: Tx, identity: IdentityChange): Promise<void> {
  const released = { heirId: null, releasedAt: now };
  await db
    .insertInto("formerIdentities")
    .values({ hash: identity.hash, userId: identity.userId, ...released })
    .onConflict((conflict) => conflict.columns(["hash", "userId"]).doUpdateSet(released))
    .execute();
}

/**
 * Makes the new holder of a number or email the heir of the account that gave it up within the
 * year, and returns that account. An heir inherits once, so what was lifted since stays lifted.
 */
export async function inherit(
  { db, now }: Tx,
  { hash, userId }: IdentityChange,
): Promise<string | undefined> {
  const former = await db
    .updateTable("formerIdentities")
    .set({ heirId: userId })
    .where("hash", "=", hash)
    .where("heirId", "is", null)
    .where("releasedAt", ">", now - safetyLimits.memoryMs)
    .returning("userId")
    .executeTakeFirst();
  if (!former || former.userId === userId) return undefined;
  const inheritedBefore = await db
    .selectFrom("formerIdentities")
    .select("hash")
    .where("userId", "=", former.userId)
    .where("heirId", "=", userId)
    .where("hash", "!=", hash)
    .executeTakeFirst();
  return inheritedBefore ? undefined : former.userId;
}

/**
 * An account and, if it is deleted or disowned, those that took over its number or email, so that
 * leaving and coming back before anyone has acted escapes nothing.
 */
export async function withHeirs(db: Db, personId: string): Promise<string[]> {
  const accounts = new Set([personId]);
  for (const userId of accounts) {
    const heirs = await db
      .selectFrom("formerIdentities")
      .innerJoin("users", "users.id", "formerIdentities.userId")
      .select("heirId")
      .where("userId", "=", userId)
      .where("status", "in", ["deleted", "orphaned"])
      .execute();
    for (const { heirId } of heirs) if (heirId) accounts.add(heirId);
  }
  return [...accounts];
}

import { safetyLimits } from "@orbit/contract/api/safety";
import type { Db } from "#platform/database/database";
import { oneOf } from "#platform/database/sql";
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
 * year, and returns that account. An heir inherits again only by an address that was given up
 * later, so what was lifted stays lifted, and taking an old email first escapes nothing.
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
    .returning(["userId", "releasedAt"])
    .executeTakeFirst();
  if (!former || former.userId === userId) return undefined;
  const inheritedBefore = await db
    .selectFrom("formerIdentities")
    .select("hash")
    .where("userId", "=", former.userId)
    .where("heirId", "=", userId)
    .where("hash", "!=", hash)
    .where("releasedAt", ">=", former.releasedAt)
    .executeTakeFirst();
  return inheritedBefore ? undefined : former.userId;
}

/**
 * Each account and, if it is deleted or disowned, those that took over its number or email, so that
 * leaving and coming back before anyone has acted escapes nothing.
 */
export async function withHeirs(db: Db, personIds: string[]): Promise<string[]> {
  const accounts = new Set(personIds);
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

/** The accounts that hold these numbers or emails or lately did, with their heirs. */
export async function accountsKnownBy(db: Db, hashes: string[]): Promise<string[]> {
  const named = oneOf(db, "hash", hashes);
  const holders = await db
    .selectFrom("identities")
    .select("userId")
    .where(named)
    .union(db.selectFrom("formerIdentities").select("userId").where(named))
    .execute();
  return withHeirs(
    db,
    holders.map(({ userId }) => userId),
  );
}

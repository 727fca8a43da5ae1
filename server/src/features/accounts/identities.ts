import { hashContact } from "@orbit/contract/contact-hash";
import type { Db } from "#platform/database/database";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import type { Feature } from "#platform/feature";
import { type Keys, keyedHash } from "#platform/keys";

/**
 * Named by every write that changes identities or matches hashes against them, so that a contact
 * saved while its person signs up is not missed by both.
 */
export const IDENTITIES = "identities";

export type Identity = Omit<Tables["identities"], "userId" | "verifiedAt">;

/** The stored form of an E.164 number or a lower-case email. It equals that of a contact's hash. */
export function identityHash(keys: Keys, address: string): string {
  return keyedHash(keys, hashContact(address, keys.contactSalt));
}

export async function claimIdentity(
  tx: Tx,
  features: readonly Feature[],
  userId: string,
  identity: Identity,
): Promise<void> {
  await tx.db
    .insertInto("identities")
    .values({ ...identity, userId, verifiedAt: tx.now })
    .execute();
  for (const feature of features)
    await feature.identityClaimed?.(tx, { userId, hash: identity.hash });
}

export async function releaseIdentity(
  tx: Tx,
  features: readonly Feature[],
  userId: string,
  hash: string,
): Promise<void> {
  for (const feature of features) await feature.identityReleased?.(tx, { userId, hash });
  await tx.db.deleteFrom("identities").where("hash", "=", hash).execute();
}

export async function holderOf(db: Db, hash: string): Promise<string | undefined> {
  const identity = await db
    .selectFrom("identities")
    .select("userId")
    .where("hash", "=", hash)
    .executeTakeFirst();
  return identity?.userId;
}

export async function identitiesOf(
  db: Db,
  userId: string,
): Promise<Partial<Record<Identity["kind"], Tables["identities"]>>> {
  const rows = await db.selectFrom("identities").selectAll().where("userId", "=", userId).execute();
  return Object.fromEntries(rows.map((row) => [row.kind, row]));
}

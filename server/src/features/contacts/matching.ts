import type { ContactSource } from "@orbit/contract/api/contacts";
import { sql } from "kysely";
import { oneOf } from "#platform/database/sql";
import type { Tx } from "#platform/database/transaction";
import { spendQuota } from "./quota.ts";

export interface Batch {
  /** Keyed hashes. */
  readonly hashes: readonly string[];
  readonly source: ContactSource;
  readonly sync?: number | undefined;
}

/** Stores a batch with the members that it names. The write must name `IDENTITIES`. */
export async function addContacts(tx: Tx, ownerId: string, batch: Batch): Promise<void> {
  const { db, now } = tx;
  const { source, sync = null } = batch;
  const hashes = [...new Set(batch.hashes)];
  if (hashes.length === 0) return;

  const held = await db
    .selectFrom("contactHashes")
    .select("hash")
    .distinct()
    .where("ownerId", "=", ownerId)
    .where(oneOf(db, "hash", hashes))
    .execute();
  await spendQuota(tx, ownerId, hashes.length - held.length);

  const members = await db
    .selectFrom("identities")
    .select(["hash", "userId"])
    .where(oneOf(db, "hash", hashes))
    .execute();
  const holders = new Map(members.map(({ hash, userId }) => [hash, userId]));
  const sent = { ownerId, source, sync, createdAt: now };
  await db
    .insertInto("contactHashes")
    .values(hashes.map((hash) => ({ ...sent, hash, matchedUserId: holders.get(hash) ?? null })))
    .onConflict((conflict) =>
      conflict.columns(["ownerId", "hash", "source"]).doUpdateSet({
        createdAt: now,
        // It never goes down, so that two devices syncing at once cannot drop each other's hashes.
        sync: sql`case when excluded.sync > coalesce("contactHashes".sync, 0)
          then excluded.sync else "contactHashes".sync end`,
      }),
    )
    .execute();
}

/** Points every saved copy of a hash at whoever holds that number or email now. */
export async function rematch(
  { db }: Tx,
  hash: string,
  matchedUserId: string | null,
): Promise<void> {
  await db.updateTable("contactHashes").set({ matchedUserId }).where("hash", "=", hash).execute();
}

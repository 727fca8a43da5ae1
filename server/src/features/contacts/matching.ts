import type { ContactSource } from "@orbit/contract/api/contacts";
import { sql } from "kysely";
import { writeAs } from "#features/accounts/authenticate";
import { IDENTITIES } from "#features/accounts/identities";
import type { Caller, Context } from "#platform/context";
import { chunksOf, oneOf } from "#platform/database/sql";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import { quotaAfter, spendQuota } from "./quota.ts";

/** Each hash rewrites a page of its own, while every other write waits. */
const HASHES_A_WRITE = 125;

export interface Batch {
  /** Keyed hashes. */
  readonly hashes: readonly string[];
  readonly source: ContactSource;
  readonly sync?: number | undefined;
}

async function countNew({ db }: Tx, ownerId: string, hashes: readonly string[]): Promise<number> {
  const held = await db
    .selectFrom("contactHashes")
    .select("hash")
    .distinct()
    .where("ownerId", "=", ownerId)
    .where(oneOf(db, "hash", hashes))
    .execute();
  return hashes.length - held.length;
}

async function storeHashes(tx: Tx, ownerId: string, batch: Batch): Promise<void> {
  const { db, now } = tx;
  const { hashes, source, sync = null } = batch;
  await spendQuota(tx, ownerId, await countNew(tx, ownerId, hashes));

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

/** Stores a batch with the members that it names, or none of it if the quota cannot pay for all. */
export async function addContacts(context: Context, caller: Caller, batch: Batch): Promise<void> {
  const all = [...new Set(batch.hashes)];
  const chunks = [...chunksOf(all, HASHES_A_WRITE)];
  for (const hashes of chunks) {
    await writeAs(context, caller, [IDENTITIES], async (tx) => {
      if (hashes === chunks[0]) await quotaAfter(tx, caller.id, await countNew(tx, caller.id, all));
      await storeHashes(tx, caller.id, { ...batch, hashes });
      if (hashes === chunks.at(-1) && !batch.sync) tx.publish(tiesChanged, caller.id, null);
    });
  }
}

/** Points every saved copy of a hash at whoever holds that number or email now. */
export async function rematch(
  { db }: Tx,
  hash: string,
  matchedUserId: string | null,
): Promise<void> {
  await db.updateTable("contactHashes").set({ matchedUserId }).where("hash", "=", hash).execute();
}

import type { ContactSource } from "@orbit/contract/api/contacts";
import { ApiError } from "@orbit/contract/errors";
import { type Expression, type SqlBool, sql } from "kysely";
import { IDENTITIES } from "#features/accounts/identities";
import type { Context } from "#platform/context";
import { oneOf } from "#platform/database/sql";
import type { Tx } from "#platform/database/transaction";

const CHUNK = 250;

/** Removes the next chunk in hash order, and returns where to go on from. */
async function removeChunk(
  { db }: Tx,
  ownerId: string,
  which: Expression<SqlBool>,
  after: string,
): Promise<string | undefined> {
  const rows = await db
    .selectFrom("contactHashes")
    .select("hash")
    .where("ownerId", "=", ownerId)
    .where("hash", ">", after)
    .orderBy("hash")
    .limit(CHUNK)
    .execute();
  const hashes = rows.map((row) => row.hash);
  await db
    .deleteFrom("contactHashes")
    .where("ownerId", "=", ownerId)
    .where(oneOf(db, "hash", hashes))
    .where(which)
    .execute();
  return hashes[CHUNK - 1];
}

export async function removeContacts(
  { write }: Context,
  ownerId: string,
  which: Expression<SqlBool> = sql`true`,
): Promise<void> {
  for (let after: string | undefined = ""; after !== undefined; ) {
    const from: string = after;
    after = await write([ownerId, IDENTITIES], (tx) => removeChunk(tx, ownerId, which, from));
  }
}

/** Drops what earlier syncs of this source sent and this one did not, once all of this one is here. */
export async function finishSync(
  context: Context,
  ownerId: string,
  { source, sync, count }: { source: ContactSource; sync: number; count: number },
): Promise<void> {
  const { arrived } = await context.db
    .selectFrom("contactHashes")
    .select(({ fn }) => fn.countAll<number>().as("arrived"))
    .where("ownerId", "=", ownerId)
    .where("source", "=", source)
    .where("sync", ">=", sync)
    .executeTakeFirstOrThrow();
  if (arrived < count) throw new ApiError("syncIncomplete");
  await removeContacts(context, ownerId, sql`source = ${source} and coalesce(sync, 0) < ${sync}`);
}

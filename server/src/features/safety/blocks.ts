import type { BlockedPerson } from "@orbit/contract/api/safety";
import type { Page, PageQuery } from "@orbit/contract/route";
import { sever } from "#features/connections/ties";
import { dropUntold } from "#features/connections/untold";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import { requireKnown } from "./known.ts";
import { withHeirs } from "./lineage.ts";
import { currentName, hasLiveTie, rememberedName } from "./past-ties.ts";

/** Stores a block that has followed someone. With no tie to end it sends no event, which would tell of their return. */
export async function carryBlock(tx: Tx, row: Tables["blocks"]): Promise<void> {
  if (row.blockerId === row.blockedId) return;
  await tx.db
    .insertInto("blocks")
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (await hasLiveTie(tx.db, row.blockerId, row.blockedId))
    await sever(tx, row.blockerId, row.blockedId);
}

/** Lists a block for its maker, and holds it against the person's later accounts too. */
export async function storeBlock(
  tx: Tx,
  entry: Omit<Tables["blocks"], "blockedId">,
): Promise<void> {
  for (const blockedId of await withHeirs(tx.db, [entry.listedId]))
    await carryBlock(tx, {
      ...entry,
      blockedId,
      firstName: blockedId === entry.listedId ? entry.firstName : null,
    });
}

export async function block(tx: Tx, blockerId: string, personId: string): Promise<void> {
  const seen = await requireKnown(tx, blockerId, personId);
  await sever(tx, blockerId, personId);
  const firstName = seen
    ? await currentName(tx.db, personId)
    : await rememberedName(tx.db, blockerId, personId);
  await storeBlock(tx, { blockerId, listedId: personId, firstName, createdAt: tx.now });
}

/** The connection is not restored. Unblocking someone who is not blocked does nothing. */
export async function unblock(tx: Tx, blockerId: string, personId: string): Promise<void> {
  const lifted = await tx.db
    .deleteFrom("blocks")
    .where("blockerId", "=", blockerId)
    .where("listedId", "=", personId)
    .returning("blockedId")
    .execute();
  if (lifted.length === 0) return;
  for (const { blockedId } of lifted) await dropUntold(tx, blockedId, blockerId);
  tx.publish(tiesChanged, blockerId, null);
}

export function listBlocked(
  db: Db,
  blockerId: string,
  page: PageQuery,
): Promise<Page<BlockedPerson>> {
  const listed = db
    .selectFrom("blocks")
    .select(["listedId as personId", "firstName", "createdAt"])
    .where("blockerId", "=", blockerId)
    .whereRef("blockedId", "=", "listedId");
  return newestFirst(listed, ["createdAt", "listedId"], page);
}

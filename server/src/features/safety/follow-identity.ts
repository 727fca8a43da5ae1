import { inheritSuspension } from "#features/moderation/suspensions";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import type { IdentityChange } from "#platform/feature";
import { carryBlock, storeBlock } from "./blocks.ts";
import { inherit } from "./lineage.ts";

/** Whoever blocked the former account stays protected, and their list does not change. */
async function inheritBlocksAgainst(tx: Tx, formerId: string, heirId: string): Promise<void> {
  const blocks = await tx.db
    .selectFrom("blocks")
    .select(["blockerId", "listedId", "createdAt"])
    .where("blockedId", "=", formerId)
    .execute();
  for (const block of blocks)
    await carryBlock(tx, { ...block, blockedId: heirId, firstName: null });
}

/**
 * Someone who deletes their account and returns is not shown to the people they had blocked. The
 * number may have a new owner, so the list comes back without names.
 */
async function restoreBlocksMade(
  tx: Tx,
  userId: string,
  kept: Tables["keptBlocks"][],
): Promise<void> {
  for (const { blockedId, createdAt } of kept) {
    if (blockedId !== userId)
      await storeBlock(tx, { blockerId: userId, listedId: blockedId, firstName: null, createdAt });
  }
}

export async function followIdentity(tx: Tx, identity: IdentityChange): Promise<void> {
  const { hash, userId } = identity;
  const kept = await tx.db
    .deleteFrom("keptBlocks")
    .where("hash", "=", hash)
    .returningAll()
    .execute();
  const formerId = await inherit(tx, identity);
  if (!formerId) return;
  await inheritBlocksAgainst(tx, formerId, userId);
  await inheritSuspension(tx, formerId, userId);
  await restoreBlocksMade(tx, userId, kept);
}

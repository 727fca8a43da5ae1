import { safetyLimits } from "@orbit/contract/api/safety";
import { inheritSuspension } from "#features/moderation/suspensions";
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
async function restoreBlocksMade(tx: Tx, { hash, userId }: IdentityChange): Promise<void> {
  const kept = await tx.db
    .deleteFrom("keptBlocks")
    .where("hash", "=", hash)
    .returningAll()
    .execute();
  for (const { blockedId, createdAt, releasedAt } of kept) {
    if (releasedAt > tx.now - safetyLimits.memoryMs && blockedId !== userId)
      await storeBlock(tx, { blockerId: userId, listedId: blockedId, firstName: null, createdAt });
  }
}

export async function followIdentity(tx: Tx, identity: IdentityChange): Promise<void> {
  const formerId = await inherit(tx, identity);
  if (formerId) {
    await inheritBlocksAgainst(tx, formerId, identity.userId);
    await inheritSuspension(tx, formerId, identity.userId);
  }
  await restoreBlocksMade(tx, identity);
}

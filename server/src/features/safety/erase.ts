import { safetyLimits } from "@orbit/contract/api/safety";
import { HOUR } from "@orbit/contract/time";
import { sql } from "kysely";
import type { Context } from "#platform/context";
import { sweep } from "#platform/database/sweep";
import type { Tx } from "#platform/database/transaction";
import type { Job } from "#platform/feature";

async function keepBlocksMade({ db }: Tx, userId: string): Promise<void> {
  await db
    .insertInto("keptBlocks")
    .columns(["hash", "blockedId", "createdAt", "releasedAt"])
    .expression(
      db
        .selectFrom("formerIdentities")
        .innerJoin("blocks", "blocks.blockerId", "formerIdentities.userId")
        .select(["hash", "blockedId", "createdAt", "releasedAt"])
        .where("userId", "=", userId)
        .where("heirId", "is", null)
        .whereRef("blockedId", "=", "listedId"),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Other members' blocks and past connections stay as they were, so that neither list tells of the deletion. */
export async function eraseSafety(context: Context, userId: string): Promise<void> {
  await context.write([userId], (tx) => keepBlocksMade(tx, userId));
  await sweep(
    context,
    "blocks",
    ["blockerId", "blockedId", "listedId"],
    sql`"blockerId" = ${userId}`,
  );
  await sweep(context, "pastTies", ["userId", "otherId"], sql`"userId" = ${userId}`);
  // Those who keep a thread with "Deleted user" block and report from there, and need no name.
  await sweep(
    context,
    "pastTies",
    ["userId", "otherId"],
    sql`"otherId" = ${userId} and exists (
      select 1 from conversations
      where conversations."userId" = "pastTies"."userId" and open = 1
        and conversations.id in (
          "pastTies"."userId" || '_' || "pastTies"."otherId",
          "pastTies"."otherId" || '_' || "pastTies"."userId"
        )
    )`,
  );
}

export const forgetOldTies: Job = {
  name: "forgetOldTies",
  everyMs: HOUR,
  async run(context): Promise<void> {
    const before = context.clock.now() - safetyLimits.memoryMs;
    await sweep(context, "pastTies", ["userId", "otherId"], sql`"endedAt" < ${before}`);
    await sweep(context, "formerIdentities", ["hash", "userId"], sql`"releasedAt" < ${before}`);
    await sweep(context, "keptBlocks", ["hash", "blockedId"], sql`"releasedAt" < ${before}`);
  },
};

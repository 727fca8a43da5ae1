import { moderationLimits } from "@orbit/contract/api/moderation";
import { safetyLimits } from "@orbit/contract/api/safety";
import { HOUR } from "@orbit/contract/time";
import { type RawBuilder, sql } from "kysely";
import { releasePhotos } from "#features/photos/uses";
import type { Context } from "#platform/context";
import { sweep } from "#platform/database/sweep";
import type { Tx } from "#platform/database/transaction";
import type { Job } from "#platform/feature";

const HELD_NOTE_KEY = ["readerId", "authorId", "id"] as const;

/** Reports stay until their time is up. A suspension stays, without anyone's words, to follow the number. */
export async function eraseModeration(context: Context, userId: string): Promise<void> {
  await sweep(context, "notices", ["id"], sql`"userId" = ${userId}`);
  await sweep(context, "heldNotes", HELD_NOTE_KEY, sql`"readerId" = ${userId}`);
  await context.write([userId], async ({ db }) => {
    await db
      .updateTable("suspensions")
      .set({ message: null, appeal: null, answer: null, waitingSince: null })
      .where("userId", "=", userId)
      .execute();
    await db
      .updateTable("moderationActions")
      .set({ message: null })
      .where("targetId", "=", userId)
      .execute();
  });
}

async function dropExpiredReports(tx: Tx): Promise<boolean> {
  const expired = await tx.db
    .selectFrom("reports")
    .select("id")
    .where("closedAt", "<", tx.now - moderationLimits.reportKeptMs)
    .limit(10)
    .execute();
  for (const { id } of expired) {
    await releasePhotos(tx, { kind: "evidence", usedBy: id });
    await tx.db.deleteFrom("reports").where("id", "=", id).execute();
  }
  return expired.length > 0;
}

export const forgetOldCases: Job = {
  name: "forgetOldCases",
  everyMs: HOUR,
  async run(context): Promise<void> {
    const olderThan = (ms: number): RawBuilder<unknown> =>
      sql`"createdAt" < ${context.clock.now() - ms}`;
    while (await context.write(["reports"], dropExpiredReports));
    await sweep(context, "heldNotes", HELD_NOTE_KEY, sql`"heldUntil" <= ${context.clock.now()}`);
    await sweep(context, "notices", ["id"], olderThan(moderationLimits.noticeKeptMs));
    await sweep(context, "moderationActions", ["id"], olderThan(moderationLimits.actionKeptMs));
    // A deleted account's suspension goes once no number or email is left for it to follow.
    await sweep(
      context,
      "suspensions",
      ["userId"],
      sql`${olderThan(safetyLimits.memoryMs)}
        and (select status from users where id = suspensions."userId") = 'deleted'
        and not exists (select 1 from "formerIdentities" as former where former."userId" = suspensions."userId")`,
    );
  },
};

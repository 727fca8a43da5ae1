import { sql } from "kysely";
import type { Tx } from "#platform/database/transaction";
import { eventKind } from "#platform/events/kinds";

const wording = {
  report: { title: "New report", body: "A report is waiting in the moderation queue" },
  appeal: { title: "New appeal", body: "An appeal is waiting for an answer" },
};

export const queueGrew = eventKind<keyof typeof wording>("report", async ({ db }, userId, what) => {
  const { role } = await db
    .selectFrom("users")
    .select("role")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return role === "moderator" ? { type: "report", ...wording[what] } : undefined;
});

/** Tells each moderator who is not a party to the matter, and says whether there was any. */
export async function alertModerators(
  tx: Tx,
  what: keyof typeof wording,
  parties: string[],
): Promise<boolean> {
  const moderators = await tx.db
    .selectFrom("users")
    .select("id")
    // A literal, so that the partial index applies.
    .where("role", "=", sql.lit("moderator" as const))
    .where("status", "=", "active")
    .where("id", "not in", parties)
    .execute();
  for (const { id } of moderators) tx.publish(queueGrew, id, what);
  return moderators.length > 0;
}

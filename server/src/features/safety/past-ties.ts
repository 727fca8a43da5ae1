import type { Tx } from "#platform/database/transaction";

/** Lets a member still report or block someone whose thread or request has gone. */
export async function rememberTie({ db, now }: Tx, userId: string, otherId: string): Promise<void> {
  const other = await db
    .selectFrom("profiles")
    .select("firstName")
    .where("userId", "=", otherId)
    .executeTakeFirst();
  if (!other) return;
  const lastSeen = { firstName: other.firstName, endedAt: now };
  await db
    .insertInto("pastTies")
    .values({ userId, otherId, ...lastSeen })
    .onConflict((conflict) => conflict.columns(["userId", "otherId"]).doUpdateSet(lastSeen))
    .execute();
}

import { type IntroductionInput, introductionLimits } from "@orbit/contract/api/introductions";
import { ApiError } from "@orbit/contract/errors";
import { checkDailyLimit, type DailyLimit } from "#features/connections/daily-limit";
import { standingOf } from "#features/connections/standing";
import { seeWithin } from "#features/orbit/see";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import { newId } from "#platform/ids";
import { introduced } from "./events.ts";
import { expiredUpTo } from "./open.ts";

const INTRODUCTIONS: DailyLimit = {
  table: "introductions",
  author: "introducerId",
  perDay: introductionLimits.madePerDay,
  refusal: "introductionLimit",
};

async function checkOwnLink(tx: Tx, introducerId: string, personId: string): Promise<void> {
  const standing = await standingOf(tx.db, introducerId, personId, tx.now);
  if (standing.state !== "connected" || !(await seeWithin(tx, introducerId, personId)))
    throw new ApiError("notFound");
  if (standing.quiet) throw new ApiError("chatOnly");
}

async function closeAsks(tx: Tx, introducerId: string, pair: string[]): Promise<void> {
  const closed = await tx.db
    .updateTable("introductionAsks")
    .set({ openForAsker: 0, openForIntroducer: 0 })
    .where("introducerId", "=", introducerId)
    .where("askerId", "in", pair)
    .where("personId", "in", pair)
    .returning("askerId")
    .execute();
  for (const { askerId } of closed) tx.publish(tiesChanged, askerId, null);
}

/**
 * Refuses only for what the introducer knows. Whatever stands between the other two is weighed when
 * each of them looks, so an introduction that can reach nobody is stored like any other.
 */
export async function introduce(
  tx: Tx,
  introducerId: string,
  { oneId, otherId, note }: IntroductionInput,
): Promise<{ id: string }> {
  const { db, now: createdAt } = tx;
  const pair = [oneId, otherId];
  for (const personId of pair) await checkOwnLink(tx, introducerId, personId);
  await closeAsks(tx, introducerId, pair);
  tx.publish(tiesChanged, introducerId, null);
  const earlier = await db
    .selectFrom("introductions")
    .select("id")
    .where("introducerId", "=", introducerId)
    .where("createdAt", ">", expiredUpTo(createdAt))
    .where("oneId", "in", pair)
    .where("otherId", "in", pair)
    .executeTakeFirst();
  if (earlier) return { id: earlier.id };

  await checkDailyLimit(tx, introducerId, INTRODUCTIONS);
  const id = newId();
  await db
    .insertInto("introductions")
    .values({ id, introducerId, oneId, otherId, note: note || null, connected: 0, createdAt })
    .execute();
  const unanswered = { introductionId: id, answer: "none", quiet: 0, createdAt } as const;
  await db
    .insertInto("introductionAnswers")
    .values([
      { ...unanswered, userId: oneId, personId: otherId },
      { ...unanswered, userId: otherId, personId: oneId },
    ])
    .execute();
  for (const userId of pair) tx.publish(introduced, userId, { id });
  return { id };
}

import { type AskInput, introductionLimits } from "@orbit/contract/api/introductions";
import { ApiError } from "@orbit/contract/errors";
import { DAY } from "@orbit/contract/time";
import { checkDailyLimit, type DailyLimit } from "#features/connections/daily-limit";
import { refuseIfPaused } from "#features/connections/send-request";
import { cooldownEnd } from "#features/connections/standing";
import { seeWithin } from "#features/orbit/see";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import { newId } from "#platform/ids";
import { askedToIntroduce } from "./events.ts";
import { canIntroduce, expiredUpTo } from "./open.ts";

const ASKS: DailyLimit = {
  table: "introductionAsks",
  author: "askerId",
  perDay: introductionLimits.asksPerDay,
  refusal: "askLimit",
};

export async function askForIntroduction(
  tx: Tx,
  askerId: string,
  { introducerId, personId, note }: AskInput,
): Promise<{ id: string }> {
  const { db, now } = tx;
  if (!canIntroduce(introducerId, await seeWithin(tx, askerId, personId)))
    throw new ApiError("notFound");
  const retryAt = await cooldownEnd(db, { fromId: askerId, toId: personId }, now);
  if (retryAt) throw new ApiError("cooldown", { retryAt });
  await refuseIfPaused(tx, askerId);

  const earlier = await db
    .selectFrom("introductionAsks")
    .select(["id", "openForAsker", "createdAt"])
    .where("askerId", "=", askerId)
    .where("createdAt", ">", expiredUpTo(now))
    .where("introducerId", "=", introducerId)
    .where("personId", "=", personId)
    .execute();
  const open = earlier.find((ask) => ask.openForAsker);
  if (open) return { id: open.id };

  await checkDailyLimit(tx, askerId, ASKS);
  const id = newId();
  await db
    .insertInto("introductionAsks")
    .values({
      id,
      askerId,
      introducerId,
      personId,
      note: note || null,
      openForAsker: 1,
      openForIntroducer: 1,
      createdAt: now,
    })
    .execute();
  for (const userId of [askerId, introducerId]) tx.publish(tiesChanged, userId, null);
  if (earlier.every((ask) => ask.createdAt <= now - DAY))
    tx.publish(askedToIntroduce, introducerId, { id });
  return { id };
}

/** The asker takes it from both lists. The introducer takes it only from their own. */
export async function dropAsk(tx: Tx, userId: string, id: string): Promise<void> {
  const { askerId, introducerId } = await tx.db
    .selectFrom("introductionAsks")
    .select(["askerId", "introducerId"])
    .where("id", "=", id)
    .where((row) => row.or([row("askerId", "=", userId), row("introducerId", "=", userId)]))
    .executeTakeFirstOrThrow(() => new ApiError("notFound"));
  await tx.db
    .updateTable("introductionAsks")
    .set(userId === askerId ? { openForAsker: 0, openForIntroducer: 0 } : { openForIntroducer: 0 })
    .where("id", "=", id)
    .execute();
  for (const told of new Set([userId, introducerId])) tx.publish(tiesChanged, told, null);
}

import { ApiError, type ErrorCode } from "@orbit/contract/errors";
import { DAY } from "@orbit/contract/time";
import { sql } from "kysely";
import type { Tx } from "#platform/database/transaction";

export interface DailyLimit {
  table: "requests" | "introductions" | "introductionAsks" | "reports";
  author: "fromId" | "introducerId" | "askerId" | "reporterId";
  perDay: number;
  refusal: ErrorCode;
}

/** Counts a member's rows over a rolling 24 hours, whatever became of them. */
export async function checkDailyLimit(
  { db, now }: Tx,
  userId: string,
  { table, author, perDay, refusal }: DailyLimit,
): Promise<void> {
  const oldestThatCounts = await db
    .selectFrom(table)
    .select("createdAt")
    .where(sql.ref(author), "=", userId)
    .where("createdAt", ">", now - DAY)
    .orderBy("createdAt", "desc")
    .limit(1)
    .offset(perDay - 1)
    .executeTakeFirst();
  if (oldestThatCounts) throw new ApiError(refusal, { retryAt: oldestThatCounts.createdAt + DAY });
}

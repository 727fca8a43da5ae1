import { ApiError, type ErrorCode } from "@orbit/contract/errors";
import type { Context } from "#platform/context";
import type { Tx } from "#platform/database/transaction";
import { newId } from "#platform/ids";
import { keyedHash } from "#platform/keys";

/** At most `max` attempts under one name in any `windowMs`. */
export interface Limit {
  readonly name: string;
  readonly max: number;
  readonly windowMs: number;
  readonly refusal: ErrorCode;
}

export type LayeredLimits = Record<"own" | "shared" | "spare", readonly Limit[]>;

/** Takes an attempt back from these limits. */
export type Refund = (limits: readonly Limit[]) => Promise<void>;

function tallyOf({ keys }: Context, limit: Limit): string {
  return keyedHash(keys, limit.name);
}

async function fullUntil(tx: Tx, tally: string, max: number): Promise<number | undefined> {
  const oldest = await tx.db
    .selectFrom("attempts")
    .select("expiresAt")
    .where("tally", "=", tally)
    .where("expiresAt", ">", tx.now)
    .orderBy("expiresAt", "desc")
    .limit(1)
    .offset(max - 1)
    .executeTakeFirst();
  return oldest?.expiresAt;
}

/**
 * Counts an attempt toward every limit, or refuses and counts nothing. It is counted before it is
 * made, so that a burst cannot slip past while the first attempt is still running.
 */
export async function countAttempt(context: Context, limits: readonly Limit[]): Promise<Refund> {
  if (context.demo) return async () => {};
  const id = newId();
  const tallies = limits.map((limit) => tallyOf(context, limit));
  await context.write(tallies, async (tx) => {
    let refusal: ApiError | undefined;
    for (const limit of limits) {
      const retryAt = await fullUntil(tx, tallyOf(context, limit), limit.max);
      if (retryAt && retryAt > (refusal?.retryAt ?? 0))
        refusal = new ApiError(limit.refusal, { retryAt });
    }
    if (refusal) throw refusal;
    const rows = limits.map((limit) => ({
      tally: tallyOf(context, limit),
      expiresAt: tx.now + limit.windowMs,
      id,
    }));
    await tx.db.insertInto("attempts").values(rows).execute();
  });
  return async (refunded) => {
    if (refunded.length === 0) return;
    const names = refunded.map((limit) => tallyOf(context, limit));
    await context.write(names, ({ db }) =>
      db.deleteFrom("attempts").where("tally", "in", names).where("id", "=", id).execute(),
    );
  };
}

/**
 * Anyone on a network can use up what it shares. Past that, an attempt is counted toward a small
 * spare allowance of its own, and `crowded` says so.
 */
export async function countSharedAttempt(
  context: Context,
  { own, shared, spare }: LayeredLimits,
): Promise<{ refund: Refund; crowded: boolean }> {
  try {
    return { refund: await countAttempt(context, [...own, ...shared]), crowded: false };
  } catch (error) {
    if (!(error instanceof ApiError) || shared.length === 0) throw error;
    return { refund: await countAttempt(context, [...own, ...spare]), crowded: true };
  }
}

export async function clearAttempts(
  context: Context,
  tx: Tx,
  limits: readonly Limit[],
): Promise<void> {
  const tallies = limits.map((limit) => tallyOf(context, limit));
  await tx.db.deleteFrom("attempts").where("tally", "in", tallies).execute();
}

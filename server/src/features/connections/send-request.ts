import { connectionLimits, type RequestOutcome } from "@orbit/contract/api/connections";
import { ApiError } from "@orbit/contract/errors";
import { DAY } from "@orbit/contract/time";
import { seeWithin } from "#features/orbit/see";
import { flag } from "#platform/database/flag";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import { newId } from "#platform/ids";
import { checkDailyLimit, type DailyLimit } from "./daily-limit.ts";
import { accepted, requested } from "./events.ts";
import { standingOf } from "./standing.ts";
import { connect } from "./ties.ts";
import { dropUntold, findUntold } from "./untold.ts";

const REQUESTS: DailyLimit = {
  table: "requests",
  author: "fromId",
  perDay: connectionLimits.requestsPerDay,
  refusal: "requestLimit",
};

interface Extras {
  note?: string | null | undefined;
  /** It must not reach its recipient, and its sender must not be able to tell. */
  withheld?: boolean;
}

/** Nobody outside their connections sees a paused member, so whatever they asked could not be answered. */
export async function refuseIfPaused({ db }: Tx, userId: string): Promise<void> {
  const { paused } = await db
    .selectFrom("users")
    .select("paused")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  if (paused) throw new ApiError("paused");
}

async function storeRequest(
  tx: Tx,
  fromId: string,
  toId: string,
  { note, withheld }: Extras,
): Promise<string> {
  const { db, now } = tx;
  const recipient = await db
    .selectFrom("profiles")
    .select("firstName")
    .where("userId", "=", toId)
    .executeTakeFirstOrThrow(() => new ApiError("notFound"));
  const toldToday = await db
    .selectFrom("requests")
    .select("id")
    .where("fromId", "=", fromId)
    .where("toId", "=", toId)
    .where("state", "=", "cancelled")
    .where("notified", "=", 1)
    .where("createdAt", ">", now - DAY)
    .executeTakeFirst();
  await dropUntold(tx, fromId, toId);
  const id = newId();
  await db
    .insertInto("requests")
    .values({
      id,
      fromId,
      toId,
      toName: recipient.firstName,
      state: withheld ? "cancelled" : "pending",
      note: note || null,
      notified: flag(!toldToday && !withheld),
      hidden: 0,
      createdAt: now,
      respondedAt: null,
    })
    .execute();
  tx.publish(tiesChanged, fromId, null);
  if (withheld) return id;
  tx.publish(tiesChanged, toId, null);
  if (!toldToday) tx.publish(requested, toId, { requestId: id });
  return id;
}

/** What a repeat answers once two people are connected, which may have happened with no request. */
async function acceptedRequestId({ db }: Tx, pair: [string, string]): Promise<string | undefined> {
  const request = await db
    .selectFrom("requests")
    .select("id")
    .where("fromId", "in", pair)
    .where("toId", "in", pair)
    .where("state", "=", "accepted")
    .orderBy("createdAt", "desc")
    .executeTakeFirst();
  return request?.id;
}

/**
 * Asks to connect, whether or not the sender sees the person, but accepts only someone they see. The
 * caller has ruled out a block, or withholds it.
 */
export async function sendRequest(
  tx: Tx,
  fromId: string,
  toId: string,
  extras: Extras = {},
): Promise<RequestOutcome> {
  const earlierId = extras.withheld && (await findUntold(tx, fromId, toId));
  if (earlierId) return { id: earlierId, state: "pending" };
  const standing = await standingOf(tx.db, fromId, toId, tx.now);
  switch (standing.state) {
    case "connected": {
      const id = await acceptedRequestId(tx, [fromId, toId]);
      return { id: id ?? standing.conversationId, state: "accepted" };
    }
    case "incoming":
      if (extras.withheld || !(await seeWithin(tx, fromId, toId)))
        return { id: standing.requestId, state: "pending" };
      await connect(tx, fromId, toId);
      tx.publish(accepted, toId, { personId: fromId });
      return { id: standing.requestId, state: "accepted" };
    case "requested":
      return { id: standing.requestId, state: "pending" };
    case "cooldown":
      throw new ApiError("cooldown", { retryAt: standing.until });
    case "none":
      await refuseIfPaused(tx, fromId);
      await checkDailyLimit(tx, fromId, REQUESTS);
      return { id: await storeRequest(tx, fromId, toId, extras), state: "pending" };
  }
}

export async function requestInOrbit(
  tx: Tx,
  fromId: string,
  toId: string,
  extras: Extras,
): Promise<RequestOutcome> {
  if (!(await seeWithin(tx, fromId, toId))) throw new ApiError("notFound");
  return sendRequest(tx, fromId, toId, extras);
}

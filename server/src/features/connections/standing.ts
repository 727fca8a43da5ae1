import { conversationIdOf } from "@orbit/contract/api/chat";
import { connectionLimits, type Standing } from "@orbit/contract/api/connections";
import type { Db } from "#platform/database/database";
import { type Argument, prepared } from "#platform/database/sql";

type Pair = { fromId: string; toId: string };

const ownSide = prepared((db, argument: Argument<Pair>) =>
  db
    .selectFrom("connections")
    .select("quiet")
    .where("userId", "=", argument("fromId"))
    .where("otherId", "=", argument("toId")),
);

const pending = prepared((db, argument: Argument<Pair>) =>
  db
    .selectFrom("requests")
    .select(["id", "note"])
    .where("fromId", "=", argument("fromId"))
    .where("toId", "=", argument("toId"))
    .where("state", "=", "pending"),
);

const lastDecline = prepared((db, argument: Argument<Pair>) =>
  db
    .selectFrom("requests")
    .select("respondedAt")
    .where("fromId", "=", argument("fromId"))
    .where("toId", "=", argument("toId"))
    .where("state", "=", "declined")
    .orderBy("respondedAt", "desc")
    .limit(1),
);

/** When someone who was declined may ask again, or undefined if they may now. */
export async function cooldownEnd(db: Db, pair: Pair, now: number): Promise<number | undefined> {
  const [decline] = await lastDecline(db, pair);
  const until = decline?.respondedAt ? decline.respondedAt + connectionLimits.cooldownMs : now;
  return until > now ? until : undefined;
}

/** The caller has already asked whether the viewer sees this person. */
export async function standingOf(
  db: Db,
  viewerId: string,
  personId: string,
  now: number,
): Promise<Standing> {
  const outward = { fromId: viewerId, toId: personId };
  const [connection] = await ownSide(db, outward);
  if (connection) {
    const conversationId = conversationIdOf(viewerId, personId);
    return { state: "connected", conversationId, quiet: connection.quiet === 1 };
  }
  const [incoming] = await pending(db, { fromId: personId, toId: viewerId });
  if (incoming) return { state: "incoming", requestId: incoming.id, note: incoming.note };
  const [sent] = await pending(db, outward);
  if (sent) return { state: "requested", requestId: sent.id };
  const until = await cooldownEnd(db, outward, now);
  return until ? { state: "cooldown", until } : { state: "none" };
}

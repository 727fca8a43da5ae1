import { conversationIdOf } from "@orbit/contract/api/chat";
import type { OrbitKind } from "@orbit/contract/api/orbit";
import { ApiError } from "@orbit/contract/errors";
import { seeWithin } from "#features/orbit/see";
import type { Db } from "#platform/database/database";
import type { Tx } from "#platform/database/transaction";

async function everTied(db: Db, userId: string, otherId: string): Promise<boolean> {
  const pair = [userId, otherId];
  const ties = [
    db
      .selectFrom("conversations")
      .select("id")
      .where("userId", "=", userId)
      .where("id", "=", conversationIdOf(userId, otherId)),
    db
      .selectFrom("requests")
      .select("id")
      .where("fromId", "in", pair)
      .where("toId", "in", pair)
      // A request that was withheld from the member is no tie of theirs.
      .where(({ eb, or }) => or([eb("fromId", "=", userId), eb("notified", "=", 1)])),
    db
      .selectFrom("pastTies")
      .select("otherId as id")
      .where("userId", "=", userId)
      .where("otherId", "=", otherId),
    db
      .selectFrom("blocks")
      .select("listedId as id")
      .where("blockerId", "=", userId)
      .where("blockedId", "=", otherId)
      .where("listedId", "=", otherId),
  ];
  for (const tie of ties) if (await tie.executeTakeFirst()) return true;
  return false;
}

/**
 * A member may block or report anyone they see or ever had a tie with, whatever became of that
 * person. Returns how they see the person now, if at all. Strangers and missing people are alike.
 */
export async function requireKnown(
  tx: Tx,
  userId: string,
  personId: string,
): Promise<OrbitKind | undefined> {
  const sighting = await seeWithin(tx, userId, personId);
  if (sighting || (await everTied(tx.db, userId, personId))) return sighting?.kind;
  throw new ApiError("notFound");
}

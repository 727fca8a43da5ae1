import { closeConversation, openConversation } from "#features/chat/lifecycle";
import { closeIntroductions } from "#features/introductions/close";
import { rememberTie } from "#features/safety/past-ties";
import { flag } from "#platform/database/flag";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import { dropUntold, leaveUntold } from "./untold.ts";

async function settleRequests(
  tx: Tx,
  pair: [string, string],
  state: "accepted" | "cancelled",
): Promise<{ id: string; fromId: string; toId: string }[]> {
  return tx.db
    .updateTable("requests")
    .set({ state, respondedAt: tx.now })
    .where("fromId", "in", pair)
    .where("toId", "in", pair)
    .where("state", "=", "pending")
    .returning(["id", "fromId", "toId"])
    .execute();
}

function announce(tx: Tx, pair: [string, string], told: string[] = pair): void {
  tx.graphChanged(...pair);
  for (const userId of told) tx.publish(tiesChanged, userId, null);
}

/** Connects two people and opens their conversation, whose id it returns. `quiet` is the first one's choice. */
export async function connect(
  tx: Tx,
  userId: string,
  otherId: string,
  quiet = false,
): Promise<string> {
  await settleRequests(tx, [userId, otherId], "accepted");
  await dropUntold(tx, userId, otherId);
  await dropUntold(tx, otherId, userId);
  await closeIntroductions(tx, [userId, otherId]);
  await tx.db
    .insertInto("connections")
    .values([
      { userId, otherId, quiet: flag(quiet), otherQuiet: 0, createdAt: tx.now },
      { userId: otherId, otherId: userId, quiet: 0, otherQuiet: flag(quiet), createdAt: tx.now },
    ])
    .execute();
  announce(tx, [userId, otherId]);
  return openConversation(tx, userId, otherId);
}

/** The first person ends whatever is between the two: their connection, their conversation, and any open request or introduction. */
export async function sever(tx: Tx, userId: string, otherId: string): Promise<void> {
  const pair: [string, string] = [userId, otherId];
  const requests = await settleRequests(tx, pair, "cancelled");
  for (const { id, fromId, toId } of requests) {
    await rememberTie(tx, toId, fromId);
    if (fromId === otherId) await leaveUntold(tx, id);
  }
  await dropUntold(tx, userId, otherId);
  const ended = await tx.db
    .deleteFrom("connections")
    .where("userId", "in", pair)
    .where("otherId", "in", pair)
    .returning(["userId", "otherId"])
    .execute();
  for (const side of ended) await rememberTie(tx, side.userId, side.otherId);
  // Someone who is blocked keeps their own answer, as they do when the other declines or hides.
  await closeIntroductions(tx, pair, ended.length > 0 ? pair : [userId]);
  await closeConversation(tx, userId, otherId);
  // Hiding and pausing send no event, so one that changed nothing in their inbox would name a block.
  const inboxChanged = ended.length > 0 || requests.some(({ toId }) => toId === otherId);
  announce(tx, pair, inboxChanged ? pair : [userId]);
}

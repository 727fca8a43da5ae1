import { ApiError } from "@orbit/contract/errors";
import { seeWithin } from "#features/orbit/see";
import { flag } from "#platform/database/flag";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import { standingOf } from "./standing.ts";
import { sever } from "./ties.ts";

/** Stores one side's choice of chat-only. The other side gets no event. */
export async function storeQuiet(
  tx: Tx,
  userId: string,
  otherId: string,
  quiet: boolean,
): Promise<void> {
  const connections = tx.db.updateTable("connections");
  await connections
    .set({ quiet: flag(quiet) })
    .where("userId", "=", userId)
    .where("otherId", "=", otherId)
    .execute();
  await connections
    .set({ otherQuiet: flag(quiet) })
    .where("userId", "=", otherId)
    .where("otherId", "=", userId)
    .execute();
  tx.graphChanged(userId, otherId);
  tx.publish(tiesChanged, userId, null);
}

export async function setQuiet(
  tx: Tx,
  userId: string,
  otherId: string,
  quiet: boolean,
): Promise<void> {
  if ((await seeWithin(tx, userId, otherId))?.kind !== "connected") throw new ApiError("notFound");
  await storeQuiet(tx, userId, otherId, quiet);
}

/** With no connection it does nothing, so neither a repeat nor a guess learns anything. */
export async function disconnect(tx: Tx, userId: string, otherId: string): Promise<void> {
  const { state } = await standingOf(tx.db, userId, otherId, tx.now);
  if (state === "connected") await sever(tx, userId, otherId);
}

import type { Context } from "#platform/context";
import { everyRow, newestFirst } from "#platform/database/paging";
import { oneOf } from "#platform/database/sql";
import { tiesChanged } from "#platform/events/kinds";
import type { ExportedRecords } from "#platform/feature";

const CHUNK = 40;

/** Removes a chunk, and says whether there was any. Conversations stay, for the other side to read. */
async function eraseSomeConnections({ db, write }: Context, userId: string): Promise<boolean> {
  const rows = await db
    .selectFrom("connections")
    .select("otherId")
    .where("userId", "=", userId)
    .limit(CHUNK)
    .execute();
  const otherIds = rows.map((row) => row.otherId);
  await write([userId, ...otherIds], async (tx) => {
    const connections = tx.db.deleteFrom("connections");
    await connections
      .where("userId", "=", userId)
      .where(oneOf(db, "otherId", otherIds))
      .execute();
    await connections
      .where("otherId", "=", userId)
      .where(oneOf(db, "userId", otherIds))
      .execute();
    tx.graphChanged(userId, ...otherIds);
    for (const otherId of otherIds) tx.publish(tiesChanged, otherId, null);
  });
  return rows.length === CHUNK;
}

async function eraseSomeRequests(
  { db, write }: Context,
  userId: string,
  [ownSide, otherSide]: ["fromId", "toId"] | ["toId", "fromId"],
): Promise<boolean> {
  const rows = await db
    .selectFrom("requests")
    .select(["id", "state", "fromId", "toId"])
    .where(ownSide, "=", userId)
    .limit(CHUNK)
    .execute();
  const ids = rows.map((row) => row.id);
  await write([userId, ...rows.map((row) => row[otherSide])], async (tx) => {
    await tx.db
      .deleteFrom("requests")
      .where(oneOf(db, "id", ids))
      .execute();
    for (const row of rows)
      if (row.state === "pending") tx.publish(tiesChanged, row[otherSide], null);
  });
  return rows.length === CHUNK;
}

export async function eraseConnections(context: Context, userId: string): Promise<void> {
  while (await eraseSomeRequests(context, userId, ["fromId", "toId"]));
  while (await eraseSomeRequests(context, userId, ["toId", "fromId"]));
  while (await eraseSomeConnections(context, userId));
}

/** Only the member's own words and choices: the fate of a request could give away a block. */
export function exportConnections({ db }: Context, userId: string): ExportedRecords {
  const connected = db
    .selectFrom("connections")
    .innerJoin("users", "users.id", "otherId")
    .innerJoin("profiles", "profiles.userId", "otherId")
    .select(["otherId as personId", "firstName", "quiet", "connections.createdAt"])
    .where("connections.userId", "=", userId)
    .where("users.status", "=", "active");
  const sent = db
    .selectFrom("requests")
    .select(["toId as personId", "toName as firstName", "note", "createdAt"])
    .where("fromId", "=", userId);
  const answered = db
    .selectFrom("requests")
    .select(["fromId as personId", "note", "state", "createdAt", "respondedAt"])
    .where("toId", "=", userId)
    .where("state", "in", ["accepted", "declined"]);
  return {
    connections: everyRow((page) =>
      newestFirst(connected, ["connections.createdAt", "otherId"], page),
    ),
    "requests-sent": everyRow((page) => newestFirst(sent, ["createdAt", "id"], page)),
    "requests-answered": everyRow((page) => newestFirst(answered, ["createdAt", "id"], page)),
  };
}

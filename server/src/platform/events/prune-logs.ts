import { realtimeLimits } from "@orbit/contract/events";
import { DAY, HOUR } from "@orbit/contract/time";
import { sql } from "kysely";
import type { Tx } from "../database/transaction.ts";
import type { Job } from "../feature.ts";

const CHUNK = 1000;

/** Drops a chunk from the start of a log, and says whether there was any to drop. */
async function pruneChunk(
  { db, now }: Tx,
  log: "events" | "graphChanges",
  keptMs: number,
): Promise<boolean> {
  const oldest = await db
    .selectFrom(log)
    .select(["seq", "createdAt"])
    .orderBy("seq")
    .limit(CHUNK)
    .execute();
  const upTo = oldest.findLast((row) => row.createdAt < now - keptMs)?.seq;
  if (upTo === undefined) return false;
  if (log === "graphChanges") {
    // One row stays, so that a process which fell behind meets the gap.
    const dropped = await db.deleteFrom(log).where("seq", "<", upTo).executeTakeFirst();
    return dropped.numDeletedRows > 0;
  }
  await sql`delete from "memberEvents" where ("userId", seq) in (select "userId", seq from events where seq <= ${upTo})`.execute(
    db,
  );
  await db.deleteFrom(log).where("seq", "<=", upTo).execute();
  await db
    .updateTable("counters")
    .set({ value: upTo })
    .where("name", "=", "eventFloor")
    .where("value", "<", upTo)
    .execute();
  return true;
}

export const pruneLogs: Job = {
  name: "pruneLogs",
  everyMs: HOUR,
  async run({ write }): Promise<void> {
    while (await write(["logs"], (tx) => pruneChunk(tx, "events", realtimeLimits.eventsKeptMs)));
    while (await write(["logs"], (tx) => pruneChunk(tx, "graphChanges", DAY)));
  },
};

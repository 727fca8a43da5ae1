import { readCounter } from "./counters.ts";
import type { Db } from "./database.ts";

/** At most this many events are not yet filed, and catching up reads through those one by one. */
export const EVENTS_PER_FILING = 2048;

/**
 * Indexes the latest events by member, once enough have gathered. An ordinary index would rewrite a
 * page for every event, which was a third of the cost of a message.
 */
export async function fileEventsIfDue(
  db: Db,
  firstAdded: number,
  lastAdded: number,
): Promise<void> {
  if (
    Math.floor((firstAdded - 1) / EVENTS_PER_FILING) === Math.floor(lastAdded / EVENTS_PER_FILING)
  )
    return;
  const unfiled = db
    .selectFrom("events")
    .select(["userId", "seq"])
    .where("seq", ">", await readCounter(db, "eventsFiled"))
    .orderBy("userId")
    .orderBy("seq");
  await db.insertInto("memberEvents").columns(["userId", "seq"]).expression(unfiled).execute();
  await db
    .updateTable("counters")
    .set({ value: lastAdded })
    .where("name", "=", "eventsFiled")
    .execute();
}

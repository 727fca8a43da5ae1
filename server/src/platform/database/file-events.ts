import { readCounter } from "./counters.ts";
import type { Db } from "./database.ts";

/** At most this many events are not yet filed, and catching up reads through those one by one. */
export const EVENTS_PER_FILING = 2048;
/** Filing rewrites a page for each member, while every other write waits. */
export const MEMBERS_PER_FILING = 256;

/**
 * Indexes the latest events by member, once enough have gathered. An ordinary index would rewrite a
 * page for every event, which was a third of the cost of a message.
 */
export async function fileEventsIfDue(
  db: Db,
  firstAdded: number,
  lastAdded: number,
): Promise<void> {
  const passed = (step: number): boolean =>
    Math.floor((firstAdded - 1) / step) < Math.floor(lastAdded / step);
  if (!passed(MEMBERS_PER_FILING)) return;
  const unfiled = db.selectFrom("events").where("seq", ">", await readCounter(db, "eventsFiled"));
  if (!passed(EVENTS_PER_FILING)) {
    const { members } = await unfiled
      .select(({ fn }) => fn.count<number>("userId").distinct().as("members"))
      .executeTakeFirstOrThrow();
    if (members < MEMBERS_PER_FILING) return;
  }
  await db
    .insertInto("memberEvents")
    .columns(["userId", "seq"])
    .expression(unfiled.select(["userId", "seq"]).orderBy("userId").orderBy("seq"))
    .execute();
  await db
    .updateTable("counters")
    .set({ value: lastAdded })
    .where("name", "=", "eventsFiled")
    .execute();
}

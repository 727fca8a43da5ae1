import { readCounter } from "./counters.ts";
import type { Db } from "./database.ts";
import type { StoredEvent } from "./transaction.ts";

/** At most this many events are not yet filed, and catching up reads through those one by one. */
export const EVENTS_PER_FILING = 2048;
/** Filing rewrites a page for each member, while every other write waits. */
export const MEMBERS_PER_FILING = 256;

/**
 * Indexes the latest events by member, once enough have gathered. An ordinary index would rewrite a
 * page for every event, which is a third of the cost of a message.
 */
export class EventFiler {
  /** Whom this process has given events since it last filed. It decides only when, never what. */
  readonly #members = new Set<string>();

  async fileIfDue(db: Db, added: readonly StoredEvent[]): Promise<void> {
    for (const { userId } of added) this.#members.add(userId);
    const isDue =
      this.#members.size >= MEMBERS_PER_FILING ||
      added.some(({ seq }) => seq % EVENTS_PER_FILING === 0);
    if (!isDue) return;

    this.#members.clear();
    const unfiled = db.selectFrom("events").where("seq", ">", await readCounter(db, "eventsFiled"));
    await db
      .insertInto("memberEvents")
      .columns(["userId", "seq"])
      .expression(unfiled.select(["userId", "seq"]).orderBy("userId").orderBy("seq"))
      .execute();
    await db
      .updateTable("counters")
      .set({ value: added.at(-1)?.seq })
      .where("name", "=", "eventsFiled")
      .execute();
  }
}

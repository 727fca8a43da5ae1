import type { MemberEvent } from "@orbit/contract/events";
import { sql } from "kysely";
import type { Context } from "../context.ts";
import { type Argument, prepared } from "../database/sql.ts";
import type { StoredEvent } from "../database/transaction.ts";
import { commonEvents } from "./kinds.ts";

export const EVENTS_PER_READ = 500;
/** Few enough that even the longest messages stay within one socket's backlog. */
export const EVENTS_PER_CATCH_UP = 32;

const columns = ["seq", "userId", "name", "payload"] as const;

export const eventsAfter = prepared((db, argument: Argument<{ after: number }>) =>
  db
    .selectFrom("events")
    .select(columns)
    .where("seq", ">", argument("after"))
    .orderBy("seq")
    .limit(EVENTS_PER_READ),
);

export const memberEventsBetween = prepared(
  (db, argument: Argument<{ userId: string; after: number; upTo: number }>) => {
    const filedUpTo = db.selectFrom("counters").select("value").where("name", "=", "eventsFiled");
    const filed = db
      .selectFrom("memberEvents")
      .select("seq")
      .where("userId", "=", argument("userId"))
      .where("seq", ">", argument("after"))
      .where("seq", "<=", argument("upTo"))
      .orderBy("seq")
      .limit(EVENTS_PER_CATCH_UP);
    const events = db.selectFrom("events").select(columns);
    const unfiled = events
      .where("seq", ">", filedUpTo)
      .where("userId", "=", argument("userId"))
      // As a sum, so that the scan starts at the filed events' end and not at an old cursor.
      .where(sql<boolean>`seq + 0 > ${argument("after")}`)
      .where("seq", "<=", argument("upTo"));
    return events
      .where("seq", "in", filed)
      .unionAll(unfiled)
      .orderBy("seq")
      .limit(EVENTS_PER_CATCH_UP);
  },
);

/** What each event's member may see of it now, by `seq`. */
export async function renderEvents(
  context: Context,
  stored: StoredEvent[],
): Promise<Map<number, MemberEvent>> {
  const kinds = [...commonEvents, ...context.features.flatMap((feature) => feature.events ?? [])];
  const rendered = new Map<number, MemberEvent>();
  for (const [name, group] of Map.groupBy(stored, (event) => event.name)) {
    const parsed = group.map(({ userId, payload }) => ({ userId, payload: JSON.parse(payload) }));
    const events = await kinds.find((kind) => kind.name === name)?.render(context, parsed);
    for (const [index, { seq }] of group.entries()) {
      const event = events?.[index];
      if (event) rendered.set(seq, event);
    }
  }
  return rendered;
}

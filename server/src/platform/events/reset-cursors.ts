import { readCounter } from "../database/counters.ts";
import type { Db } from "../database/database.ts";

/**
 * Makes every cursor that an app holds too old, so that it reloads. Apps may have seen events that
 * the restored log never had, so the numbers jump to the time in microseconds: no earlier history,
 * even of an earlier restore, can have counted that far.
 */
export async function resetCursors(db: Db, now: number): Promise<void> {
  const value = Math.max(now * 1000, (await readCounter(db, "events")) + 1);
  await db
    .updateTable("counters")
    .set({ value })
    .where("name", "in", ["events", "eventFloor"])
    .execute();
}

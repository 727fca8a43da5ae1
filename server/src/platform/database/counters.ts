import type { Db } from "./database.ts";
import { type Argument, prepared } from "./sql.ts";
import type { CounterName } from "./tables/platform.ts";

const add = prepared((db, argument: Argument<{ name: CounterName; count: number }>) =>
  db
    .updateTable("counters")
    .set((row) => ({ value: row("value", "+", argument("count")) }))
    .where("name", "=", argument("name"))
    .returning("value"),
);

/**
 * Takes the next `count` numbers and returns the first. The row stays locked until the commit, so
 * numbers are in commit order and a reader that follows them misses none, as it would with a sequence.
 */
export async function reserveNumbers(db: Db, name: CounterName, count: number): Promise<number> {
  const [counter] = await add(db, { name, count });
  if (!counter) throw new Error(`The counter ${name} is missing`);
  return counter.value - count + 1;
}

export async function readCounter(db: Db, name: CounterName): Promise<number> {
  const counter = await db
    .selectFrom("counters")
    .select("value")
    .where("name", "=", name)
    .executeTakeFirstOrThrow();
  return counter.value;
}

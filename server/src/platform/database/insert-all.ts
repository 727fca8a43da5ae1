import type { CompiledQuery, Insertable } from "kysely";
import { LRUCache } from "lru-cache";
import { type Db, isPostgres } from "./database.ts";
import { chunksOf } from "./sql.ts";
import type { Tables } from "./tables/all.ts";

const ROWS_PER_STATEMENT = 200;

const statements = new LRUCache<string, CompiledQuery>({ max: 1000 });

/** Inserts any number of rows that have the same columns. Each shape of statement is built once, which is most of its cost. */
export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
    const columns = Object.keys(chunk[0] as object) as (keyof Insertable<Tables[Table]>)[];
    const shape = `${isPostgres(db)} ${table} ${chunk.length} ${columns.join()}`;
    let statement = statements.get(shape);
    if (!statement) {
      const placeholders = Object.fromEntries(columns.map((column) => [column, ""])) as Insertable<
        Tables[Table]
      >;
      statement = db
        .insertInto(table)
        .values(chunk.map(() => placeholders))
        .compile();
      statements.set(shape, statement);
    }
    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column]);
    await db.executeQuery({ ...statement, parameters });
  }
}

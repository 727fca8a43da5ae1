import { type Expression, sql } from "kysely";
import type { Context } from "../context.ts";
import type { Tables } from "./tables/all.ts";

const CHUNK = 500;

/** Deletes the matching rows of a table, one bounded write at a time. */
export async function sweep<Table extends keyof Tables>(
  { write }: Context,
  table: Table,
  key: readonly (keyof Tables[Table] & string)[],
  matching: Expression<unknown>,
): Promise<void> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const deleteChunk = sql`delete from ${sql.table(table)} where (${columns}) in (
    select ${columns} from ${sql.table(table)} where ${matching} limit ${sql.lit(CHUNK)}
  )`;
  while ((await write([table], ({ db }) => deleteChunk.execute(db))).numAffectedRows);
}

import { type Expression, type RawBuilder, sql } from "kysely";
import { type Db, isPostgres } from "./database.ts";

type Columns = Record<string, "text" | "bigint">;

type RowOf<Shape extends Columns> = {
  [Name in keyof Shape]: Shape[Name] extends "text" ? string : number;
};

/**
 * A table of the objects in one JSON parameter, so that a batch of any size shares one `prepared`
 * statement. Put it first and use left joins: SQLite then looks each row up by its key.
 */
export function jsonRows<const Shape extends Columns>(
  db: Db,
  json: Expression<string>,
  shape: Shape,
): RawBuilder<RowOf<Shape>> {
  const columns = Object.entries(shape);
  if (isPostgres(db)) {
    const typed = columns.map(([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`);
    return sql`(select * from json_to_recordset(${json}::json) as r(${sql.join(typed)}))`;
  }
  const read = columns.map(([name]) => sql`value ->> ${sql.lit(name)} as ${sql.id(name)}`);
  return sql`(select ${sql.join(read)} from jsonb_each(${json}))`;
}

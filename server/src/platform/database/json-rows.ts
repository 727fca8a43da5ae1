import { type Expression, type RawBuilder, sql } from "kysely";
import { type Db, isPostgres } from "./database.ts";

type Columns = Record<string, "text" | "bigint">;

type RowOf<Shape extends Columns> = {
  [Name in keyof Shape]: Shape[Name] extends "text" ? string : number;
};

/** A column that is left out reads as null. */
type InputOf<Shape extends Columns> = { [Name in keyof Shape]?: RowOf<Shape>[Name] | null };

/** Rows passed as one JSON parameter, so that a batch of any size shares one `prepared` statement. */
export interface JsonRows<Shape extends Columns> {
  readonly columns: (keyof Shape & string)[];
  encode(rows: readonly InputOf<Shape>[]): string;
  /** `at` is a row's index. Put this table first and use cross joins: SQLite then looks each row up by its key. */
  table(db: Db, json: Expression<string>): RawBuilder<RowOf<Shape> & { at: number }>;
}

export function jsonRows<const Shape extends Columns>(shape: Shape): JsonRows<Shape> {
  const columns: (keyof Shape & string)[] = Object.keys(shape);
  return {
    columns,
    encode: (rows) => JSON.stringify(rows.map((row) => columns.map((name) => row[name]))),
    table(db, json): RawBuilder<RowOf<Shape> & { at: number }> {
      const read = Object.entries(shape).map(([name, type], index) => {
        const cast = sql.raw(isPostgres(db) ? `::${type}` : "");
        return sql`(value ->> ${sql.lit(index)})${cast} as ${sql.id(name)}`;
      });
      return isPostgres(db)
        ? sql`(select ordinality - 1 as at, ${sql.join(read)} from jsonb_array_elements(${json}::jsonb) with ordinality)`
        : sql`(select key as at, ${sql.join(read)} from jsonb_each(${json}))`;
    },
  };
}

import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  type RawBuilder,
  type SqlBool,
  sql,
} from "kysely";
import { type Db, isPostgres } from "./database.ts";

/**
 * `column in (…)` for text, with the list as one JSON parameter: every length shares one cached
 * statement, and an empty list is allowed.
 */
export function oneOf(
  db: Db,
  column: string,
  values: readonly string[] | Expression<string>,
): RawBuilder<SqlBool> {
  const list = Array.isArray(values) ? JSON.stringify(values) : values;
  return isPostgres(db)
    ? sql`${sql.ref(column)} = any(array(select json_array_elements_text(${list}::json)))`
    : sql`${sql.ref(column)} in (select value from json_each(${list}))`;
}

class Placeholder {
  readonly name: string;
  constructor(name: string) {
    this.name = name;
  }
}

export type Argument<Args> = <Name extends keyof Args & string>(
  name: Name,
) => RawBuilder<Args[Name]>;

/** A query for a hot path. It is built once, since building costs more than SQLite takes to run it. */
export function prepared<Args extends Record<string, string | number | null>, Row>(
  build: (db: Db, argument: Argument<Args>) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const byDialect = new Map<boolean, CompiledQuery<Row>>();
  return async (db, args) => {
    let query = byDialect.get(isPostgres(db));
    if (!query) {
      query = build(db, (name) => sql`${sql.val(new Placeholder(name))}`).compile();
      byDialect.set(isPostgres(db), query);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** Slices small enough for one statement's parameters, and for one turn of the writer. */
export function* chunksOf<Item>(items: readonly Item[], size = 500): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  type KyselyPlugin,
  OperationNodeTransformer,
  type PrimitiveValueListNode,
  type RawBuilder,
  type SqlBool,
  sql,
  ValueListNode,
  ValueNode,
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

/** Writes every value but the placeholders into the SQL. They are constants of the code, never input. */
class InlineConstants extends OperationNodeTransformer {
  protected override transformValue(node: ValueNode): ValueNode {
    return node.value instanceof Placeholder ? node : ValueNode.createImmediate(node.value);
  }

  protected override transformPrimitiveValueList(
    node: PrimitiveValueListNode,
  ): PrimitiveValueListNode {
    return ValueListNode.create(node.values.map(ValueNode.createImmediate)) as never;
  }
}

const inlineConstants: KyselyPlugin = {
  transformQuery: ({ node }) => new InlineConstants().transformNode(node),
  transformResult: async ({ result }) => result,
};

/**
 * A query for a hot path: built once and planned once, either of which costs more than running it.
 * SQLite plans again whenever a bare parameter changes, so it gets constants as text and `+?` for the rest.
 */
export function prepared<Args extends Record<string, string | number | null>, Row>(
  build: (db: Db, argument: Argument<Args>) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const byDialect = new Map<boolean, CompiledQuery<Row>>();
  return async (db, args) => {
    let query = byDialect.get(isPostgres(db));
    if (!query) {
      const plus = sql.raw(isPostgres(db) ? "" : "+");
      query = build(
        db.withPlugin(inlineConstants),
        (name) => sql`${plus}${sql.val(new Placeholder(name))}`,
      ).compile();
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

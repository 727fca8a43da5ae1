import { type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely, sql } from "kysely";
import { isPostgres } from "../database.ts";

/** A migration sees no table types, since those describe only the latest schema. */
export type AnyDb = Kysely<unknown>;

/** A column's type. With `?` it may be null. */
type ColumnType = `${"text" | "bigint" | "integer"}${"" | "?"}`;

export interface TableDefinition<Column extends string> {
  columns: Record<Column, ColumnType>;
  key: NoInfer<Column>[];
  /** SQLite keeps the rows in the order that they arrive, so that adding one rewrites fewer pages. */
  appended?: true;
  indexes?: { on: NoInfer<Column>[]; unique?: true; where?: string }[];
}

export async function createTable<Column extends string>(
  db: AnyDb,
  name: string,
  { columns, key, appended, indexes = [] }: TableDefinition<Column>,
): Promise<void> {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, type] of Object.entries<ColumnType>(columns)) {
    const constrain = (built: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
      type.endsWith("?") ? built : built.notNull();
    // SQLite's integers hold 64 bits, and only a key of that name serves as the row's own number.
    const stored = isPostgres(db) ? type : type.replace("bigint", "integer");
    table = table.addColumn(column, sql.raw(stored.replace("?", "")), constrain);
  }
  table = table.addPrimaryKeyConstraint(`${name}_key`, key);
  // Other rows lie in key order, which saves SQLite a second tree for each table.
  await (isPostgres(db) || appended ? table : table.modifyEnd(sql`without rowid`)).execute();

  for (const { on, unique, where } of indexes) {
    let index = db.schema
      .createIndex([name, ...on].join("_"))
      .on(name)
      .columns<string>(on);
    if (unique) index = index.unique();
    if (where) index = index.where(sql.raw<boolean>(where));
    await index.execute();
  }
}

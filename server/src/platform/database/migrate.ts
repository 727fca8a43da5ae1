import { type Migration, Migrator } from "kysely/migration";
import { OperatorError } from "../operator-error.ts";
import type { Db } from "./database.ts";
import { first } from "./migrations/first/all.ts";

/** Applied in the order of their names. A released one is never changed. */
const migrations: Record<string, Migration> = { "0001-first": first };

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (String(error).includes("previously executed migration")) {
    throw new OperatorError(
      "This database is from a newer release. Upgrade, or restore a backup.",
      { cause: error },
    );
  }
  if (error) throw error;
}

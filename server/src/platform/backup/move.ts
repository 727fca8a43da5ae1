import { join } from "node:path";
import { type Kysely, sql } from "kysely";
import { claimDataFolder, existingDatabaseIn, photosFolder } from "../data-folder.ts";
import { migrate } from "../database/migrate.ts";
import { openSqlite } from "../database/sqlite.ts";
import { createLog } from "../log.ts";
import { diskMediaStore } from "../media/disk-store.ts";
import { OperatorError } from "../operator-error.ts";
import type { Settings } from "../settings.ts";
import { keysFor, openStorage } from "../storage.ts";
import { copyMedia } from "./copy-media.ts";
import type { Progress } from "./progress.ts";

type Row = Record<string, unknown>;
/** The move asks the database which tables there are, so a new one cannot be left behind. */
type AnyTables = Kysely<Record<string, Row>>;

const ROWS_A_STATEMENT = 1000;

async function countRows(db: AnyTables, table: string): Promise<number> {
  const count = sql<number>`count(*)`.as("count");
  return (await db.selectFrom(table).select(count).executeTakeFirstOrThrow()).count;
}

async function* chunksFrom(db: AnyTables, table: string): AsyncGenerator<Row[]> {
  const rows: Row[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_A_STATEMENT) yield rows.splice(0);
  }
  if (rows.length > 0) yield rows;
}

/** All in one transaction, so that a move which fails can simply be run again. */
async function copyTables(from: AnyTables, to: AnyTables, progress: Progress): Promise<number> {
  const tables = (await from.introspection.getTables()).map((table) => table.name);
  let total = 0;
  for (const table of tables) total += await countRows(from, table);
  let done = 0;
  await to.transaction().execute(async (transaction) => {
    for (const table of tables) {
      await transaction.deleteFrom(table).execute();
      for await (const rows of chunksFrom(from, table)) {
        await transaction.insertInto(table).values(rows).execute();
        done += rows.length;
        progress("Copying the database", done, total);
      }
      await sql`analyze ${sql.table(table)}`.execute(transaction);
    }
  });
  return done;
}

/** Copies a SQLite installation whole. Tokens and event cursors stay valid, so no app notices. */
export async function moveToCluster(
  settings: Settings,
  progress: Progress,
): Promise<{ rows: number; files: number }> {
  if (!settings.DATABASE_URL || !settings.S3_BUCKET_URL) {
    throw new OperatorError("Set DATABASE_URL and the S3 settings to where it should move.");
  }
  const folder = settings.ORBIT_DATA;
  const file = existingDatabaseIn(folder);
  const log = createLog(settings.ORBIT_LOG_LEVEL);
  using _claim = claimDataFolder(folder);
  await using source = openSqlite(file, log);
  await migrate(source.db);
  await keysFor(source.db, settings, folder);

  await using target = await openStorage(settings, folder, log);
  const [from, to] = [
    source.db as unknown as AnyTables,
    target.database.db as unknown as AnyTables,
  ];
  if ((await countRows(to, "users")) > 0) {
    throw new OperatorError("The database at DATABASE_URL already has members. Give an empty one.");
  }
  const photos = diskMediaStore(join(folder, photosFolder));
  const keys = await Array.fromAsync(photos.keys());
  await copyMedia(photos, target.media, keys, progress);
  return { rows: await copyTables(from, to, progress), files: keys.length };
}

import { existsSync } from "node:fs";
import { join } from "node:path";
import { databaseFile, refuseUnfinishedRestore } from "./data-folder.ts";
import type { Database, Db } from "./database/database.ts";
import { migrate } from "./database/migrate.ts";
import { openPostgres } from "./database/postgres.ts";
import { requireSameContactKey } from "./database/same-key.ts";
import { openSqlite } from "./database/sqlite.ts";
import { type Keys, keyFiles, loadKeys } from "./keys.ts";
import type { Log } from "./log.ts";
import type { MediaStore } from "./media/media-store.ts";
import { openMedia } from "./media/open-media.ts";
import { OperatorError } from "./operator-error.ts";
import type { Settings } from "./settings.ts";

export interface Storage extends AsyncDisposable {
  readonly database: Database;
  readonly media: MediaStore;
  readonly keys: Keys;
}

/** The keys that a database was made with, or new ones for a new database. */
export async function keysFor(
  db: Db,
  settings: Settings,
  folder: string | undefined,
): Promise<Keys> {
  if (!folder) return loadKeys(settings, folder);
  const isAtHand = settings.ORBIT_CONTACT_KEY || existsSync(join(folder, keyFiles.contact));
  const fingerprint = db.selectFrom("counters").select("value").where("name", "=", "contactKey");
  // A new key file would pass for the real one, in this folder and in every backup of it.
  if (!isAtHand && (await fingerprint.executeTakeFirst())) {
    throw new OperatorError(
      "This database's contact key is missing. Put back its contact.key, or set ORBIT_CONTACT_KEY to it.",
    );
  }
  const keys = await loadKeys(settings, folder);
  await requireSameContactKey(db, keys);
  return keys;
}

/** Opens and migrates what the settings name. Without a folder, whatever else would be in it is in memory. */
export async function openStorage(
  settings: Settings,
  folder: string | undefined,
  log: Log,
  role: { isServer?: boolean } = {},
): Promise<Storage> {
  await using opened = new AsyncDisposableStack();
  if (folder) refuseUnfinishedRestore(folder);
  const database = opened.use(
    settings.DATABASE_URL
      ? await openPostgres(settings.DATABASE_URL, log)
      : openSqlite(folder && join(folder, databaseFile), log, role),
  );
  await migrate(database.db);
  const keys = await keysFor(database.db, settings, folder);
  const media = await openMedia(settings, folder);
  const kept = opened.move();
  return { database, media, keys, [Symbol.asyncDispose]: () => kept.disposeAsync() };
}

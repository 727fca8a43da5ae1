import { join } from "node:path";
import { databaseFile, refuseUnfinishedRestore } from "./data-folder.ts";
import type { Database } from "./database/database.ts";
import { migrate } from "./database/migrate.ts";
import { openPostgres } from "./database/postgres.ts";
import { requireSameContactKey } from "./database/same-key.ts";
import { openSqlite } from "./database/sqlite.ts";
import { type Keys, loadKeys } from "./keys.ts";
import type { Log } from "./log.ts";
import type { MediaStore } from "./media/media-store.ts";
import { openMedia } from "./media/open-media.ts";
import type { Settings } from "./settings.ts";

export interface Storage extends AsyncDisposable {
  readonly database: Database;
  readonly media: MediaStore;
  readonly keys: Keys;
}

/** Opens and migrates what the settings name. Without a folder, whatever else would be in it is in memory. */
export async function openStorage(
  settings: Settings,
  folder: string | undefined,
  log: Log,
): Promise<Storage> {
  await using opened = new AsyncDisposableStack();
  if (folder) refuseUnfinishedRestore(folder);
  const keys = await loadKeys(settings, folder);
  const database = opened.use(
    settings.DATABASE_URL
      ? await openPostgres(settings.DATABASE_URL, log)
      : openSqlite(folder && join(folder, databaseFile), log),
  );
  await migrate(database.db);
  if (folder) await requireSameContactKey(database.db, keys);
  const media = await openMedia(settings, folder);
  const kept = opened.move();
  return { database, media, keys, [Symbol.asyncDispose]: () => kept.disposeAsync() };
}

import { createReadStream, createWriteStream } from "node:fs";
import { rename } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import Sqlite from "better-sqlite3";
import { claimDataFolder, databaseFile, photosFolder, restoringFile } from "../data-folder.ts";
import { migrate } from "../database/migrate.ts";
import { openSqlite } from "../database/sqlite.ts";
import { resetCursors } from "../events/reset-cursors.ts";
import { createLog } from "../log.ts";
import { diskMediaStore } from "../media/disk-store.ts";
import { openMedia } from "../media/open-media.ts";
import { OperatorError } from "../operator-error.ts";
import type { Settings } from "../settings.ts";
import { keysFor } from "../storage.ts";
import { copyMedia } from "./copy-media.ts";
import { copyKeyFiles, fillEmptyFolder, readManifest } from "./folder.ts";
import type { Progress } from "./progress.ts";

/** An empty file is a sound database too, so it must also have a table that every release has. */
function isSound(file: string): boolean {
  const db = new Sqlite(file);
  try {
    db.prepare("select 1 from counters");
    return db.pragma("quick_check(1)", { simple: true }) === "ok";
  } catch {
    return false;
  } finally {
    db.close();
  }
}

async function makeReady(file: string, settings: Settings): Promise<void> {
  if (!isSound(file)) throw new OperatorError("The backup's database is damaged.");
  await using database = openSqlite(file, createLog("silent"));
  await migrate(database.db);
  await keysFor(database.db, settings, settings.ORBIT_DATA);
  await resetCursors(database.db, Date.now());
}

export async function restore(settings: Settings, from: string, progress: Progress): Promise<void> {
  if (settings.DATABASE_URL) {
    throw new OperatorError("This restores to SQLite. Unset DATABASE_URL, then use `orbit move`.");
  }
  const { files } = await readManifest(from);
  const photos = diskMediaStore(join(from, photosFolder));
  const keys = await Array.fromAsync(photos.keys());
  if (keys.length < files) {
    throw new OperatorError(
      `The backup has lost ${files - keys.length} of its ${files} photo files.`,
    );
  }

  const folder = settings.ORBIT_DATA;
  await fillEmptyFolder(folder, async () => {
    using _claim = claimDataFolder(folder);
    // It gets its real name last, so no server starts on half a restore.
    const unfinished = join(folder, restoringFile);
    progress("Restoring the database", 0, 1);
    // Flushed as it goes, so that it holds up nothing else on this disk.
    await pipeline(
      createReadStream(join(from, databaseFile), { highWaterMark: 2 ** 21 }),
      createWriteStream(unfinished, { flags: "as", mode: 0o600 }),
    );
    await copyKeyFiles(from, folder);
    await makeReady(unfinished, settings);
    progress("Restoring the database", 1, 1);
    await copyMedia(photos, await openMedia(settings, folder), keys, progress);
    await rename(unfinished, join(folder, databaseFile));
  });
}

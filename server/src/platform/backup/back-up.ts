import { fdatasyncSync } from "node:fs";
import { open, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { backup, DatabaseSync } from "node:sqlite";
import { databaseFile, existingDatabaseIn, manifestFile, photosFolder } from "../data-folder.ts";
import { diskMediaStore } from "../media/disk-store.ts";
import type { MediaStore } from "../media/media-store.ts";
import { openMedia } from "../media/open-media.ts";
import { OperatorError } from "../operator-error.ts";
import type { Settings } from "../settings.ts";
import { copyMedia } from "./copy-media.ts";
import { copyKeyFiles, fillEmptyFolder, type Manifest } from "./folder.ts";
import type { Progress } from "./progress.ts";

const PAGES_A_STEP = 500;
const MAX_SNAPSHOTS = 20;
/** A server that is starting or stopping locks the file for a moment. */
const BUSY_MS = 5000;

/** The media keys that a database names, and those of them that are sure to have been stored. */
export type NamedFiles = (source: DatabaseSync) => { all: string[]; stored: string[] };

/**
 * Leaves `source` in a read transaction whose photos are all in `to`. The server goes on writing, and
 * may remove a file that the snapshot still shows before it is copied: then a newer snapshot is taken.
 * A file that two snapshots in a row miss was already lost.
 */
async function snapshotWithPhotos(
  source: DatabaseSync,
  from: MediaStore,
  to: MediaStore,
  namedFiles: NamedFiles,
  progress: Progress,
): Promise<{ files: number; lost: number }> {
  const copied = new Set<string>();
  let missing = new Set<string>();
  async function copyNew(keys: string[], report?: Progress): Promise<void> {
    const wanted = keys.filter((key) => !copied.has(key));
    missing = new Set(await copyMedia(from, to, wanted, report));
    for (const key of wanted) if (!missing.has(key)) copied.add(key);
  }
  // The bulk goes first, so that no snapshot is held for long.
  await copyNew(namedFiles(source).all, progress);

  let missedBefore = new Set<string>();
  for (let tries = 0; tries < MAX_SNAPSHOTS; tries++) {
    source.exec("begin");
    const { all, stored } = namedFiles(source);
    await copyNew(all);
    const lost = stored.filter((key) => missing.has(key));
    if (lost.every((key) => missedBefore.has(key))) {
      const keys = new Set(all);
      for (const key of copied.difference(keys)) await to.remove(key);
      return { files: copied.intersection(keys).size, lost: lost.length };
    }
    missedBefore = new Set(lost);
    source.exec("rollback");
  }
  throw new OperatorError("Photos changed faster than they could be copied. Try again.");
}

/**
 * Flushes each step, since the server's commits wait behind a large flush. This is Node's SQLite
 * because better-sqlite3 keeps the copy's last 16 MB in a cache that cannot be set, and flushes it whole.
 */
async function copyDatabase(source: DatabaseSync, file: string, progress: Progress): Promise<void> {
  await using copy = await open(file, "w", 0o600);
  await backup(source, file, {
    rate: PAGES_A_STEP,
    progress({ totalPages, remainingPages }): void {
      fdatasyncSync(copy.fd);
      progress("Copying the database", totalPages - remainingPages, totalPages);
    },
  });
  progress("Copying the database", 1, 1);
}

/** Copies an installation as it was at one moment. It takes no lock that the server waits for. */
export async function backUp(
  settings: Settings,
  to: string,
  namedFiles: NamedFiles,
  progress: Progress,
): Promise<{ warnings: string[] }> {
  if (settings.DATABASE_URL) {
    throw new OperatorError("This backs up SQLite. Back up PostgreSQL with pg_dump instead.");
  }
  const folder = settings.ORBIT_DATA;
  using source = new DatabaseSync(existingDatabaseIn(folder), { readOnly: true, timeout: BUSY_MS });
  const media = await openMedia(settings, folder);

  const warnings: string[] = [];
  await fillEmptyFolder(to, async () => {
    const photos = diskMediaStore(join(to, photosFolder));
    const { files, lost } = await snapshotWithPhotos(source, media, photos, namedFiles, progress);
    if (lost > 0)
      warnings.push(`${lost} photo files that the database names were already missing.`);
    await copyDatabase(source, join(to, databaseFile), progress);
    for (const name of await copyKeyFiles(folder, to)) {
      warnings.push(`The data folder has no ${name}. Keep the key from your settings safe too.`);
    }
    const manifest: Manifest = { madeAt: new Date().toISOString(), files };
    await writeFile(join(to, manifestFile), JSON.stringify(manifest), { flush: true });
  });
  return { warnings };
}

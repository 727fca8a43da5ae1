import { accessSync, constants, existsSync, mkdirSync, statSync } from "node:fs";
import { join, resolve } from "node:path";
import Sqlite from "better-sqlite3";
import { OperatorError } from "./operator-error.ts";

export const databaseFile = "orbit.db";
export const photosFolder = "photos";
export const restoringFile = "restoring.db";
/** Only a backup has one. It is written last, so a backup that was cut short has none. */
export const manifestFile = "backup.json";
const lockFile = "server.lock";

/** For commands, which must not start a new installation because of a mistyped folder. */
export function existingDatabaseIn(folder: string): string {
  const file = join(folder, databaseFile);
  if (statSync(file, { throwIfNoEntry: false })) return file;
  throw new OperatorError(
    `${resolve(folder)} holds no database. Name the data folder with --data.`,
  );
}

export function refuseUnfinishedRestore(folder: string): void {
  if (!existsSync(join(folder, restoringFile))) return;
  throw new OperatorError(`A restore into ${folder} did not finish. Empty it and restore again.`);
}

/** Runs before SQLite, whose refusal names no file and leaves read-only files of its own behind. */
export function requireWritable(folder: string): void {
  // Without a restore, apps would keep cursors from a history that the backup never had.
  if (existsSync(join(folder, manifestFile))) {
    throw new OperatorError(`${folder} is a backup. Bring it back with \`orbit restore\`.`);
  }
  const paths = [".", lockFile, databaseFile].map((name) => resolve(folder, name));
  for (const path of paths.filter(existsSync)) {
    try {
      accessSync(path, constants.W_OK);
    } catch (cause) {
      throw new OperatorError(`This user may not write to ${path}.`, { cause });
    }
  }
}

/**
 * Creates the folder and claims it for this process. SQLite's file lock ends with its process,
 * so a crash leaves no stale claim.
 */
export function claimDataFolder(folder: string): Disposable {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  requireWritable(folder);
  const lock = new Sqlite(join(folder, lockFile), { timeout: 0 });
  try {
    lock.exec("begin exclusive");
  } catch (cause) {
    lock.close();
    if ((cause as NodeJS.ErrnoException).code !== "SQLITE_BUSY") throw cause;
    throw new OperatorError(`Another server is already using ${folder}.`, { cause });
  }
  return { [Symbol.dispose]: () => lock.close() };
}

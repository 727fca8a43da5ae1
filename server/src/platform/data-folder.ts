import { existsSync, mkdirSync, statSync } from "node:fs";
import { join, resolve } from "node:path";
import Sqlite from "better-sqlite3";
import { OperatorError } from "./operator-error.ts";

export const databaseFile = "orbit.db";
export const photosFolder = "photos";
export const restoringFile = "restoring.db";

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

/**
 * Creates the folder and claims it for this process. SQLite's file lock ends with its process,
 * so a crash leaves no stale claim.
 */
export function claimDataFolder(folder: string): Disposable {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(folder, "server.lock"), { timeout: 0 });
  try {
    lock.exec("begin exclusive");
  } catch (cause) {
    lock.close();
    if ((cause as NodeJS.ErrnoException).code !== "SQLITE_BUSY") throw cause;
    throw new OperatorError(`Another server is already using ${folder}.`, { cause });
  }
  return { [Symbol.dispose]: () => lock.close() };
}

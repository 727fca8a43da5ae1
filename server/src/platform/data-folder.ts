import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { OperatorError } from "./operator-error.ts";

export const databaseFile = "orbit.db";
export const photosFolder = "photos";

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
    throw new OperatorError(`Another server is already using ${folder}.`, { cause });
  }
  return { [Symbol.dispose]: () => lock.close() };
}

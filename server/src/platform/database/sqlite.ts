import { realpathSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { Kysely } from "kysely";
import type { Log } from "../log.ts";
import { startCheckpoints } from "./checkpoints.ts";
import type { Database } from "./database.ts";
import { type Flusher, startFlusher } from "./flusher.ts";
import { sqliteDialect } from "./sqlite-dialect.ts";

/**
 * Takes over the flush that FULL does after each commit, so that it does not stop this thread. Another
 * process can then read a commit before it is on disk, so a command beside the server must not do this.
 */
function takeOverFlushing(connection: Sqlite.Database): Flusher {
  // A new database gets its log at the first read.
  connection.pragma("schema_version");
  connection.pragma("synchronous = NORMAL");
  return startFlusher(`${realpathSync(connection.name)}-wal`);
}

/** Opens the file, or a database in memory when there is none. */
export function openSqlite(
  file: string | undefined,
  log: Log,
  { isServer }: { isServer?: boolean } = {},
): Database {
  const connection = new Sqlite(file ?? ":memory:");
  connection.pragma("journal_mode = WAL");
  connection.pragma("synchronous = FULL");
  connection.pragma("secure_delete = ON");
  // Pages are read where the system caches them. A large cache of SQLite's own is swept at every commit.
  connection.pragma("mmap_size = 2000000000");
  connection.pragma("cache_size = -8192");
  // A savepoint keeps a copy of each page that it changes, which would otherwise go to a file.
  connection.pragma("temp_store = MEMORY");
  // The worker keeps the log short; this bounds it at a gigabyte if the worker stops.
  connection.pragma("wal_autocheckpoint = 250000");
  // Growing the file costs a commit a second flush, and cutting it stalls one, so it is seldom cut.
  connection.pragma("journal_size_limit = 500000000");

  const flusher = file && isServer ? takeOverFlushing(connection) : undefined;
  const db: Database["db"] = new Kysely({ dialect: sqliteDialect(connection, flusher?.flush) });
  const stopCheckpoints = file ? startCheckpoints(file, db, log) : undefined;
  return {
    db,
    notifyOthers: () => {},
    onNotified: () => {},
    async [Symbol.asyncDispose](): Promise<void> {
      await using _flusher = flusher;
      using _file = await stopCheckpoints?.();
      await db.destroy();
    },
  };
}

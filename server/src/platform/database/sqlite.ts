import { realpathSync } from "node:fs";
import Sqlite from "better-sqlite3";
import { Kysely } from "kysely";
import type { Log } from "../log.ts";
import { startCheckpoints } from "./checkpoints.ts";
import type { Database } from "./database.ts";
import { startFlusher } from "./flusher.ts";
import { sqliteDialect } from "./sqlite-dialect.ts";

/** Opens the file, or a database in memory when there is none. */
export function openSqlite(file: string | undefined, log: Log): Database {
  const connection = new Sqlite(file ?? ":memory:");
  connection.pragma("journal_mode = WAL");
  // A new database gets its log at the first read.
  connection.pragma("schema_version");
  // All that FULL adds is a flush of the log after each commit. The flusher does that without stopping this thread.
  connection.pragma("synchronous = NORMAL");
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

  const flusher = file ? startFlusher(`${realpathSync(file)}-wal`) : undefined;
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

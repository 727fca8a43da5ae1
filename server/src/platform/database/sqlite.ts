import Sqlite from "better-sqlite3";
import { Kysely, type SqliteDatabase, SqliteDialect } from "kysely";
import { LRUCache } from "lru-cache";
import type { Log } from "../log.ts";
import { startCheckpoints } from "./checkpoints.ts";
import type { Database } from "./database.ts";

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 1000,
    // A deferred transaction would fail at its first write if a command had written meanwhile.
    memoMethod: (text) => connection.prepare(text === "begin" ? "begin immediate" : text),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    get inTransaction(): boolean {
      return connection.inTransaction;
    },
  };
}

/** Opens the file, or a database in memory when there is none. */
export function openSqlite(file: string | undefined, log: Log): Database {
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

  const db: Database["db"] = new Kysely({
    dialect: new SqliteDialect({ database: withStatementCache(connection) }),
  });
  const stopCheckpoints = file ? startCheckpoints(file, db, log) : undefined;
  return {
    db,
    notifyOthers: () => {},
    onNotified: () => {},
    async [Symbol.asyncDispose](): Promise<void> {
      using _file = await stopCheckpoints?.();
      await db.destroy();
    },
  };
}

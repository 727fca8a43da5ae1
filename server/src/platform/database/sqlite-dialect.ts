import type Sqlite from "better-sqlite3";
import {
  type DatabaseConnection,
  type Dialect,
  type DialectAdapter,
  type Driver,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
} from "kysely";
import { LRUCache } from "lru-cache";

/** Turns off Kysely's own lock, which wakes every waiting query at each release. */
class UnlockedAdapter extends SqliteAdapter {
  override get supportsMultipleConnections(): boolean {
    return true;
  }
}

/**
 * SQLite with cached statements. Whoever has written keeps the one connection until `flush` is done,
 * so nothing is answered or read before it is on disk.
 */
export function sqliteDialect(connection: Sqlite.Database, flush?: () => Promise<void>): Dialect {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 1000,
    // A deferred transaction would fail at its first write if a command had written meanwhile.
    memoMethod: (text) => connection.prepare(text === "begin" ? "begin immediate" : text),
  });
  let hasWritten = false;
  const database: SqliteDatabase = {
    prepare(text): Sqlite.Statement {
      const statement = statements.memo(text);
      hasWritten ||= !statement.readonly;
      return statement;
    },
    close: () => connection.close(),
    get inTransaction(): boolean {
      return connection.inTransaction;
    },
  };

  class FlushingDriver extends SqliteDriver {
    #lastInLine: Promise<void> | undefined;
    #endTurn: (() => void) | undefined;

    override async acquireConnection(): Promise<DatabaseConnection> {
      const ahead = this.#lastInLine;
      const turn = Promise.withResolvers<void>();
      this.#lastInLine = turn.promise;
      await ahead;
      this.#endTurn = turn.resolve;
      return super.acquireConnection();
    }

    override async releaseConnection(): Promise<void> {
      if (hasWritten) await flush?.();
      hasWritten = false;
      this.#endTurn?.();
    }
  }
  class FlushingDialect extends SqliteDialect {
    override createDriver(): Driver {
      return new FlushingDriver({ database });
    }

    override createAdapter(): DialectAdapter {
      return new UnlockedAdapter();
    }
  }
  return new FlushingDialect({ database });
}

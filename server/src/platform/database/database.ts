import { type Kysely, PostgresAdapter } from "kysely";
import type { Tables } from "./tables/all.ts";

export type Db = Kysely<Tables>;

export interface Database extends AsyncDisposable {
  readonly db: Db;
  /** Tells the other server processes, if there are any. It may be lost, so nothing depends on it. */
  notifyOthers(message: string): void;
  onNotified(listener: (message: string) => void): void;
}

export function isPostgres<T>(db: Kysely<T>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { newId } from "../ids.ts";
import type { Log } from "../log.ts";
import { OperatorError } from "../operator-error.ts";
import type { Database } from "./database.ts";

const CHANNEL = "orbit";
const RELISTEN_MS = 1000;

// Times and counters are 64-bit in the database, and all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const lost = (err: Error): void => log.warn({ err }, "lost a database connection");
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  pool.on("error", lost);
  // The query in flight reports this error; without a listener it would also end the process.
  pool.on("connect", (client) => client.on("error", () => {}));
  await pool.query("select").catch(async (cause: NodeJS.ErrnoException) => {
    await pool.end();
    throw new OperatorError(
      `Cannot use the database at DATABASE_URL: ${cause.message || cause.code}.`,
      { cause },
    );
  });

  const self = newId();
  const listeners: ((message: string) => void)[] = [];
  let listening: pg.Client | undefined;
  let relisten: NodeJS.Timeout | undefined;

  function listen(): void {
    const client = new pg.Client({ connectionString });
    listening = client;
    client.on("error", lost);
    client.on("notification", ({ payload = "" }) => {
      if (payload.startsWith(self)) return;
      for (const listener of listeners) listener(payload.slice(self.length));
    });
    client.once("end", () => {
      if (listening) relisten = setTimeout(listen, RELISTEN_MS);
    });
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(() => client.end());
  }

  const db: Database["db"] = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    notifyOthers: (message) =>
      void pool.query("select pg_notify($1, $2)", [CHANNEL, self + message]).catch(lost),
    onNotified(listener): void {
      if (listeners.push(listener) === 1) listen();
    },
    async [Symbol.asyncDispose](): Promise<void> {
      const client = listening;
      listening = undefined;
      clearTimeout(relisten);
      await Promise.all([client?.end(), db.destroy()]);
    },
  };
}

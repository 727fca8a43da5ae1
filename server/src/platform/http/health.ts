import { Hono } from "hono";
import type { Context } from "../context.ts";
import { readCounter } from "../database/counters.ts";

const fresh = { "cache-control": "no-store" };

/** `/healthz` says that the process is alive, and `/readyz` that it can also reach its database. */
export function createHealth({ db }: Context): Hono {
  return new Hono()
    .get("/healthz", (exchange) => exchange.text("ok\n", 200, fresh))
    .get("/readyz", (exchange) =>
      readCounter(db, "events").then(
        () => exchange.text("ok\n", 200, fresh),
        () => exchange.text("The database cannot be reached.\n", 503, fresh),
      ),
    );
}

import { SECOND } from "@orbit/contract/time";
import { Hono } from "hono";
import { bearerAuth } from "hono/bearer-auth";
import { matchedRoutes } from "hono/route";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Context } from "../context.ts";
import { readCounter } from "../database/counters.ts";

async function longestWaitSeconds({ db, clock }: Context): Promise<number> {
  const next = await db
    .selectFrom("jobs")
    .select("runAt")
    .orderBy("runAt")
    .limit(1)
    .executeTakeFirst();
  return Math.max(0, clock.now() - (next?.runAt ?? Number.POSITIVE_INFINITY)) / SECOND;
}

/** Times every route mounted after it, and serves `/metrics` to whoever has the operator's token. */
export function createMetrics(context: Context): Hono {
  const token = context.settings.ORBIT_METRICS_TOKEN;
  if (!token) return new Hono().get("/metrics", (exchange) => exchange.notFound());

  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  function gauge(name: string, help: string, read: () => Promise<number>): void {
    new Gauge({
      name,
      help,
      registers,
      async collect(): Promise<void> {
        // The other metrics matter most while the database is away.
        this.set(await read().catch(() => Number.NaN));
      },
    });
  }

  gauge("orbit_event_cursor", "The latest event's number", () => readCounter(context.db, "events"));
  gauge("orbit_job_wait_seconds", "How overdue the oldest job is", () =>
    longestWaitSeconds(context),
  );
  const requests = new Histogram({
    name: "orbit_request_duration_seconds",
    help: "Time to answer a request",
    labelNames: ["method", "route", "status"],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5],
    registers,
  });

  return new Hono()
    .get("/metrics", bearerAuth({ token }), async (exchange) =>
      exchange.body(await register.metrics(), 200, {
        "content-type": register.contentType,
        "cache-control": "no-store",
      }),
    )
    .use(async (exchange, next) => {
      const stop = requests.startTimer();
      await next();
      // The pattern and never the path, which holds ids and has no end of values.
      stop({
        method: exchange.req.method,
        route: matchedRoutes(exchange).find(({ method }) => method !== "ALL")?.path ?? "none",
        status: exchange.res.status,
      });
    });
}

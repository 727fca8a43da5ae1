import { apiPrefix } from "@orbit/contract/route";
import { SECOND } from "@orbit/contract/time";
import { Hono } from "hono";
import { authenticate } from "#features/accounts/authenticate";
import { type RunningPush, startPush } from "#features/notifications/start-push";
import type { Context } from "#platform/context";
import { claimDataFolder } from "#platform/data-folder";
import { Hub } from "#platform/events/hub";
import { pruneLogs } from "#platform/events/prune-logs";
import { serveSockets } from "#platform/events/sockets";
import { createApi } from "#platform/http/api";
import { createHealth } from "#platform/http/health";
import { listen } from "#platform/http/listener";
import { createMetrics } from "#platform/http/metrics";
import { createWebApp } from "#platform/http/web-app";
import { JobRunner } from "#platform/jobs";
import { type ContextOptions, openContext } from "./open-context.ts";

/** How often the logs are read in case a wake-up was lost, or a command wrote to them. */
const POLL_MS = SECOND;

export interface ServerOptions extends ContextOptions {
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Fills the database before the first request. */
  seed?(context: Context): Promise<void>;
}

export interface RunningServer extends AsyncDisposable {
  readonly url: string;
  readonly context: Context;
  readonly jobs: JobRunner;
  readonly hub: Hub;
  /** Undefined while push is off. */
  readonly push: RunningPush | undefined;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  await using started = new AsyncDisposableStack();
  if (options.folder && !options.settings.DATABASE_URL)
    started.use(claimDataFolder(options.folder));
  const { context, wakeups } = started.use(await openContext({ ...options, isServer: true }));
  for (const feature of context.features) await feature.checkAtStart?.(context);
  await options.seed?.(context);
  await context.graph.current();

  const jobs = started.use(
    new JobRunner(context, [
      pruneLogs,
      ...context.features.flatMap((feature) => feature.jobs ?? []),
    ]),
  );
  await jobs.scheduleRecurring();
  const hub = new Hub(context, authenticate);
  await hub.pump();
  const push = started.use(await startPush(context, hub));

  const inBackground = (task: () => Promise<unknown>) => (): void => {
    task().catch((err: Error) => context.log.warn({ err }, "could not reach the database"));
  };
  wakeups.on("events", (committed) => hub.expect(committed));
  wakeups.on("events", inBackground(hub.pump)).on("jobs", inBackground(jobs.startDue));
  wakeups.on("signal", (userId, signal) => {
    for (const { connection } of hub.subscribersOf(userId)) connection.send(signal);
  });
  const poll = inBackground(() =>
    Promise.all([hub.pump(), jobs.startDue(), context.graph.current(), push?.catchUp()]),
  );
  started.adopt(setInterval(poll, POLL_MS), clearInterval);

  const app = new Hono()
    .route("/", createMetrics(context))
    .route("/", createHealth(context))
    .route(apiPrefix, createApi(context, authenticate));
  if (options.webRoot) app.route("/", createWebApp(options.webRoot));
  const { server, url } = started.use(await listen(app, options.settings));
  started.use(serveSockets(server, context, hub));

  const running = started.move();
  return { url, context, jobs, hub, push, [Symbol.asyncDispose]: () => running.disposeAsync() };
}

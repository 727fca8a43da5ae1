import { EventEmitter } from "node:events";
import type { Signal } from "@orbit/contract/events";
import { features } from "#features/all";
import { type Clock, systemClock } from "#platform/clock";
import type { Context, Demo } from "#platform/context";
import type { CommittedEvents } from "#platform/database/transaction";
import { Writer } from "#platform/database/writer";
import { GraphIndex } from "#platform/graph/graph-index";
import { createLog, type Log } from "#platform/log";
import type { MediaStore } from "#platform/media/media-store";
import type { Settings } from "#platform/settings";
import { openStorage } from "#platform/storage";

export interface ContextOptions {
  /** Unset for a command, which may run beside the server. */
  isServer?: boolean;
  settings: Settings;
  /** The data folder. Without one, nothing is written to disk. */
  folder?: string;
  demo?: Demo;
  /** Takes the place of the store that the settings name. */
  media?: MediaStore;
  clock?: Clock;
  log?: Log;
  print?(line: string): void;
}

/** Hints, from this process or another, that there is something to deliver or run. */
export type Wakeups = EventEmitter<{
  events: [committed?: CommittedEvents];
  jobs: [];
  signal: [userId: string, signal: Signal];
}>;

export interface OpenContext extends AsyncDisposable {
  readonly context: Context;
  readonly wakeups: Wakeups;
}

/** The server without its port: all that a command needs to read and write as the server does. */
export async function openContext(options: ContextOptions): Promise<OpenContext> {
  const { settings, folder, demo, clock = systemClock, print = console.log } = options;
  const log = options.log ?? createLog(settings.ORBIT_LOG_LEVEL);
  const opened = new AsyncDisposableStack();
  const { database, media, keys } = opened.use(await openStorage(settings, folder, log, options));
  const writer = opened.use(new Writer(database.db, clock));

  const wakeups: Wakeups = new EventEmitter();
  writer.on("jobs", () => wakeups.emit("jobs"));
  writer.on("events", (committed) => {
    wakeups.emit("events", committed);
    database.notifyOthers("");
  });
  database.onNotified((message) => {
    if (message) wakeups.emit("signal", ...(JSON.parse(message) as [string, Signal]));
    else wakeups.emit("events");
  });

  const context: Context = {
    db: database.db,
    write: writer.write,
    writeInBulk: writer.writeInBulk,
    graph: new GraphIndex(database.db),
    media: options.media ?? media,
    clock,
    keys,
    settings,
    demo,
    features,
    log,
    print,
    signal(userId, signal): void {
      wakeups.emit("signal", userId, signal);
      database.notifyOthers(JSON.stringify([userId, signal]));
    },
  };
  return { context, wakeups, [Symbol.asyncDispose]: () => opened.disposeAsync() };
}

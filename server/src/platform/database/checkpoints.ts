import { closeSync, openSync } from "node:fs";
import { Worker } from "node:worker_threads";
import { sql } from "kysely";
import type { Log } from "../log.ts";
import type { Db } from "./database.ts";

/**
 * Copies the log into the database from another thread. Stopping gives back that thread's open file, to be
 * closed after the database: closing any descriptor of a file drops all of the process's locks on it.
 */
export function startCheckpoints(file: string, db: Db, log: Log): () => Promise<Disposable> {
  const descriptor = openSync(file, "r+");
  const worker = new Worker(new URL("./checkpoint-worker.ts", import.meta.url), {
    workerData: { file, descriptor },
  });
  const ended = new Promise((resolve) => worker.once("exit", resolve));
  worker.on("error", (err) => log.error({ err }, "checkpoints stopped"));
  function finishCheckpoint(): void {
    sql`pragma wal_checkpoint(PASSIVE)`
      .execute(db)
      .catch((err: Error) => log.warn({ err }, "could not finish a checkpoint"));
  }
  worker.on("message", finishCheckpoint);
  // If a failed flush ended the last run, its log may be whole only in memory, so no commit should extend it.
  finishCheckpoint();
  return async () => {
    worker.postMessage("stop");
    await ended;
    return { [Symbol.dispose]: () => closeSync(descriptor) };
  };
}

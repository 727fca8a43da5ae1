import { closeSync, openSync } from "node:fs";
import { Worker } from "node:worker_threads";

export interface Flusher extends AsyncDisposable {
  /** Resolves once the file is on disk. Call it again only after that. */
  flush(): Promise<void>;
}

/**
 * Flushes a file from a thread of its own, since Node's pool may be busy with photos and passwords.
 * A failed flush ends the process, as in PostgreSQL: the commit cannot be taken back, and must not be answered.
 */
export function startFlusher(file: string): Flusher {
  const descriptor = openSync(file, "r+");
  const worker = new Worker(new URL("./flush-worker.ts", import.meta.url), {
    workerData: descriptor,
  });
  let latest: Promise<void> | undefined;
  return {
    flush(): Promise<void> {
      latest = new Promise((resolve) => worker.once("message", () => resolve()));
      worker.postMessage("flush");
      return latest;
    },
    async [Symbol.asyncDispose](): Promise<void> {
      await latest;
      await worker.terminate();
      closeSync(descriptor);
    },
  };
}

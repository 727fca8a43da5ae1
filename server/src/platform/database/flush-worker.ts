import { fdatasyncSync } from "node:fs";
import { parentPort, workerData } from "node:worker_threads";

parentPort?.on("message", () => {
  fdatasyncSync(workerData as number);
  parentPort?.postMessage("flushed");
});

import { parentPort, workerData } from "node:worker_threads";
import Sqlite from "better-sqlite3";

const RESTART_AT_PAGES = 12_000;
const INSIST_AT_PAGES = 100_000;
const FEW_PAGES = 400;
const MAX_PASSES = 8;

const connection = new Sqlite(workerData as string);
connection.pragma("synchronous = FULL");

/** How long the log is, and how much of it is now in the database. */
function copyLog(): { log: number; checkpointed: number } {
  return (connection.pragma("wal_checkpoint(PASSIVE)") as [ReturnType<typeof copyLog>])[0];
}

/**
 * The log restarts only if a write finds all of it copied, which under constant writing only the
 * writer can see to. Each pass here leaves less behind, and the writer is asked to copy the rest.
 */
function checkpoint(): void {
  let last = copyLog();
  if (last.log < RESTART_AT_PAGES) return;
  let copied = Infinity;
  for (let pass = 1; pass < MAX_PASSES && copied >= FEW_PAGES; pass++) {
    const before = last.checkpointed;
    last = copyLog();
    copied = last.checkpointed - before;
  }
  // A burst of bulk work would leave the writer much to copy, so it is waited out.
  if (copied >= FEW_PAGES && last.log < INSIST_AT_PAGES) return;
  // Otherwise a reader, such as a backup, still needs the log.
  if (last.checkpointed === last.log) parentPort?.postMessage("finish");
}

const timer = setInterval(() => {
  try {
    checkpoint();
  } catch {
    // The log keeps what could not be copied, and a full disk is reported by the writes that meet it.
  }
}, 200);

parentPort?.once("message", () => {
  clearInterval(timer);
  connection.close();
});

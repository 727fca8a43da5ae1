import { fdatasyncSync } from "node:fs";
import { parentPort, workerData } from "node:worker_threads";
import Sqlite from "better-sqlite3";

const LOOK_EVERY_MS = 100;
const BURST_PAGES = 1500;
const RESTART_AT_PAGES = 16_000;
const INSIST_AT_PAGES = 100_000;
const FEW_PAGES = 400;
const MAX_PASSES = 8;

/** How long the log is, and how much of it is in the database, in pages. */
interface LogState {
  log: number;
  checkpointed: number;
}

const { file, descriptor } = workerData as { file: string; descriptor: number };
const connection = new Sqlite(file);
connection.pragma("synchronous = FULL");

function runCheckpoint(mode: "NOOP" | "PASSIVE"): LogState {
  return (connection.pragma(`wal_checkpoint(${mode})`) as [LogState])[0];
}

/** SQLite flushes only the copy that reaches the log's end, which would leave every flush to the writer. */
function copyLog(): LogState {
  const state = runCheckpoint("PASSIVE");
  fdatasyncSync(descriptor);
  return state;
}

let lastLength = 0;

/** Steady, light writing changes the same few pages again and again, so its log is left to grow. */
function isDue(): boolean {
  const { log, checkpointed } = runCheckpoint("NOOP");
  const added = log < lastLength ? log : log - lastLength;
  lastLength = log;
  return checkpointed < log && (added === 0 || added >= BURST_PAGES || log >= RESTART_AT_PAGES);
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
    if (isDue()) checkpoint();
  } catch {
    // The log keeps what could not be copied, and a full disk is reported by the writes that meet it.
  }
}, LOOK_EVERY_MS);

parentPort?.once("message", () => {
  clearInterval(timer);
  connection.close();
});

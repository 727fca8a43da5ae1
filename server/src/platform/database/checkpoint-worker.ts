import { parentPort, workerData } from "node:worker_threads";
import Sqlite from "better-sqlite3";

const connection = new Sqlite(workerData as string);
connection.pragma("synchronous = FULL");

const timer = setInterval(() => {
  try {
    connection.pragma("wal_checkpoint(PASSIVE)");
  } catch {
    // The log keeps what could not be copied, and a full disk is reported by the writes that meet it.
  }
}, 200);

parentPort?.once("message", () => {
  clearInterval(timer);
  connection.close();
});

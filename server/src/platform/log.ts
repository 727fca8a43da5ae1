import { type DestinationStream, type Logger, pino } from "pino";

export type Log = Logger;

/** Drivers and senders attach the values they were given to their errors, so only these parts are logged. */
function describeError(error: Error & { code?: unknown }): object {
  return { code: error.code, stack: error.stack };
}

export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino(
    { level, base: { pid: process.pid }, serializers: { err: describeError } },
    destination,
  );
}

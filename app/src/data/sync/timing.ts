import { realtimeLimits } from "@orbit/contract/events";
import { SECOND } from "@orbit/contract/time";

export const defaultTiming = {
  pingEveryMs: realtimeLimits.pingEveryMs,
  /** A socket that has not answered by then is given up. */
  answerWithinMs: 10 * SECOND,
  firstRetryMs: SECOND / 2,
  longestRetryMs: 20 * SECOND,
  saveEveryMs: SECOND / 2,
};
export type Timing = typeof defaultTiming;

export type Timer = ReturnType<typeof setTimeout>;

/** Doubles with each failure, and is spread out so that a restarted server is not met by all at once. */
export function backoff(failures: number, { firstRetryMs, longestRetryMs }: Timing): number {
  return Math.min(longestRetryMs, firstRetryMs * 2 ** failures) * (0.5 + Math.random() / 2);
}

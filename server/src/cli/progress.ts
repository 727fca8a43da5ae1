import { SECOND } from "@orbit/contract/time";
import type { Progress } from "#platform/backup/progress";

/** Prints each stage's start and end, and a line a second in between. */
export function printProgress(): Progress {
  let last = { stage: "", line: "", at: 0 };
  return (stage, done, total) => {
    const line = `${stage}: ${total === 0 ? 100 : Math.floor((100 * done) / total)}%`;
    const isDue = stage !== last.stage || done === total || Date.now() - last.at >= SECOND;
    if (!isDue || line === last.line) return;
    last = { stage, line, at: Date.now() };
    console.error(line);
  };
}

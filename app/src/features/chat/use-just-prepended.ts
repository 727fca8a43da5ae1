import { useEffect, useState } from "react";
import type { Entry } from "./entries";

/** How many older messages have just been put above the rest. It is 0 again in the next task. */
export function useJustPrepended(entries: readonly Entry[]): number {
  const first = entries[0]?.id;
  const [formerFirst, setFormerFirst] = useState(first);
  useEffect(() => {
    const timer = setTimeout(setFormerFirst, 0, first);
    return () => clearTimeout(timer);
  }, [first]);
  return Math.max(
    0,
    entries.findIndex(({ id }) => id === formerFirst),
  );
}

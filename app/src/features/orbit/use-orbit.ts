import { type OrbitEntry, type OrbitKind, orbitRoutes } from "@orbit/contract/api/orbit";
import { useEffect, useState } from "react";
import { useOnline } from "@/data/use-online";
import { type Pages, usePages } from "@/data/use-pages";

const TYPING_PAUSE_MS = 200;

/** The orbit, narrowed to some badges and to a first name as it is typed. */
export function useOrbit(kinds: OrbitKind[], typedName: string): Pages<OrbitEntry> {
  const online = useOnline();
  const [name, setName] = useState("");
  useEffect(() => {
    const timer = setTimeout(setName, typedName ? TYPING_PAUSE_MS : 0, typedName.trim());
    return () => clearTimeout(timer);
  }, [typedName]);
  return usePages(
    orbitRoutes.list,
    { query: { kinds: kinds.join(",") || undefined, name: name || undefined } },
    // Offline no reply is coming, so the last one would pass for the result.
    { keepPrevious: online, persist: !name },
  );
}

import { type OrbitEntry, type OrbitKind, orbitRoutes } from "@orbit/contract/api/orbit";
import { searchName } from "@orbit/contract/search-name";
import { useEffect, useState } from "react";
import { heldItems } from "@/data/cached-replies";
import { useOnline } from "@/data/use-online";
import { type Pages, usePages } from "@/data/use-pages";

const TYPING_PAUSE_MS = 200;

/** Undefined when none match, since the device may hold only the top of the grid. */
function heldMatches(kinds: OrbitKind[], name: string): OrbitEntry[] | undefined {
  const cards = new Map(heldItems(orbitRoutes.list).map((card) => [card.personId, card]));
  const matches = [...cards.values()].filter(
    ({ kind, firstName }) =>
      (kinds.length === 0 || kinds.includes(kind)) &&
      searchName(firstName).includes(searchName(name)),
  );
  return matches.length > 0 ? matches : undefined;
}

/** The orbit, narrowed to some badges and to a first name as it is typed. */
export function useOrbit(kinds: OrbitKind[], typedName: string): Pages<OrbitEntry> {
  const online = useOnline();
  const [name, setName] = useState("");
  useEffect(() => {
    const timer = setTimeout(setName, typedName ? TYPING_PAUSE_MS : 0, typedName.trim());
    return () => clearTimeout(timer);
  }, [typedName]);
  const pages = usePages(
    orbitRoutes.list,
    { query: { kinds: kinds.join(",") || undefined, name: name || undefined } },
    // Offline no reply is coming, so the last one would pass for the result.
    { keepPrevious: online, persist: !name },
  );
  return online || pages.items ? pages : { ...pages, items: heldMatches(kinds, name) };
}

import type { OrbitKind } from "@orbit/contract/api/orbit";
import { orbitKinds } from "@orbit/contract/api/orbit";
import { isQuiet, type Node, nodeAt } from "#platform/graph/network";
import type { Sight } from "./sight.ts";

/** A card's place in the grid, which also serves as the cursor. */
export interface Rank {
  kind: OrbitKind;
  mutualCount: number;
  /** Higher is newer. It is comparable only within a kind. */
  recency: number;
  personId: string;
}

export interface Wanted {
  count: number;
  after: Rank | undefined;
  kinds: readonly OrbitKind[];
  searchName: string;
}

function compare(one: Rank, other: Rank): number {
  return (
    (one.kind === other.kind ? 0 : orbitKinds.indexOf(one.kind) - orbitKinds.indexOf(other.kind)) ||
    other.mutualCount - one.mutualCount ||
    other.recency - one.recency ||
    (one.personId < other.personId ? -1 : Number(one.personId > other.personId))
  );
}

// Shared by every call and left zeroed, so that a page costs what its viewer reaches and not what the community holds.
let mutualCounts = new Int32Array();
let reached = new Int32Array();

/** Fills `mutualCounts` for everyone two steps away, lists them in `reached`, and returns how many they are. */
function countMutuals(sight: Sight): number {
  const { network } = sight;
  if (mutualCounts.length < network.size) {
    mutualCounts = new Int32Array(network.size * 2);
    reached = new Int32Array(network.size * 2);
  }
  let total = 0;
  for (const bridge of sight.bridges()) {
    const edges = network.edgesOf(bridge);
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index] as number;
      if (!isQuiet(edge) && (mutualCounts[nodeAt(edge)] as number)++ === 0)
        reached[total++] = nodeAt(edge);
    }
  }
  return total;
}

/** The closest `count` people after the cursor, found without sorting the whole orbit. */
export function closest(sight: Sight, { count, after, kinds, searchName }: Wanted): Rank[] {
  const { network, viewer, ties } = sight;
  const best: Rank[] = [];

  function offer(person: Node, kind: OrbitKind | undefined, recency: number): void {
    if (!kind || !kinds.includes(kind)) return;
    if (searchName && !network.searchNameOf(person).includes(searchName)) return;
    const rank = {
      kind,
      mutualCount: mutualCounts[person] as number,
      recency,
      personId: network.idOf(person),
    };
    if (after && compare(rank, after) <= 0) return;
    if (best.length === count && compare(rank, best[count - 1] as Rank) > 0) return;
    const place = best.findLastIndex((other) => compare(other, rank) < 0) + 1;
    best.splice(place, 0, rank);
    if (best.length > count) best.pop();
  }

  const total = countMutuals(sight);
  // A count of zero from here on means that the person has had their turn.
  const waiting = new Map(ties);
  const edges = network.edgesOf(viewer);
  for (const [index, edge] of edges.entries()) {
    const person = nodeAt(edge);
    offer(person, sight.kindOf(person, true, 0, ties.get(person)), edges.length - index);
    waiting.delete(person);
    mutualCounts[person] = 0;
  }
  for (const [person, tie] of waiting) {
    offer(
      person,
      sight.kindOf(person, false, mutualCounts[person] as number, tie),
      tie.requestedAt ?? network.joinedAt(person),
    );
    mutualCounts[person] = 0;
  }
  const filledByCloser = best.length === count;
  for (let index = 0; index < total; index++) {
    const person = reached[index] as Node;
    const mutualCount = mutualCounts[person] as number;
    const last = best[count - 1];
    if (mutualCount > 0 && !filledByCloser && (!last || mutualCount >= last.mutualCount)) {
      offer(person, sight.kindOf(person, false, mutualCount), network.joinedAt(person));
    }
    mutualCounts[person] = 0;
  }
  return best;
}

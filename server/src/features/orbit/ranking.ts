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

/** Shared by every call and left zeroed, so that a page costs what its viewer reaches, not what the community holds. */
let scratch = { counts: new Int32Array(), reached: new Int32Array() };

/** The mutual connections of everyone two steps away, by node, and a list of those people. */
function countMutuals(sight: Sight): typeof scratch {
  const { network } = sight;
  if (scratch.counts.length <= network.size) {
    const size = Math.ceil(network.size * 1.1) + 1;
    scratch = { counts: new Int32Array(size), reached: new Int32Array(size) };
  }
  const { counts, reached } = scratch;
  let total = 0;
  for (const bridge of sight.bridges()) {
    const edges = network.edgesOf(bridge);
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index] as number;
      if (isQuiet(edge)) continue;
      const person = nodeAt(edge);
      // Always written and kept only the first time: a branch here is mispredicted, and doubles the loop's time.
      reached[total] = person;
      total += ((counts[person] as number)++ - 1) >>> 31;
    }
  }
  return { counts, reached: reached.subarray(0, total) };
}

/** The best `count` of the ranks that it is offered, in order. */
class Shortlist {
  readonly ranks: Rank[] = [];
  readonly #count: number;

  constructor(count: number) {
    this.#count = count;
  }

  /** The rank to beat, once the list is full. */
  get last(): Rank | undefined {
    return this.ranks[this.#count - 1];
  }

  offer(rank: Rank): void {
    const { ranks, last } = this;
    if (last && compare(rank, last) > 0) return;
    let place = last ? ranks.length - 1 : ranks.length;
    for (; place > 0 && compare(rank, ranks[place - 1] as Rank) < 0; place--)
      ranks[place] = ranks[place - 1] as Rank;
    ranks[place] = rank;
  }
}

/** The closest `count` people after the cursor, found without sorting the whole orbit. */
export function closest(sight: Sight, { count, after, kinds, searchName }: Wanted): Rank[] {
  const { network, viewer, ties } = sight;
  const { counts, reached } = countMutuals(sight);
  const shortlist = new Shortlist(count);

  /** Zeroing the count marks that the person has had their turn. */
  function consider(person: Node, kind: OrbitKind | undefined, recency: number): void {
    const mutualCount = counts[person] as number;
    counts[person] = 0;
    if (!kind || !kinds.includes(kind)) return;
    if (searchName && !network.searchNameOf(person).includes(searchName)) return;
    const { last } = shortlist;
    if (last?.kind === kind && (mutualCount - last.mutualCount || recency - last.recency) < 0)
      return;
    const rank = { kind, mutualCount, recency, personId: network.idOf(person) };
    if (!after || compare(rank, after) > 0) shortlist.offer(rank);
  }

  const unconnected = new Map(ties);
  const edges = network.edgesOf(viewer);
  for (let index = 0; index < edges.length; index++) {
    const person = nodeAt(edges[index] as number);
    consider(person, sight.kindOf(person, true, 0, ties.get(person)), edges.length - index);
    unconnected.delete(person);
  }
  for (const [person, tie] of unconnected) {
    const kind = sight.kindOf(person, false, counts[person] as number, tie);
    consider(person, kind, tie.requestedAt ?? network.joinedAt(person));
  }

  let needed = shortlist.last ? Number.POSITIVE_INFINITY : 1;
  for (let index = 0; index < reached.length; index++) {
    const person = reached[index] as Node;
    const mutualCount = counts[person] as number;
    if (mutualCount >= needed) {
      consider(person, sight.kindOf(person, false, mutualCount), network.joinedAt(person));
      needed = shortlist.last?.mutualCount ?? 1;
    }
    counts[person] = 0;
  }
  return shortlist.ranks;
}

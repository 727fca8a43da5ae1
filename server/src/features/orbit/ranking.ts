import type { OrbitKind } from "@orbit/contract/api/orbit";
import { orbitKinds } from "@orbit/contract/api/orbit";
import { type Network, type Node, nodeAt } from "#platform/graph/network";
import { MutualCounts } from "./mutual-counts.ts";
import type { Sight } from "./sight.ts";

/** A card's place in the grid, which also serves as the cursor. */
export interface Rank {
  kind: OrbitKind;
  mutualCount: number;
  /** Higher is newer. It is comparable only within a kind. */
  recency: number;
  personId: string;
}

export class Ranked implements Rank {
  readonly #network: Network;
  readonly node: Node;
  readonly kind: OrbitKind;
  readonly mutualCount: number;
  readonly recency: number;

  constructor(
    network: Network,
    node: Node,
    { kind, mutualCount, recency }: Omit<Rank, "personId">,
  ) {
    this.#network = network;
    this.node = node;
    this.kind = kind;
    this.mutualCount = mutualCount;
    this.recency = recency;
  }

  /** Spelled out only when asked for, which few ranks are. */
  get personId(): string {
    return this.#network.idOf(this.node);
  }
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

/** The best `count` of the ranks that it is offered, in order. */
class Shortlist {
  readonly ranks: Ranked[] = [];
  readonly #count: number;

  constructor(count: number) {
    this.#count = count;
  }

  /** The rank to beat, once the list is full. */
  get last(): Rank | undefined {
    return this.ranks[this.#count - 1];
  }

  offer(rank: Ranked): void {
    const { ranks, last } = this;
    if (last && compare(rank, last) > 0) return;
    let place = last ? ranks.length - 1 : ranks.length;
    for (; place > 0 && compare(rank, ranks[place - 1] as Rank) < 0; place--)
      ranks[place] = ranks[place - 1] as Ranked;
    ranks[place] = rank;
  }
}

/** The closest `count` people after the cursor, found without sorting the whole orbit. */
export function closest(sight: Sight, { count, after, kinds, searchName }: Wanted): Ranked[] {
  const { network, viewer, ties } = sight;
  using mutuals = new MutualCounts(network, sight.bridges());
  const shortlist = new Shortlist(count);

  const isNamed = (person: Node): boolean =>
    !searchName || network.searchNameOf(person).includes(searchName);

  function consider(
    person: Node,
    kind: OrbitKind | undefined,
    recency: number,
    counted?: number,
  ): void {
    if (!kind || !kinds.includes(kind)) return;
    const { last } = shortlist;
    const toBeat = last?.kind === kind ? last : undefined;
    if (toBeat && network.degreeOf(person) < toBeat.mutualCount) return;
    const mutualCount = counted ?? mutuals.with(person);
    if (toBeat && (mutualCount - toBeat.mutualCount || recency - toBeat.recency) < 0) return;
    const rank = new Ranked(network, person, { kind, mutualCount, recency });
    if (!after || compare(rank, after) > 0) shortlist.offer(rank);
  }

  const placed = new Set<Node>();
  const edges = network.edgesOf(viewer);
  const wantsSecondDegree = kinds.includes("secondDegree");
  if (wantsSecondDegree && edges.length + ties.size < count) mutuals.countAll();
  for (let index = 0; index < edges.length; index++) {
    const person = nodeAt(edges[index] as number);
    if (!isNamed(person)) continue;
    consider(person, sight.kindOf(person, true, 0, ties.get(person)), edges.length - index);
    placed.add(person);
  }
  for (const [person, tie] of ties) {
    if (placed.has(person) || !isNamed(person)) continue;
    const mutualCount = mutuals.with(person);
    consider(
      person,
      sight.kindOf(person, false, mutualCount, tie),
      tie.requestedAt ?? network.joinedAt(person),
      mutualCount,
    );
    placed.add(person);
  }
  if (shortlist.last || !wantsSecondDegree) return shortlist.ranks;

  mutuals.forEachReached((person, mutualCount) => {
    const { last } = shortlist;
    const joinedAt = network.joinedAt(person);
    // Thousands tie on their count, so they are turned away before anything else is read.
    if (last?.mutualCount === mutualCount && joinedAt < last.recency) return mutualCount;
    if (isNamed(person) && !placed.has(person))
      consider(person, sight.kindOf(person, false, mutualCount), joinedAt, mutualCount);
    return shortlist.last?.mutualCount ?? 1;
  });
  return shortlist.ranks;
}

import { edgeTo, isQuiet, type Network, type Node, nodeAt } from "#platform/graph/network";

/** Shared by every call and left zeroed, so that a page costs what its viewer reaches, not what the community holds. */
let scratch = { isBridge: new Uint8Array(), counts: new Int32Array(), reached: new Int32Array() };

/** Counts a viewer's mutual connections with others. Only one may be in use at a time. */
export class MutualCounts implements Disposable {
  readonly #network: Network;
  readonly #bridges: Node[];
  /** How many people are two steps away, once `countAll` has run. */
  #reached: number | undefined;

  constructor(network: Network, bridges: Node[]) {
    this.#network = network;
    this.#bridges = bridges;
    if (scratch.counts.length <= network.size) {
      const size = Math.ceil(network.size * 1.1) + 1;
      scratch = {
        isBridge: new Uint8Array(size * 2),
        counts: new Int32Array(size),
        reached: new Int32Array(size),
      };
    }
    // Marked by edge, so that a chat-only one counts for nothing without a test.
    for (const bridge of bridges) scratch.isBridge[edgeTo(bridge, false)] = 1;
  }

  /** Counts for everyone in one pass, after which `with` only looks its answer up. */
  countAll(): number {
    const { counts, reached } = scratch;
    this.#reached ??= this.#bridges.reduce(
      (listed, bridge) => tally(this.#network.edgesOf(bridge), counts, reached, listed),
      0,
    );
    return this.#reached;
  }

  with(person: Node): number {
    const { isBridge, counts } = scratch;
    if (this.#reached !== undefined) return counts[person] as number;
    const edges = this.#network.edgesOf(person);
    let count = 0;
    for (let index = 0; index < edges.length; index++)
      count += isBridge[edges[index] as number] as number;
    return count;
  }

  /** Visits everyone two steps away. `visit` returns the least count that is still of interest. */
  forEachReached(visit: (person: Node, count: number) => number): void {
    const { counts, reached } = scratch;
    const total = this.countAll();
    let least = 1;
    for (let index = 0; index < total; index++) {
      const person = reached[index] as Node;
      const count = counts[person] as number;
      if (count >= least) least = visit(person, count);
    }
  }

  [Symbol.dispose](): void {
    for (const bridge of this.#bridges) scratch.isBridge[edgeTo(bridge, false)] = 0;
    const { counts, reached } = scratch;
    const total = this.#reached ?? 0;
    for (let index = 0; index < total; index++) counts[reached[index] as Node] = 0;
  }
}

/** Adds one to the count at the end of each open edge, lists those met for the first time, and returns the list's length. */
function tally(edges: Int32Array, counts: Int32Array, reached: Int32Array, listed: number): number {
  let total = listed;
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index] as number;
    if (isQuiet(edge)) continue;
    const person = nodeAt(edge);
    // Always written and kept only the first time: a branch here would often be mispredicted.
    reached[total] = person;
    total += ((counts[person] as number)++ - 1) >>> 31;
  }
  return total;
}

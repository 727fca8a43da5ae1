import type { Audience } from "@orbit/contract/api/profiles";
import type { Tables } from "#platform/database/tables/all";
import type { Node } from "#platform/graph/network";

export const cardColumns = [
  "userId",
  "birthDate",
  "avatar",
  "cityAudience",
  "firstName",
  "city",
] as const;
export type CardFields = Pick<Tables["profiles"], (typeof cardColumns)[number]>;

/** About 15 MB when full. */
export const CACHED_CARDS = 2 ** 17;
/** No stored text holds this character. */
const SEPARATOR = "\0";

/**
 * What cards show, by node. A node has one slot and a card is one string, since a page of objects
 * spends most of its time waiting for memory.
 */
export class CardCache {
  readonly #cards = new Array<string>(CACHED_CARDS).fill("");
  /** For each slot, the node and the revision that it holds. */
  readonly #held = new Int32Array(2 * CACHED_CARDS).fill(-1);

  get(node: Node, revision: number): CardFields | undefined {
    const slot = node % CACHED_CARDS;
    if (this.#held[2 * slot] !== node || this.#held[2 * slot + 1] !== revision) return undefined;
    const card = this.#cards[slot] as string;
    let end = -1;
    const next = (): string => {
      const start = end + 1;
      end = card.indexOf(SEPARATOR, start);
      return card.slice(start, end);
    };
    return {
      userId: next(),
      birthDate: next(),
      avatar: next() || null,
      cityAudience: next() as Audience,
      firstName: next(),
      city: card.slice(end + 1) || null,
    };
  }

  set(node: Node, revision: number, fields: CardFields): void {
    const slot = node % CACHED_CARDS;
    this.#held.set([node, revision], 2 * slot);
    this.#cards[slot] = cardColumns.map((column) => fields[column]).join(SEPARATOR);
  }
}

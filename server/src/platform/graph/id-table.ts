import { grown } from "./numbers.ts";

const EMPTY = -1;
const BYTES = Buffer.alloc(8);

/** Eight hex digits from `start`, as 32 bits. */
function wordIn(id: string, start: number): number {
  let word = 0;
  for (let index = start; index < start + 8; index++) {
    const code = id.charCodeAt(index);
    word = (word << 4) | (code > 57 ? code - 87 : code - 48);
  }
  return word;
}

/**
 * Numbers ids from `newId`, counting from zero. It takes about 17 bytes an id, where a Map of
 * strings takes 70. Ids are random, so their own bits serve as the hash.
 */
export class IdTable {
  size = 0;
  /** Two words for each id. */
  #words = new Int32Array();
  #slots = new Int32Array(16).fill(EMPTY);

  find(id: string): number | undefined {
    const number = this.#slots[this.#slotOf(wordIn(id, 0), wordIn(id, 8))] as number;
    return number === EMPTY ? undefined : number;
  }

  /** Adds an id that it does not hold yet. */
  add(id: string): number {
    const number = this.size++;
    this.#words = grown(this.#words, this.size * 2);
    this.#words.set([wordIn(id, 0), wordIn(id, 8)], number * 2);
    const crowded = this.size * 2 > this.#slots.length;
    if (crowded) this.#slots = new Int32Array(this.#slots.length * 2).fill(EMPTY);
    for (let placed = crowded ? 0 : number; placed <= number; placed++) {
      this.#slots[this.#slotOf(this.#word(placed, 0), this.#word(placed, 1))] = placed;
    }
    return number;
  }

  idOf(number: number): string {
    BYTES.writeInt32BE(this.#word(number, 0), 0);
    BYTES.writeInt32BE(this.#word(number, 1), 4);
    return BYTES.toString("hex");
  }

  #word(number: number, half: 0 | 1): number {
    return this.#words[number * 2 + half] as number;
  }

  #slotOf(high: number, low: number): number {
    const mask = this.#slots.length - 1;
    for (let slot = low & mask; ; slot = (slot + 1) & mask) {
      const number = this.#slots[slot] as number;
      if (number === EMPTY || (this.#word(number, 1) === low && this.#word(number, 0) === high))
        return slot;
    }
  }
}

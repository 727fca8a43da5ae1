import { isId } from "../ids.ts";
import { IdTable } from "./id-table.ts";
import { grown } from "./numbers.ts";

/** A member's place in the index. It means nothing outside this process. */
export type Node = number;

/** Who may see a member at all. */
export const Presence = { nobody: 0, connections: 1, orbit: 2 } as const;
export type Presence = (typeof Presence)[keyof typeof Presence];

/** A connection: the other member's node, with the lowest bit set when it is chat-only. */
export type Edge = number;

export const edgeTo = (node: Node, quiet: boolean): Edge => (node << 1) | Number(quiet);
export const nodeAt = (edge: Edge): Node => edge >>> 1;
export const isQuiet = (edge: Edge): boolean => (edge & 1) === 1;

/** Members and their connections in flat arrays: about four bytes for each side of a connection. */
export class Network {
  readonly #ids = new IdTable();
  readonly #names: string[] = [];
  #presence = new Uint8Array();
  #joinedAt = new Float64Array();
  #start = new Int32Array();
  #revision = new Int32Array();
  #degree = new Int32Array();
  #room = new Int32Array();
  #edges = new Int32Array();
  #edgesUsed = 0;

  get size(): number {
    return this.#ids.size;
  }

  find(id: string): Node | undefined {
    return isId(id) ? this.#ids.find(id) : undefined;
  }

  /** The node of a stored member. A new one is seen by nobody until it is described. */
  add(id: string): Node {
    const known = this.#ids.find(id);
    if (known !== undefined) return known;
    const size = this.#ids.add(id) + 1;
    this.#names.push("");
    this.#presence = grown(this.#presence, size);
    this.#joinedAt = grown(this.#joinedAt, size);
    this.#start = grown(this.#start, size);
    this.#revision = grown(this.#revision, size);
    this.#degree = grown(this.#degree, size);
    this.#room = grown(this.#room, size);
    return size - 1;
  }

  describe(node: Node, member: { presence: Presence; joinedAt: number; searchName: string }): void {
    (this.#revision[node] as number)++;
    this.#presence[node] = member.presence;
    this.#joinedAt[node] = member.joinedAt;
    this.#names[node] = member.searchName;
  }

  /** Replaces a member's connections, which are given newest first. */
  setEdges(node: Node, edges: Edge[]): void {
    if (edges.length > (this.#room[node] as number)) {
      // A list that has outgrown its place once gets spare room, so that it seldom moves again.
      const room = this.#room[node] ? edges.length * 2 : edges.length;
      this.#start[node] = this.#edgesUsed;
      this.#room[node] = room;
      this.#edgesUsed += room;
      this.#edges = grown(this.#edges, this.#edgesUsed);
    }
    this.#edges.set(edges, this.#start[node]);
    this.#degree[node] = edges.length;
  }

  edgesOf(node: Node): Int32Array {
    const start = this.#start[node] as number;
    return this.#edges.subarray(start, start + (this.#degree[node] as number));
  }

  degreeOf(node: Node): number {
    return this.#degree[node] as number;
  }

  idOf(node: Node): string {
    return this.#ids.idOf(node);
  }

  /** Changes whenever the member is read again, so a cache can tell that its copy is stale. */
  revisionOf(node: Node): number {
    return this.#revision[node] as number;
  }

  presenceOf(node: Node): Presence {
    return this.#presence[node] as Presence;
  }

  joinedAt(node: Node): number {
    return this.#joinedAt[node] as number;
  }

  searchNameOf(node: Node): string {
    return this.#names[node] as string;
  }
}

import { setImmediate } from "node:timers/promises";
import { readCounter } from "../database/counters.ts";
import type { Db } from "../database/database.ts";
import { type Argument, prepared } from "../database/sql.ts";
import { singleFlight } from "../single-flight.ts";
import { Network } from "./network.ts";
import { readConnections, readMembers } from "./read-network.ts";

const CHUNK = 200;
const CONNECTIONS_A_TURN = 2000;

const changesAfter = prepared((db, argument: Argument<{ seq: number }>) =>
  db
    .selectFrom("graphChanges")
    .select(["seq", "userId"])
    .where("seq", ">", argument("seq"))
    .orderBy("seq")
    .limit(CHUNK),
);

/** This process's copy of the graph. SQL stays the truth: the change log only says whom to read again. */
export class GraphIndex {
  readonly #db: Db;
  readonly #catchUp = singleFlight(() => this.#applyChanges());
  #network = new Network();
  #seq: number | undefined;

  constructor(db: Db) {
    this.#db = db;
  }

  /** The network with every change that was committed before this call. */
  async current(): Promise<Network> {
    await this.#catchUp();
    return this.#network;
  }

  async #load(): Promise<number> {
    const seq = await readCounter(this.#db, "graphChanges");
    const network = new Network();
    for (let after: string | undefined = ""; after !== undefined; ) {
      const users: { id: string }[] = await this.#db
        .selectFrom("users")
        .select("id")
        .where("id", ">", after)
        .orderBy("id")
        .limit(CHUNK)
        .execute();
      await this.#read(
        network,
        users.map((user) => user.id),
      );
      after = users.at(-1)?.id;
    }
    this.#network = network;
    return seq;
  }

  async #applyChanges(): Promise<void> {
    this.#seq ??= await this.#load();
    for (;;) {
      const changes = await changesAfter(this.#db, { seq: this.#seq });
      if (changes.length === 0) return;
      if (changes[0]?.seq !== this.#seq + 1) {
        // This process fell behind the pruning of the log.
        this.#seq = await this.#load();
        continue;
      }
      await this.#readInTurns(new Set(changes.map((change) => change.userId)));
      this.#seq += changes.length;
      if (changes.length < CHUNK) return;
      await setImmediate();
    }
  }

  /** Lets other work run in between, since a few hubs have as many connections as hundreds of members. */
  async #readInTurns(ids: Set<string>): Promise<void> {
    const network = this.#network;
    let turn: string[] = [];
    let connections = 0;
    for (const id of ids) {
      if (connections > CONNECTIONS_A_TURN) {
        await this.#read(network, turn);
        await setImmediate();
        [turn, connections] = [[], 0];
      }
      turn.push(id);
      connections += network.degreeOf(network.add(id));
    }
    await this.#read(network, turn);
  }

  async #read(network: Network, ids: string[]): Promise<void> {
    await readMembers(this.#db, network, ids);
    await readConnections(this.#db, network, ids);
  }
}

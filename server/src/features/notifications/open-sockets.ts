import { DAY, SECOND } from "@orbit/contract/time";
import type { Context } from "#platform/context";
import { insertAll } from "#platform/database/insert-all";
import type { Tx } from "#platform/database/transaction";
import type { Hub } from "#platform/events/hub";
import { newId } from "#platform/ids";

/** A crashed process's sockets count as open for this long. */
export const SOCKET_LEASE_MS = 30 * SECOND;
const RENEW_EVERY_MS = SOCKET_LEASE_MS / 3;
const CHUNK = 500;

/** Removes a chunk of what a long-gone process left. */
async function sweep({ db, now }: Tx): Promise<void> {
  const gone = await db
    .selectFrom("socketProcesses")
    .select("id")
    .where("aliveUntil", "<", now - DAY)
    .limit(1)
    .executeTakeFirst();
  if (!gone) return;
  const left = db.selectFrom("openSockets").select("signInId").where("processId", "=", gone.id);
  const { numDeletedRows } = await db
    .deleteFrom("openSockets")
    .where("processId", "=", gone.id)
    .where("signInId", "in", left.limit(CHUNK))
    .executeTakeFirst();
  if (numDeletedRows < CHUNK)
    await db.deleteFrom("socketProcesses").where("id", "=", gone.id).execute();
}

/** Tells the other processes, through the database, which sign-ins have a socket in this one. */
export class OpenSockets {
  readonly #context: Context;
  readonly #processId = newId();
  readonly #counts = new Map<string, number>();
  readonly #changed = new Set<string>();
  #renewedAt = 0;

  constructor(context: Context, hub: Hub) {
    this.#context = context;
    hub.on("joined", ({ caller }) => this.#count(caller.signInId, 1));
    hub.on("left", ({ caller }) => this.#count(caller.signInId, -1));
  }

  /** Stores what changed since the last call, and renews the lease when that is due. */
  async record(): Promise<void> {
    const now = this.#context.clock.now();
    if (now >= this.#renewedAt + RENEW_EVERY_MS) {
      await this.#context.write(["openSockets"], async (tx) => {
        await this.#leaseUntil(tx, now + SOCKET_LEASE_MS);
        await sweep(tx);
      });
      this.#renewedAt = now;
    }
    while (this.#changed.size > 0) {
      const signInIds = [...this.#changed.values().take(CHUNK)];
      for (const id of signInIds) this.#changed.delete(id);
      try {
        await this.#context.write([this.#processId], (tx) => this.#store(tx, signInIds));
      } catch (error) {
        for (const id of signInIds) this.#changed.add(id);
        throw error;
      }
    }
  }

  /** Ends the lease, and leaves the rows to the next sweep. */
  withdraw(): Promise<void> {
    return this.#context.write(["openSockets"], (tx) => this.#leaseUntil(tx, 0));
  }

  #count(signInId: string, change: number): void {
    const count = (this.#counts.get(signInId) ?? 0) + change;
    if (count > 0) this.#counts.set(signInId, count);
    else this.#counts.delete(signInId);
    this.#changed.add(signInId);
  }

  async #leaseUntil({ db }: Tx, aliveUntil: number): Promise<void> {
    await db
      .insertInto("socketProcesses")
      .values({ id: this.#processId, aliveUntil })
      .onConflict((conflict) => conflict.column("id").doUpdateSet({ aliveUntil }))
      .execute();
  }

  async #store({ db }: Tx, signInIds: string[]): Promise<void> {
    const processId = this.#processId;
    await db
      .deleteFrom("openSockets")
      .where("processId", "=", processId)
      .where("signInId", "in", signInIds)
      .execute();
    const open = signInIds.filter((id) => this.#counts.has(id));
    await insertAll(
      db,
      "openSockets",
      open.map((signInId) => ({ signInId, processId })),
    );
  }
}

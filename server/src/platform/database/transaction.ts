import type { MemberEvent } from "@orbit/contract/events";
import { newId } from "../ids.ts";
import { reserveNumbers } from "./counters.ts";
import type { Db } from "./database.ts";
import { insertAll } from "./insert-all.ts";

/** An event or job, as far as storing one needs: its name, and the type of what it carries. */
export interface Named<Payload> {
  readonly name: string;
  readonly payloadType?: Payload;
}

export interface StoredEvent {
  seq: number;
  userId: string;
  name: string;
  payload: string;
}

/** The events of one commit, in order. Those that their rule has rendered are also here by `seq`. */
export interface CommittedEvents {
  readonly stored: readonly StoredEvent[];
  readonly rendered: ReadonlyMap<number, MemberEvent>;
}

/** All that a rule is given. It does no outside I/O, and runs no query but through `db`. */
export class Tx {
  readonly db: Db;
  readonly now: number;
  readonly #events: { userId: string; name: string; payload: string; rendered?: MemberEvent }[] =
    [];
  readonly #jobs: { id: string; name: string; payload: string; runAt: number; attempts: number }[] =
    [];
  readonly #changedMembers: string[] = [];
  readonly #bareEvents = new Set<string>();

  constructor(db: Db, now: number) {
    this.db = db;
    this.now = now;
  }

  /**
   * Adds an event to a member's log. The payload holds ids, never content. A rule that already has
   * what rendering would read may pass the result, which is not stored.
   */
  publish<Payload>(
    event: Named<Payload>,
    userId: string,
    payload: NoInfer<Payload>,
    rendered?: MemberEvent,
  ): void {
    if (payload === null) {
      // A repeat says nothing new, and their number could tell a block from a hide.
      if (this.#bareEvents.has(event.name + userId)) return;
      this.#bareEvents.add(event.name + userId);
    }
    this.#events.push({ userId, name: event.name, payload: JSON.stringify(payload), rendered });
  }

  enqueue<Payload>(job: Named<Payload>, payload: NoInfer<Payload>, runAt: number = this.now): void {
    this.#jobs.push({
      id: newId(),
      name: job.name,
      payload: JSON.stringify(payload),
      runAt,
      attempts: 0,
    });
  }

  /** Has every process's index read these members again: their status, card and connections. */
  graphChanged(...userIds: string[]): void {
    this.#changedMembers.push(...userIds);
  }

  /** Stores what the rules of one batch queued. The counters are locked last, so batches cannot deadlock. */
  static async flush(
    db: Db,
    now: number,
    batch: Tx[],
  ): Promise<{ events?: CommittedEvents; jobs: number }> {
    const jobs = batch.flatMap((tx) => tx.#jobs);
    await insertAll(db, "jobs", jobs);

    const events = await Tx.#storeEvents(db, now, batch);

    const changed = [...new Set(batch.flatMap((tx) => tx.#changedMembers))];
    if (changed.length > 0) {
      const first = await reserveNumbers(db, "graphChanges", changed.length);
      await insertAll(
        db,
        "graphChanges",
        changed.map((userId, index) => ({ seq: first + index, createdAt: now, userId })),
      );
    }
    return { events, jobs: jobs.length };
  }

  static async #storeEvents(
    db: Db,
    now: number,
    batch: Tx[],
  ): Promise<CommittedEvents | undefined> {
    const events = batch.flatMap((tx) => tx.#events);
    if (events.length === 0) return undefined;
    const first = await reserveNumbers(db, "events", events.length);
    const lastSeq = first + events.length - 1;
    const stored = events.map(({ userId, name, payload }, index) => ({
      seq: first + index,
      createdAt: now,
      userId,
      name,
      payload,
    }));
    await insertAll(db, "events", stored);
    const rendered = new Map<number, MemberEvent>();
    // Only the last rule's, since a later one, such as a block, may change what an earlier one saw.
    const latest = (batch.at(-1) as Tx).#events;
    for (const [index, event] of latest.entries())
      if (event.rendered) rendered.set(lastSeq - latest.length + 1 + index, event.rendered);
    return { stored, rendered };
  }
}

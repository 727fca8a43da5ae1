import { newId } from "../ids.ts";
import { reserveNumbers } from "./counters.ts";
import type { Db } from "./database.ts";
import { fileEventsIfDue } from "./file-events.ts";
import { insertAll } from "./insert-all.ts";

/** An event or job, as far as storing one needs: its name, and the type of what it carries. */
export interface Named<Payload> {
  readonly name: string;
  readonly payloadType?: Payload;
}

/** All that a rule is given. It does no outside I/O, and runs no query but through `db`. */
export class Tx {
  readonly db: Db;
  readonly now: number;
  readonly #events: { userId: string; name: string; payload: string }[] = [];
  readonly #jobs: { id: string; name: string; payload: string; runAt: number; attempts: number }[] =
    [];
  readonly #changedMembers: string[] = [];

  constructor(db: Db, now: number) {
    this.db = db;
    this.now = now;
  }

  /** Adds an event to a member's log. The payload holds ids, never content. */
  publish<Payload>(event: Named<Payload>, userId: string, payload: NoInfer<Payload>): void {
    this.#events.push({ userId, name: event.name, payload: JSON.stringify(payload) });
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
  static async flush(db: Db, now: number, batch: Tx[]): Promise<{ events: number; jobs: number }> {
    const jobs = batch.flatMap((tx) => tx.#jobs);
    await insertAll(db, "jobs", jobs);

    const events = batch.flatMap((tx) => tx.#events);
    if (events.length > 0) {
      const first = await reserveNumbers(db, "events", events.length);
      await insertAll(
        db,
        "events",
        events.map((event, index) => ({ seq: first + index, createdAt: now, ...event })),
      );
      await fileEventsIfDue(db, first, first + events.length - 1);
    }

    const changed = [...new Set(batch.flatMap((tx) => tx.#changedMembers))];
    if (changed.length > 0) {
      const first = await reserveNumbers(db, "graphChanges", changed.length);
      await insertAll(
        db,
        "graphChanges",
        changed.map((userId, index) => ({ seq: first + index, createdAt: now, userId })),
      );
    }
    return { events: events.length, jobs: jobs.length };
  }
}

import { hash } from "node:crypto";
import { EventEmitter } from "node:events";
import { setImmediate } from "node:timers/promises";
import { CompiledQuery, sql } from "kysely";
import type { Clock } from "../clock.ts";
import { type Db, isPostgres } from "./database.ts";
import { EventFiler } from "./file-events.ts";
import { type CommittedEvents, Tx } from "./transaction.ts";

const MAX_BATCH = 500;

const SAVEPOINT = CompiledQuery.raw("savepoint write");
const RELEASE = CompiledQuery.raw("release savepoint write");
const UNDO = CompiledQuery.raw("rollback to savepoint write");

/** Applies many inputs with a few statements, and answers each in order with its result or its refusal. */
export type BulkRule<Input, Result> = (tx: Tx, inputs: Input[]) => Promise<(Result | Error)[]>;

interface Write {
  touched: readonly string[];
  rule: BulkRule<unknown, unknown>;
  input: unknown;
  outcome?: unknown;
  promise: PromiseWithResolvers<unknown>;
}

async function lockTouched(db: Db, batch: Write[]): Promise<void> {
  const names = batch.flatMap((write) => write.touched);
  if (names.length === 0) return;
  const keys = new Set(names.map((name) => hash("md5", name, "buffer").readIntBE(0, 6)));
  const inOrder = [...keys].sort((one, other) => one - other);
  await sql`select pg_advisory_xact_lock(key) from unnest(${inOrder}::bigint[]) as key`.execute(db);
}

/**
 * The one way to change the database. Concurrent writes share a commit, one's failure spares the
 * others, and none is answered before it is on disk.
 */
export class Writer extends EventEmitter<{ events: [CommittedEvents]; jobs: [] }> {
  readonly #db: Db;
  readonly #clock: Clock;
  readonly #queue: Write[] = [];
  readonly #filer = new EventFiler();
  #running: Promise<void> | undefined;

  constructor(db: Db, clock: Clock) {
    super();
    this.#db = db;
    this.#clock = clock;
  }

  /**
   * `touched` names the members, or any other shared thing, that the rule reads to decide or
   * changes. Two writes that name the same one never overlap, even in different processes.
   */
  readonly write = <Result>(
    touched: readonly string[],
    rule: (tx: Tx) => Promise<Result>,
  ): Promise<Result> => this.writeInBulk(touched, async (tx) => [await rule(tx)], undefined);

  /** Like `write`, but all the inputs of a batch that share this rule reach it in one call. */
  readonly writeInBulk = <Input, Result>(
    touched: readonly string[],
    rule: BulkRule<Input, Result>,
    input: Input,
  ): Promise<Result> => {
    const promise = Promise.withResolvers<unknown>();
    this.#queue.push({ touched, rule: rule as BulkRule<unknown, unknown>, input, promise });
    this.#running ??= this.#run();
    return promise.promise as Promise<Result>;
  };

  async [Symbol.asyncDispose](): Promise<void> {
    await this.#running;
  }

  async #run(): Promise<void> {
    while (this.#queue.length > 0) {
      // Lets the requests that have already arrived join this commit.
      await setImmediate();
      await this.#commit(this.#queue.splice(0, MAX_BATCH));
    }
    this.#running = undefined;
  }

  async #commit(batch: Write[]): Promise<void> {
    try {
      const stored = await this.#db.transaction().execute((db) => this.#apply(db, batch));
      if (stored.events) this.emit("events", stored.events);
      if (stored.jobs > 0) this.emit("jobs");
    } catch (error) {
      for (const { promise } of batch) promise.reject(error);
      return;
    }
    for (const { outcome, promise } of batch) {
      if (outcome instanceof Error) promise.reject(outcome);
      else promise.resolve(outcome);
    }
  }

  async #apply(db: Db, batch: Write[]): ReturnType<typeof Tx.flush> {
    if (isPostgres(db)) await lockTouched(db, batch);
    const now = this.#clock.now();
    const applied: Tx[] = [];
    const groups = [...Map.groupBy(batch, (write) => write.rule)];
    // The largest goes last, so that the events which it renders are still true at the commit.
    for (const [rule, writes] of groups.sort(([, one], [, other]) => one.length - other.length)) {
      const tx = new Tx(db, now);
      await db.executeQuery(SAVEPOINT);
      try {
        const outcomes = await rule(
          tx,
          writes.map((write) => write.input),
        );
        for (const [index, write] of writes.entries()) write.outcome = outcomes[index];
        applied.push(tx);
      } catch (error) {
        for (const write of writes) write.outcome = error;
        // A full disk ends the whole transaction, and is the error that everyone should hear of.
        await db.executeQuery(UNDO).catch(() => Promise.reject(error));
      }
      await db.executeQuery(RELEASE);
    }
    const queued = await Tx.flush(db, now, applied);
    if (queued.events) await this.#filer.fileIfDue(db, queued.events.stored);
    return queued;
  }
}

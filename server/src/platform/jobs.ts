import { HOUR, MINUTE, SECOND } from "@orbit/contract/time";
import type { Context } from "./context.ts";
import type { Tables } from "./database/tables/all.ts";
import type { Job } from "./feature.ts";
import { singleFlight } from "./single-flight.ts";

/** How long a job is left to the process that took it, before it counts as crashed. */
const LEASE_MS = 10 * MINUTE;

/** Runs the rows of the `jobs` table, so that a restart loses none and any process can take one. */
export class JobRunner {
  readonly #context: Context;
  readonly #jobs: Map<string, Job>;
  readonly #running = new Set<Promise<void>>();
  #stopped = false;

  constructor(context: Context, jobs: readonly Job[]) {
    this.#context = context;
    this.#jobs = new Map(jobs.map((job) => [job.name, job]));
  }

  async scheduleRecurring(): Promise<void> {
    await this.#context.write(["jobs"], async ({ db, now }) => {
      const rows = [...this.#jobs.values()]
        .filter((job) => job.everyMs)
        .map(({ name }) => ({ id: name, name, payload: "null", runAt: now, attempts: 0 }));
      await db
        .insertInto("jobs")
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
  }

  /** Starts what is due, a few at a time, so that one slow job holds up no other. */
  readonly startDue = singleFlight(async () => {
    const { db, clock } = this.#context;
    const free = this.#stopped ? 0 : 4 - this.#running.size;
    const due = await db
      .selectFrom("jobs")
      .selectAll()
      .where("runAt", "<=", clock.now())
      .orderBy("runAt")
      .limit(free)
      .execute();
    for (const row of due) {
      if (!(await this.#take(row))) continue;
      const run: Promise<void> = this.#run(row)
        .finally(() => this.#running.delete(run))
        .then(() => this.startDue())
        .catch((err: Error) => this.#context.log.warn({ err }, "could not reach the job queue"));
      this.#running.add(run);
    }
  });

  /** Resolves once nothing is due or running. */
  async drain(): Promise<void> {
    for (await this.startDue(); this.#running.size > 0; await this.startDue())
      await Promise.all(this.#running);
  }

  async [Symbol.asyncDispose](): Promise<void> {
    this.#stopped = true;
    await this.drain().catch(() => {});
  }

  #take({ id, runAt }: Tables["jobs"]): Promise<boolean> {
    return this.#context.write([`job:${id}`], async ({ db, now }) => {
      const taken = await db
        .updateTable("jobs")
        .set({ runAt: now + LEASE_MS })
        .where("id", "=", id)
        .where("runAt", "=", runAt)
        .executeTakeFirst();
      return taken.numUpdatedRows > 0;
    });
  }

  async #run({ id, name, payload, attempts }: Tables["jobs"]): Promise<void> {
    const job = this.#jobs.get(name);
    let next = { waitMs: job?.everyMs, attempts: 0 };
    try {
      if (!job) throw new Error("No such job");
      await job.run(this.#context, JSON.parse(payload));
    } catch (err) {
      this.#context.log.error({ err, job: name }, "job failed");
      next = { waitMs: Math.min(HOUR, 5 * SECOND * 2 ** attempts), attempts: attempts + 1 };
    }
    await this.#context.write([`job:${id}`], async ({ db, now }) => {
      if (next.waitMs === undefined) await db.deleteFrom("jobs").where("id", "=", id).execute();
      else
        await db
          .updateTable("jobs")
          .set({ runAt: now + next.waitMs, attempts: next.attempts })
          .where("id", "=", id)
          .execute();
    });
  }
}

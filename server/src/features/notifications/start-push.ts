import { SECOND } from "@orbit/contract/time";
import type { Context } from "#platform/context";
import { readCounter } from "#platform/database/counters";
import { EVENTS_PER_READ } from "#platform/events/event-log";
import type { Hub } from "#platform/events/hub";
import { singleFlight } from "#platform/single-flight";
import { sendPushes } from "./jobs.ts";
import { OpenSockets } from "./open-sockets.ts";
import { PUSH_LIFE_MS } from "./push.ts";
import { pushServices } from "./services.ts";

/** Time for every process to record its sockets, and for the member to read on another device. */
export const PUSH_DELAY_MS = 2 * SECOND;

export interface RunningPush extends AsyncDisposable {
  /** Records this process's sockets, and queues pushes for the events since the cursor. */
  catchUp(): Promise<void>;
}

/** Moves the cursor over the next stretch of the log, and says whether more may follow. */
async function claimStretch({ db, write, clock }: Context): Promise<boolean> {
  const { seq: after } = await db.selectFrom("pushCursor").select("seq").executeTakeFirstOrThrow();
  const events = await db
    .selectFrom("events")
    .select(["seq", "createdAt"])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("pushAddresses")
          .select("userId")
          .whereRef("pushAddresses.userId", "=", "events.userId"),
      ).as("reachable"),
    )
    .where("seq", ">", after)
    .orderBy("seq")
    .limit(EVENTS_PER_READ)
    .execute();
  const upTo = events.at(-1)?.seq;
  if (upTo === undefined) return false;
  const oldest = clock.now() - PUSH_LIFE_MS;
  const worthSending = events.some(({ reachable, createdAt }) => reachable && createdAt > oldest);
  return write(["pushCursor"], async (tx) => {
    // Of the processes that read the same stretch, one moves the cursor.
    const { numUpdatedRows } = await tx.db
      .updateTable("pushCursor")
      .set({ seq: upTo })
      .where("seq", "=", after)
      .executeTakeFirst();
    if (numUpdatedRows && worthSending)
      tx.enqueue(sendPushes, { after, upTo }, tx.now + PUSH_DELAY_MS);
    return events.length === EVENTS_PER_READ;
  });
}

/** Push follows the event log, so the writes that cause it do no extra work. Undefined while it is off. */
export async function startPush(context: Context, hub: Hub): Promise<RunningPush | undefined> {
  const { expo, webKey } = pushServices(context.settings);
  if (!expo && !webKey) return undefined;
  await context.write(["pushCursor"], async ({ db }) => {
    await db
      .insertInto("pushCursor")
      .values({ id: 1, seq: await readCounter(db, "events") })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

  const sockets = new OpenSockets(context, hub);
  let stopped = false;
  const catchUp = singleFlight(async () => {
    do await sockets.record();
    while (!stopped && (await claimStretch(context)));
  });
  return {
    catchUp,
    async [Symbol.asyncDispose](): Promise<void> {
      stopped = true;
      // If the database is gone, this process's sockets lapse by themselves.
      await catchUp()
        .then(() => sockets.withdraw())
        .catch(() => {});
    },
  };
}

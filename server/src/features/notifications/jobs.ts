import { MINUTE, SECOND } from "@orbit/contract/time";
import type { Context } from "#platform/context";
import type { Job } from "#platform/feature";
import { dropDeadAddresses } from "./addresses.ts";
import { duePushes, type Stretch } from "./due-pushes.ts";
import { failedReceipts, isDeadToken, MESSAGES_PER_REQUEST, sendByExpo } from "./expo-push.ts";
import { collapseKeyOf, type Outcome, PUSH_LIFE_MS, type Push } from "./push.ts";
import { sendByWebPush } from "./web-push.ts";

const RETRY_AFTER_MS = [10 * SECOND, MINUTE, 5 * MINUTE, 30 * MINUTE];
const RECEIPTS_AFTER_MS = 15 * MINUTE;

interface Sending extends Stretch {
  /** On a retry: how many tries came before, and the keys of the pushes that are still to go. */
  retry?: { tries: number; left: string[] };
}

function logFailures({ log }: Context, codes: string[]): void {
  for (const [code, { length }] of Map.groupBy(codes, String))
    log.warn({ code, count: length }, "a push service did not deliver");
}

async function send({ settings }: Context, pushes: Push[]): Promise<Outcome[]> {
  const { expo = [], web = [] } = Object.groupBy(pushes, ({ device }) => device.service);
  return (await Promise.all([sendByExpo(settings, expo), sendByWebPush(settings, web)])).flat();
}

/** Drops dead addresses, and queues what follows: Expo's receipts, and another try. */
async function settle(
  context: Context,
  sending: Sending,
  outcomes: Outcome[],
  sentAt: number,
): Promise<void> {
  logFailures(
    context,
    outcomes.flatMap((outcome) => ("code" in outcome ? outcome.code : [])),
  );
  const dead = outcomes.filter(({ result }) => result === "dead");
  await dropDeadAddresses(
    context,
    dead.map(({ push }) => push.device.signInId),
    sentAt,
  );
  const later = outcomes.filter((outcome) => outcome.result === "later");
  const receipts = outcomes.flatMap((outcome) =>
    "receiptId" in outcome ? [[outcome.receiptId, outcome.push.device.signInId]] : [],
  );
  await context.write([], async (tx) => {
    if (receipts.length > 0) {
      const signInIds = Object.fromEntries(receipts);
      tx.enqueue(readReceipts, { sentAt, signInIds }, sentAt + RECEIPTS_AFTER_MS);
    }
    const tries = sending.retry?.tries ?? 0;
    const pause = RETRY_AFTER_MS[tries];
    if (later.length === 0 || pause === undefined) return;
    const left = later.map(({ push }) => collapseKeyOf(push));
    const waitMs = Math.min(
      PUSH_LIFE_MS,
      Math.max(pause, ...later.map(({ waitMs = 0 }) => waitMs)),
    );
    tx.enqueue(sendPushes, { ...sending, retry: { tries: tries + 1, left } }, tx.now + waitMs);
  });
}

export const sendPushes: Job<Sending> = {
  name: "sendPushes",
  async run(context: Context, sending: Sending): Promise<void> {
    const sentAt = context.clock.now();
    const left = sending.retry?.left;
    const pushes = (await duePushes(context, sending)).filter(
      (push) => left?.includes(collapseKeyOf(push)) ?? true,
    );
    while (pushes.length > 0) {
      const outcomes = await send(context, pushes.splice(0, MESSAGES_PER_REQUEST));
      await settle(context, sending, outcomes, sentAt);
    }
  },
};

interface Receipts {
  sentAt: number;
  /** By receipt id. */
  signInIds: Record<string, string>;
}

/** A ticket says only that Expo took the push. Apple's or Google's answer comes in its receipt. */
export const readReceipts: Job<Receipts> = {
  name: "readPushReceipts",
  async run(context: Context, { sentAt, signInIds }: Receipts): Promise<void> {
    const { settings, clock } = context;
    // Expo keeps a receipt for a day, which also ends this job's retries.
    if (!settings.ORBIT_EXPO_PUSH || clock.now() > sentAt + PUSH_LIFE_MS) return;
    const failed = await failedReceipts(settings, Object.keys(signInIds));
    logFailures(
      context,
      failed.map(([, code]) => code).filter((code) => !isDeadToken(code)),
    );
    const dead = failed.flatMap(([id, code]) => (isDeadToken(code) && signInIds[id]) || []);
    await dropDeadAddresses(context, dead, sentAt);
  },
};

import { chatLimits } from "@orbit/contract/api/chat";
import { DAY } from "@orbit/contract/time";
import { LRUCache } from "lru-cache";
import { countAttempt } from "#features/accounts/attempts";
import type { Context } from "#platform/context";

/** Text is counted in the database this much at a time, so that hardly any message waits for it. */
const PORTION = 250_000;

/** What each member has sent through this process since their last portion. */
const tallies = new LRUCache<string, { sent: number; counting?: Promise<void> }>({ max: 20_000 });

/** Counts a message toward its sender's day, or refuses it. Messages pass in the order they came. */
export async function allowMessage(context: Context, userId: string, text: string): Promise<void> {
  const tally = tallies.get(userId) ?? { sent: 0 };
  tallies.set(userId, tally);
  while (tally.sent >= PORTION) {
    const max = chatLimits.textPerDay / PORTION;
    tally.counting ??= countAttempt(context, [
      { name: `messages ${userId}`, max, windowMs: DAY, refusal: "messageLimit" },
    ])
      .then(() => {
        tally.sent -= PORTION;
      })
      .finally(() => {
        tally.counting = undefined;
      });
    await tally.counting;
  }
  tally.sent += Math.max(text.length, chatLimits.leastCounted);
}

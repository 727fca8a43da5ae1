import { chatLimits } from "@orbit/contract/api/chat";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { say, startChat, threadOf } from "#testing/chat";
import { allowMessage } from "./allowance.ts";

const LONGEST = "x".repeat(chatLimits.text);
const A_DAYS_WORTH = chatLimits.textPerDay / LONGEST.length;

test("past a day's text a member waits for the next day, and nobody else does", async () => {
  const { server, ana, ben, id } = await startChat();
  const passed: number[] = [];
  for (let sent = 0; sent < 1.02 * A_DAYS_WORTH; ) {
    const burst = Array.from({ length: 200 }, async () => {
      const number = sent++;
      await allowMessage(server.context, ana.id, LONGEST);
      passed.push(number);
    });
    await Promise.allSettled(burst);
  }
  expect(passed.length).toBeGreaterThanOrEqual(A_DAYS_WORTH);
  expect(passed.length).toBeLessThan(1.01 * A_DAYS_WORTH);
  expect(passed).toEqual([...passed.keys()]);

  await expect(say(ana, ben, "Too many")).rejects.toMatchObject({
    status: 429,
    code: "messageLimit",
    retryAt: expect.any(Number),
  });
  await say(ben, ana, "Mine pass");
  server.clock.advance(DAY);
  await say(ana, ben, "Next day");
  expect(await threadOf(ben, id)).toMatchObject([{ text: "Mine pass" }, { text: "Next day" }]);
});

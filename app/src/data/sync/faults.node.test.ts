import { expect, test } from "vitest";
import { expectAgreement, expectWholeHistory } from "../../../testing/faults/checks.ts";
import { faults } from "../../../testing/faults/faults.ts";
import { Trial } from "../../../testing/faults/trial.ts";

const messages = Number(process.env.FAULT_MESSAGES ?? 600);
const seed = Number(process.env.FAULT_SEED ?? 2027);
/** Each round brings on every fault once, and ends with a check. */
const rounds = Math.min(40, Math.ceil(messages / 300));

test(`${messages} messages arrive once and in order through every fault (seed ${seed})`, {
  timeout: 300_000 + 30 * messages,
}, async () => {
  await using trial = new Trial(seed);
  await trial.start();
  const plan = Object.entries(faults);
  for (let round = 0; round < rounds; round++) {
    const shuffled = plan
      .map((entry) => ({ entry, place: trial.random() }))
      .sort((one, other) => one.place - other.place);
    for (const [index, { entry }] of shuffled.entries()) {
      const [name, bringOn] = entry;
      await bringOn(trial, trial.pick(trial.devices));
      trial.count(name);
      const due = (messages * (round + (index + 1) / plan.length)) / rounds;
      while (trial.expected.size < due) await trial.step();
    }
    await expectAgreement(trial);
  }
  await expectWholeHistory(trial);

  expect(Object.keys(trial.counts).sort()).toEqual(
    [
      ...Object.keys(faults),
      "answer lost on the socket",
      ...["request lost", "reply lost after commit", "echo before reply"],
      ...["reaction", "unsend", "mute", "photo"],
    ].sort(),
  );
  if (process.env.FAULT_MESSAGES) console.table({ messages: trial.expected.size, ...trial.counts });
});

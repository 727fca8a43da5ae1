import { chatLimits } from "@orbit/contract/api/chat";
import { connectionRoutes } from "@orbit/contract/api/connections";
import { introductionRoutes } from "@orbit/contract/api/introductions";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { deleteMe } from "#testing/contacts";
import { report, startCase } from "#testing/safety";
import { connect } from "#testing/ties";

/** Ana, Ben and Cy in a chain, so that Ben is the mutual connection of the other two. */
async function startChain() {
  const started = await startCase();
  const cy = await started.server.join("Cy");
  await connect(started.ben, cy);
  async function notesIn(reporter, target) {
    const params = await report(reporter, target);
    return (await started.mo.call(moderationRoutes.report, { params })).evidence.notes;
  }
  return { ...started, cy, notesIn };
}

test("asking again hides no earlier note, and nor does leaving, for as long as notes are held", async () => {
  const { server, ana, cy, notesIn } = await startChain();
  for (const note of ["A threat", "Hello", "Hello"]) {
    const { id } = await cy.call(connectionRoutes.request, { body: { toId: ana.id, note } });
    await cy.call(connectionRoutes.cancel, { params: { id } });
    server.clock.advance(1);
  }
  expect(await notesIn(ana, cy)).toEqual(["A threat", "Hello"]);

  await deleteMe(cy);
  expect(await notesIn(ana, cy)).toEqual(["A threat", "Hello"]);
  server.clock.advance(chatLimits.unsentKeptDays * DAY);
  expect(await notesIn(ana, cy)).toEqual([]);
});

test("a report takes the notes on introductions that its reporter was sent, and no others", async () => {
  const { ana, ben, cy, notesIn } = await startChain();
  await cy.call(introductionRoutes.ask, {
    body: { introducerId: ben.id, personId: ana.id, note: "For Ben alone" },
  });
  await ben.call(introductionRoutes.introduce, {
    body: { oneId: ana.id, otherId: cy.id, note: "For both" },
  });
  expect(await notesIn(ben, cy)).toEqual(["For Ben alone"]);
  expect(await notesIn(ana, cy)).toEqual([]);
  expect([await notesIn(ana, ben), await notesIn(cy, ben)]).toEqual([["For both"], ["For both"]]);
});

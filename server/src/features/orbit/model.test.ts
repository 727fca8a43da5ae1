import { connectionRoutes } from "@orbit/contract/api/connections";
import { introductionRoutes } from "@orbit/contract/api/introductions";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { expect, test } from "vitest";
import { accountMoves, finish, signUp } from "#testing/model/account-moves";
import { introductionMoves } from "#testing/model/introduction-moves";
import { pairsIn } from "#testing/model/move";
import { situations } from "#testing/model/situations";
import { tieMoves } from "#testing/model/tie-moves";
import { World } from "#testing/model/world";
import { openTestServer } from "#testing/test-server";
import { makeModerator } from "#testing/ties";

/** Together they reach every case. After changing a move, try others with MODEL_SEEDS. */
const SEEDS = [1, 4, 7];
const STEPS = 300;
const FOUNDERS = 8;
/** These only add ties, so that the rest has a community to work on. */
const OPENING_STEPS = 50;

const moves = Object.entries({ ...accountMoves, ...tieMoves, ...introductionMoves });
const byWeight = moves.flatMap((entry) => Array(entry[1].weight).fill(entry));
const joining = byWeight.filter(([name]) => /^(request|accept)$|^(save|share)/.test(name));

async function orbitOf(viewer, limit) {
  const cards = [];
  for (let cursor: string | undefined | null; cursor !== null; ) {
    const page = await viewer.call(orbitRoutes.list, { query: { limit, cursor } });
    for (const { firstName: name, kind, mutualCount } of page.items)
      cards.push({ name, kind, mutualCount });
    cursor = page.nextCursor;
  }
  return cards;
}

async function checkInbox(world, viewer, story) {
  const { items: requests } = await viewer.call(connectionRoutes.incoming);
  const waiting = world.requests.filter(({ from, to }) => to === viewer && world.kind(to, from));
  waiting.reverse();
  expect(
    requests.map((request) => request.fromId),
    story,
  ).toEqual(waiting.map(({ from }) => from.id));
  for (const [place, request] of waiting.entries()) request.id = requests[place].id;

  const { items: sent } = await viewer.call(connectionRoutes.sent);
  expect(sent.map(({ toId, person }) => [toId, person.avatarUrl !== null]).sort(), story).toEqual(
    world
      .sentBy(viewer)
      .map(({ to }) => [to.id, Boolean(world.kind(viewer, to))])
      .sort(),
  );

  const { items: offers } = await viewer.call(introductionRoutes.offered);
  expect(offers.map(({ id, accepted }) => ({ id, accepted })).reverse(), story).toEqual(
    world.offers(viewer).map(({ id, yes }) => ({ id, accepted: yes.has(viewer) })),
  );
}

/** Plays one random history against a new server, and returns the cases and situations that it reached. */
async function play(seed: number) {
  await using server = await openTestServer();
  const random = xoroshiro128plus(seed);
  const pick = (choices) => choices[uniformInt(random, 0, choices.length - 1)];
  const world = new World();
  const stage = { world, server, moderator: await server.join("Moderator") };
  await makeModerator(stage.moderator);
  while (world.people.length < FOUNDERS) await finish(stage, await signUp(stage));

  const reached = new Set<string>();
  const history: string[] = [];
  while (world.step < STEPS) {
    // Some cases are possible only for a step or two, so one that is new goes first half the time.
    const untried = moves.flatMap(([name, move]) =>
      move
        .steps(stage)
        .flatMap((step) =>
          reached.has(`${name} ${step.case}`) ? [] : [[name, { steps: () => [step] }]],
        ),
    );
    const later = untried.length > 0 && pick([true, false]) ? untried : byWeight;
    const [name, move] = pick(world.step < OPENING_STEPS ? joining : later);
    const cases = [...Map.groupBy(move.steps(stage), (step) => step.case).values()];
    if (cases.length === 0) continue;
    const step = pick(pick(cases));
    world.step++;
    reached.add(`${name} ${step.case}`);
    history.push(`${name} ${step.who.map((person) => person.name)} ${step.case}`);
    const story = `Seed ${seed}:\n${history.join("\n")}\n`;

    const refusal = await step.take().then(
      () => false,
      (error) => error.code ?? error,
    );
    expect(refusal, story).toBe(step.refusal ?? false);
    await server.jobs.drain();

    const pageSize = pick([2, 3, 5, 50]);
    await Promise.all(
      world.active.map(async (viewer) => {
        const seenBy = `${story}as ${viewer.name} sees it`;
        expect(await orbitOf(viewer, pageSize), seenBy).toEqual(world.orbit(viewer));
        if (step.who.includes(viewer)) await checkInbox(world, viewer, seenBy);
      }),
    );
    for (const [situation, holds] of Object.entries(situations))
      if (pairsIn(world).some((pair) => holds(world, ...pair))) reached.add(situation);
  }
  return reached;
}

test("after each step of a random history, every orbit is what the rules say", async () => {
  const reached = (await Promise.all(SEEDS.map(play))).reduce((all, one) => all.union(one));
  const wanted = moves.flatMap(([name, { cases }]) => cases.map((each) => `${name} ${each}`));
  expect([...wanted, ...Object.keys(situations)].filter((each) => !reached.has(each))).toEqual([]);
});

// MODEL_SEEDS=7,8,9 plays further histories.
test.for(process.env.MODEL_SEEDS?.split(",").map(Number) ?? [])("the history of seed %i", (seed) =>
  play(seed),
);

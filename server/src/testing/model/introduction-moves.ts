import { introductionRoutes as routes } from "@orbit/contract/api/introductions";
import { type Move, pairsIn, type Step } from "./move.ts";
import { type Introduction, isPair, type Person, type World } from "./world.ts";

/** Each member with two different people whom they see as connections. */
function triosIn(world: World): [Person, Person, Person][] {
  const linked = pairsIn(world).filter(([by, one]) => world.kind(by, one) === "connected");
  return linked.flatMap(([by, one]) =>
    linked.flatMap(([also, other]): [Person, Person, Person][] =>
      also === by && other !== one ? [[by, one, other]] : [],
    ),
  );
}

function introductionCase(world: World, by: Person, one: Person, other: Person): string {
  const links = [one, other].map((end) => world.connection(by, end)?.quietBy);
  if (links.some((quietBy) => quietBy?.has(by))) return "own chat-only";
  if (links.some((quietBy) => quietBy?.size)) return "their chat-only";
  if (world.blocked(one, other)) return "blocked";
  if (world.connection(one, other)) return "connected already";
  if (world.mustWait(one, other) || world.mustWait(other, one)) return "cooldown";
  return world.kind(one, other) && world.kind(other, one) ? "open" : "hidden";
}

function introductions(world: World): Step[] {
  return triosIn(world).map(([by, one, other]) => {
    const name = introductionCase(world, by, one, other);
    return {
      case: name,
      who: [by, one, other],
      refusal: name === "own chat-only" && "chatOnly",
      async take(): Promise<void> {
        const { id } = await by.call(routes.introduce, {
          body: { oneId: one.id, otherId: other.id },
        });
        if (world.introductions.some((made) => made.by === by && isPair(made.pair, one, other)))
          return;
        const unanswered = { yes: new Map(), closedTo: new Set<Person>() };
        world.introductions.push({ id, by, pair: [one, other], day: world.day, ...unanswered });
      },
    };
  });
}

/** Each introduction with each of its active people, and the person whom they would meet. */
function sidesIn(world: World): [Introduction, Person, Person][] {
  return world.introductions.flatMap((introduction) =>
    pairsIn(world)
      .filter(
        ([one, other]) => isPair(introduction.pair, one, other) && !world.connection(one, other),
      )
      .map(([one, other]): [Introduction, Person, Person] => [introduction, one, other]),
  );
}

function acceptances(world: World, quiet: boolean): Step[] {
  return sidesIn(world).map(([introduction, one, other]) => {
    const { id, yes } = introduction;
    const open = world.offers(one).includes(introduction);
    return {
      case: open ? (yes.has(other) ? "second" : "first") : "withheld",
      who: [one, other],
      refusal: !open && "notFound",
      async take(): Promise<void> {
        await one.call(routes.accept, { params: { id }, body: { quiet } });
        yes.set(one, quiet);
        if (yes.has(other))
          world.connect(
            one,
            other,
            [one, other].filter((end) => yes.get(end)),
          );
      },
    };
  });
}

export const introductionMoves: Record<string, Move> = {
  introduce: {
    weight: 5,
    cases: ["open"],
    steps: ({ world }) => introductions(world).filter((step) => step.case === "open"),
  },
  awkwardIntroduction: {
    weight: 7,
    cases: [
      "own chat-only",
      "their chat-only",
      "blocked",
      "connected already",
      "cooldown",
      "hidden",
    ],
    steps: ({ world }) => introductions(world).filter((step) => step.case !== "open"),
  },
  acceptIntroduction: {
    weight: 9,
    cases: ["first", "second", "withheld"],
    steps: ({ world }) => acceptances(world, false),
  },
  acceptIntroductionQuietly: {
    weight: 3,
    cases: ["first", "second"],
    steps: ({ world }) => acceptances(world, true),
  },
  declineIntroduction: {
    weight: 2,
    cases: [""],
    steps: ({ world }) =>
      sidesIn(world)
        .filter(([introduction, one]) => world.offers(one).includes(introduction))
        .map(([{ id, yes, closedTo }, one, other]) => ({
          case: "",
          who: [one, other],
          async take(): Promise<void> {
            await one.call(routes.decline, { params: { id } });
            yes.delete(one);
            closedTo.add(one);
          },
        })),
  },
  askForIntroduction: {
    weight: 3,
    cases: ["asked", "notFound"],
    steps: ({ world }) =>
      triosIn(world).map(([by, asker, person]) => {
        const refusal = world.canBeIntroduced(asker, person, by)
          ? (world.mustWait(asker, person) && "cooldown") || (asker.paused && "paused")
          : "notFound";
        return {
          case: refusal || "asked",
          who: [asker, by, person],
          refusal,
          take: () =>
            asker.call(routes.ask, { body: { introducerId: by.id, personId: person.id } }),
        };
      }),
  },
};

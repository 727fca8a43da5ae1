import { connectionRoutes as routes } from "@orbit/contract/api/connections";
import { invitationRoutes } from "@orbit/contract/api/invitations";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { type Move, pairsIn, type Step } from "./move.ts";
import type { Person, Request, World } from "./world.ts";

/** An invitation's request is sent by the server, so its id is learnt from the recipient's list. */
function answerable(world: World, by: "from" | "to"): (Request & { id: string })[] {
  return world.requests.filter(
    (request): request is Request & { id: string } =>
      request.id !== undefined && request[by].status === "active",
  );
}

function answer(world: World, verb: "accept" | "decline", quiet = false): Step[] {
  return answerable(world, "to").map(({ id, from, to }) => {
    const seen = world.kind(to, from);
    return {
      case: seen ? (quiet ? "chat-only" : "") : "unseen sender",
      who: [to, from],
      refusal: !seen && "notFound",
      async take(): Promise<void> {
        if (verb === "accept") {
          await to.call(routes.accept, { params: { id }, body: { quiet } });
          return world.connect(to, from, quiet ? [to] : []);
        }
        await to.call(routes.decline, { params: { id } });
        world.requests = world.requests.filter((request) => request.id !== id);
        world.declines.push({ from, to, day: world.day });
      },
    };
  });
}

/** A move between a member and anyone for whom `caseOf` names a case. */
function between(
  weight: number,
  cases: string[],
  caseOf: (world: World, one: Person, other: Person) => string | false | undefined,
  take: (world: World, one: Person, other: Person) => Promise<void>,
  refusals: Record<string, Step["refusal"]> = {},
): Move {
  return {
    weight,
    cases,
    steps: ({ world }) =>
      pairsIn(world).flatMap(([one, other]) => {
        const name = caseOf(world, one, other);
        if (typeof name !== "string") return [];
        const refusal = refusals[name];
        return { case: name, who: [one, other], refusal, take: () => take(world, one, other) };
      }),
  };
}

async function request(world: World, from: Person, to: Person): Promise<void> {
  world.send(from, to, (await from.call(routes.request, { body: { toId: to.id } })).id);
}

function requestCase(world: World, from: Person, to: Person): string {
  return world.kind(from, to) ? world.fateOfRequest(from, to) : "unseen";
}

export const tieMoves: Record<string, Move> = {
  request: between(
    14,
    ["sent", "sent after a decline"],
    (world, from, to) =>
      requestCase(world, from, to) === "sent" &&
      (world.declines.some((no) => no.from === from && no.to === to)
        ? "sent after a decline"
        : "sent"),
    request,
  ),
  awkwardRequest: between(
    8,
    ["unseen", "repeat", "crossing", "cooldown", "paused"],
    (world, from, to) => requestCase(world, from, to) !== "sent" && requestCase(world, from, to),
    request,
    { unseen: "notFound", cooldown: "cooldown", paused: "paused" },
  ),
  accept: {
    weight: 14,
    cases: ["", "unseen sender"],
    steps: ({ world }) => answer(world, "accept"),
  },
  acceptQuietly: {
    weight: 1,
    cases: ["chat-only"],
    steps: ({ world }) => answer(world, "accept", true),
  },
  decline: { weight: 3, cases: [""], steps: ({ world }) => answer(world, "decline") },
  cancel: {
    weight: 2,
    cases: [""],
    steps: ({ world }) =>
      answerable(world, "from").map(({ id, from, to }) => ({
        case: "",
        who: [from, to],
        async take(): Promise<void> {
          await from.call(routes.cancel, { params: { id } });
          world.requests = world.requests.filter((request) => request.id !== id);
        },
      })),
  },
  quiet: between(
    3,
    ["on", "off", "both"],
    (world, one, other) => {
      const quietBy = other.status === "active" && world.connection(one, other)?.quietBy;
      return quietBy && (quietBy.has(one) ? "off" : quietBy.has(other) ? "both" : "on");
    },
    async (world, one, other) => {
      const quietBy = world.connection(one, other)?.quietBy;
      const quiet = !quietBy?.delete(one);
      await one.call(routes.setQuiet, { params: { personId: other.id }, body: { quiet } });
      if (quiet) quietBy?.add(one);
    },
  ),
  disconnect: between(
    2,
    ["connected", "not connected"],
    (world, one, other) => (world.connection(one, other) ? "connected" : "not connected"),
    async (world, one, other) => {
      await one.call(routes.disconnect, { params: { personId: other.id } });
      if (world.connection(one, other)) world.part(one, other);
    },
  ),
  block: between(
    5,
    ["connected", "requester", "contact", "secondDegree"],
    (world, one, other) => world.kind(one, other),
    async (world, one, other) => {
      await one.call(safetyRoutes.block, { params: { personId: other.id } });
      const theirs = world.request(other, one);
      world.part(one, other, world.connection(one, other) ? [one, other] : [one]);
      if (theirs) world.untold.push(theirs);
      one.blocks.add(other);
    },
  ),
  unblock: between(
    3,
    [""],
    (_, one, other) => one.blocks.has(other) && "",
    async (world, one, other) => {
      await one.call(safetyRoutes.unblock, { params: { personId: other.id } });
      one.blocks.delete(other);
      world.untold = world.untold.filter(({ from, to }) => from !== other || to !== one);
    },
  ),
  invite: between(
    6,
    ["newcomer", "paused", "blocked", "hiding", "sent", "crossing", "cooldown"],
    (world, inviter, guest) => {
      if (guest.status !== "active") return guest.status === "unfinished" && "newcomer";
      if (guest.paused) return "paused";
      if (world.blocked(inviter, guest)) return "blocked";
      if (guest.hidesFrom.has(inviter.phone)) return "hiding";
      return world.fateOfRequest(guest, inviter);
    },
    async (world, inviter, guest) => {
      const { id: code } = await inviter.call(invitationRoutes.create, { body: {} });
      await guest.call(invitationRoutes.accept, { params: { code } });
      if (guest.status === "active") world.send(guest, inviter);
      else guest.invitedBy.push({ inviter, day: world.day });
    },
    { paused: "paused" },
  ),
};

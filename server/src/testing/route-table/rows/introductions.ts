import { introductionRoutes as routes } from "@orbit/contract/api/introductions";
import type { RawInput } from "@orbit/contract/client";
import type { Cast } from "../cast.ts";
import { everyone, members, ok, onlyFor, type Row, row, type Turn } from "../row.ts";

type Made = { id: string };

/** The owner's connection introduces the owner and the second degree. */
function introduce({ connection, owner, secondDegree }: Cast): Promise<Made> {
  return connection.call(routes.introduce, { body: { oneId: owner.id, otherId: secondDegree.id } });
}

function ask({ connection, owner, secondDegree }: Cast): Promise<Made> {
  return owner.call(routes.ask, {
    body: { introducerId: connection.id, personId: secondDegree.id },
  });
}

const idOf = ({ prepared }: Turn<Made>): string => prepared.id;
const named = (turn: Turn<Made>): RawInput => ({ params: { id: idOf(turn) } });
const introduced = ok("secondDegree", "owner");

export const introductions: Row[] = [
  {
    route: routes.introduce,
    input: ({ owner, secondDegree }) => ({ body: { oneId: owner.id, otherId: secondDegree.id } }),
    statuses: members(404, ok("connection")),
  },
  {
    route: routes.introduce,
    byOwner: true,
    input: ({ subject, connection }) => ({ body: { oneId: subject.id, otherId: connection.id } }),
    statuses: everyone(404, { chatOnly: 409, connection: 400 }),
  },
  row({
    route: routes.offered,
    prepare: introduce,
    statuses: members(200),
    holds: (turn, role) => [role in introduced && idOf(turn)],
    lacks: (turn, role) => [!(role in introduced) && idOf(turn)],
  }),
  row({
    route: routes.made,
    prepare: introduce,
    statuses: members(200),
    ...onlyFor("connection", idOf),
  }),
  row({
    route: routes.accept,
    prepare: introduce,
    input: named,
    statuses: members(404, introduced),
  }),
  row({
    route: routes.decline,
    prepare: introduce,
    input: named,
    statuses: members(404, introduced),
  }),
  {
    route: routes.ask,
    input: ({ connection, owner }) => ({
      body: { introducerId: connection.id, personId: owner.id },
    }),
    statuses: members(404, ok("secondDegree")),
  },
  row({ route: routes.asks, prepare: ask, statuses: members(200), ...onlyFor("connection", idOf) }),
  row({ route: routes.sentAsks, prepare: ask, statuses: members(200), ...onlyFor("owner", idOf) }),
  row({
    route: routes.dropAsk,
    prepare: ask,
    input: named,
    statuses: members(404, ok("connection", "owner")),
  }),
];

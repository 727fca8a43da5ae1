import { connectionRoutes as routes } from "@orbit/contract/api/connections";
import type { RawInput } from "@orbit/contract/client";
import {
  connected,
  everyone,
  members,
  ok,
  onlyFor,
  type Row,
  seenByOwner,
  seeOwner,
  type Turn,
} from "../row.ts";

const ask = ({ subject }: Turn): RawInput => ({ body: { toId: subject.id } });
const pending = ({ requestId }: Turn): RawInput => ({ params: { id: requestId } });
const person = ({ subject }: Turn): RawInput => ({ params: { personId: subject.id } });
const quiet = (turn: Turn): RawInput => ({ ...person(turn), body: { quiet: true } });

export const connections: Row[] = [
  {
    route: routes.request,
    input: ask,
    statuses: members(404, { ...seeOwner, paused: 409 }),
    holds: (_, role) => [role in connected ? "accepted" : "pending"],
  },
  {
    route: routes.request,
    byOwner: true,
    input: ask,
    statuses: everyone(404, seenByOwner),
    holds: (_, role) => [role === "requester" && "accepted"],
  },
  { route: routes.incoming, statuses: members(200), ...onlyFor("owner", (cast) => cast.requestId) },
  { route: routes.sent, statuses: members(200), ...onlyFor("requester", (cast) => cast.requestId) },
  {
    route: routes.accept,
    input: pending,
    statuses: members(404, ok("owner")),
    holds: () => ["accepted"],
  },
  {
    route: routes.decline,
    input: pending,
    statuses: members(404, ok("owner")),
    holds: () => ["declined"],
  },
  {
    route: routes.hide,
    input: pending,
    statuses: members(404, ok("owner")),
    holds: () => ["pending"],
  },
  {
    route: routes.cancel,
    input: pending,
    statuses: members(404, ok("requester")),
    holds: () => ["cancelled"],
  },
  { route: routes.setQuiet, input: quiet, statuses: members(404, connected) },
  { route: routes.setQuiet, byOwner: true, input: quiet, statuses: everyone(404, connected) },
  { route: routes.disconnect, input: person, statuses: members(200), worksFor: connected },
  {
    route: routes.disconnect,
    byOwner: true,
    input: person,
    statuses: everyone(200),
    worksFor: { ...connected, ...ok("suspended") },
  },
];

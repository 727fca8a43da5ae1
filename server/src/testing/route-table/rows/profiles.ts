import { profileRoutes as routes } from "@orbit/contract/api/profiles";
import type { TestMember } from "../../members.ts";
import { factsOf, type Person } from "../cast.ts";
import {
  connected,
  everyone,
  members,
  type Row,
  seenByOwner,
  seeOwner,
  unsuspended,
} from "../row.ts";

async function rewritten({ call, photos, firstName }: TestMember): Promise<object> {
  // A suspended member cannot read theirs, and is refused before the date matters.
  const own = await call(routes.own).catch(() => undefined);
  return { firstName, birthDate: own?.birthDate, photos, bio: "Rewritten" };
}

export const profiles: Row[] = [
  {
    route: routes.own,
    statuses: unsuspended(200),
    holds: (_, role) => [factsOf(role as Person).birthDate, factsOf(role as Person).onlyMe],
  },
  {
    route: routes.save,
    input: async ({ caller }) => ({ body: await rewritten(caller) }),
    statuses: unsuspended(200),
    holds: () => ["Rewritten"],
  },
  {
    route: routes.complete,
    input: () => ({ body: { acceptTerms: true } }),
    statuses: unsuspended(200),
  },
  {
    route: routes.person,
    input: ({ subject }) => ({ params: { id: subject.id } }),
    statuses: members(404, seeOwner),
    holds: (_, role) => [
      factsOf("owner").bio,
      role in connected && factsOf("owner").forConnections,
    ],
  },
  {
    route: routes.person,
    byOwner: true,
    input: ({ subject }) => ({ params: { id: subject.id } }),
    statuses: everyone(404, seenByOwner),
    holds: (_, role) => [factsOf(role as Person).bio, '"age":'],
  },
];

import { orbitRoutes as routes } from "@orbit/contract/api/orbit";
import { members, type Row, seeOwner } from "../row.ts";

export const orbit: Row[] = [
  {
    route: routes.list,
    statuses: members(200),
    holds: (cast, role) =>
      role === "owner"
        ? [cast.connection, cast.chatOnly, cast.requester, cast.contact, cast.secondDegree].map(
            ({ id }) => id,
          )
        : [role in seeOwner && cast.owner.id],
    lacks: (cast, role) =>
      role === "owner"
        ? [cast.owner, cast.past, cast.blocked, cast.blocker, cast.suspended].map(({ id }) => id)
        : [!(role in seeOwner) && cast.owner.id],
  },
];

import { safetyRoutes as routes } from "@orbit/contract/api/safety";
import type { RawInput } from "@orbit/contract/client";
import {
  anyone,
  everyone,
  members,
  ok,
  type Row,
  seenByOwner,
  seeOwner,
  type Turn,
} from "../row.ts";

const onceTied = ok("past", "blocked", "blocker");
const knowOwner = members(404, { ...seeOwner, ...onceTied });
const knownToOwner = everyone(404, { ...seenByOwner, ...onceTied, suspended: 200 });

const person = ({ subject }: Turn): RawInput => ({ params: { personId: subject.id } });
const complaint = ({ subject }: Turn): RawInput => ({
  body: { targetId: subject.id, reason: "spam" },
});

export const safety: Row[] = [
  { route: routes.block, input: person, statuses: knowOwner },
  { route: routes.block, byOwner: true, input: person, statuses: knownToOwner },
  { route: routes.unblock, input: person, statuses: members(200) },
  { route: routes.unblock, byOwner: true, input: person, statuses: everyone(200) },
  { route: routes.report, input: complaint, statuses: knowOwner },
  { route: routes.report, byOwner: true, input: complaint, statuses: knownToOwner },
  {
    route: routes.blocked,
    statuses: members(200),
    holds: (cast, role) => [
      role === "owner" && cast.blocked.id,
      role === "blocker" && cast.owner.id,
    ],
    lacks: (cast, role) => [cast.blocker.id, role !== "blocker" && cast.owner.id],
  },
  {
    route: routes.past,
    statuses: members(200),
    holds: ({ owner, past, blocked, blocker, suspended }, role) =>
      role === "owner"
        ? [past.id, blocked.id, blocker.id, suspended.id]
        : [role in onceTied && owner.id],
    lacks: ({ connection, requester }, role) => [
      connection.id,
      requester.id,
      role === "blocked" && '"blocked":true',
    ],
  },
  { route: routes.terms, statuses: anyone(200), holds: () => ["Who can join"] },
  { route: routes.privacyNotice, statuses: anyone(200), holds: () => ["What is stored"] },
];

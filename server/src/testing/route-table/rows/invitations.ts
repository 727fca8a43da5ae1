import { type Invitation, invitationRoutes as routes } from "@orbit/contract/api/invitations";
import type { RawInput } from "@orbit/contract/client";
import type { Cast } from "../cast.ts";
import { anyone, members, ok, onlyFor, type Row, row, type Turn, unsuspended } from "../row.ts";

function invite({ owner }: Cast): Promise<Invitation> {
  return owner.call(routes.create, { body: { maxUses: 20 } });
}

const codeOf = ({ prepared }: Turn<Invitation>): string => prepared.id;
const named = (turn: Turn<Invitation>): RawInput => ({ params: { code: codeOf(turn) } });

export const invitations: Row[] = [
  {
    route: routes.create,
    input: () => ({ body: {} }),
    statuses: members(200),
    holds: () => ['"uses":0'],
  },
  row({ route: routes.list, prepare: invite, statuses: members(200), ...onlyFor("owner", codeOf) }),
  row({ route: routes.revoke, prepare: invite, input: named, statuses: members(404, ok("owner")) }),
  row({
    route: routes.preview,
    prepare: invite,
    input: named,
    statuses: anyone(200),
    holds: ({ owner }) => [owner.firstName],
    lacks: ({ owner }) => [owner.id],
  }),
  row({
    route: routes.accept,
    prepare: invite,
    input: named,
    // A refusal would tell a guest of the block.
    statuses: unsuspended(200, { owner: 409, paused: 409 }),
    holds: () => ["{}"],
  }),
];

import { invitationRoutes } from "@orbit/contract/api/invitations";
import { ApiError } from "@orbit/contract/errors";
import { writeAs } from "#features/accounts/authenticate";
import { refuseIfPaused } from "#features/connections/send-request";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { explainEmptyCommunity } from "./admission.ts";
import {
  createInvitation,
  findInvitation,
  listInvitations,
  revokeInvitation,
} from "./invitations.ts";
import { eraseInvitations, exportInvitations, pruneInvitations } from "./member-data.ts";
import { invitationLock, redeem } from "./redeem.ts";
import { requestInviters } from "./request-inviters.ts";

export const invitations: Feature = {
  handlers: [
    handle(invitationRoutes.create, (context, { caller, body }) =>
      writeAs(context, caller, [], (tx) => createInvitation(tx, caller.id, body)),
    ),
    handle(invitationRoutes.list, ({ db, clock }, { caller, query }) =>
      listInvitations(db, caller.id, clock.now(), query),
    ),
    handle(invitationRoutes.revoke, (context, { caller, params }) =>
      writeAs(context, caller, [invitationLock(params.code)], (tx) =>
        revokeInvitation(tx, caller.id, params.code),
      ),
    ),
    handle(invitationRoutes.preview, async ({ db, clock }, { params }) => {
      const invitation = await findInvitation(db, params.code, clock.now());
      if (!invitation) throw new ApiError("invitationGone");
      return { firstName: invitation.firstName };
    }),
    handle(invitationRoutes.accept, (context, { caller, params }) =>
      writeAs(context, caller, [invitationLock(params.code)], async (tx) => {
        await refuseIfPaused(tx, caller.id);
        const refusal = await redeem(tx, caller.id, params.code);
        if (refusal) throw new ApiError(refusal);
      }),
    ),
  ],
  jobs: [requestInviters, pruneInvitations],
  checkAtStart: explainEmptyCommunity,
  erase: eraseInvitations,
  export: exportInvitations,
};

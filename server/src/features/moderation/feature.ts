import { moderationRoutes as routes } from "@orbit/contract/api/moderation";
import { writeAs } from "#features/accounts/authenticate";
import { everyRow } from "#platform/database/paging";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { queueGrew } from "./alerts.ts";
import { appeal, listSuspended, ownSuspension, refuseAppeal, unsuspend } from "./appeals.ts";
import { listActions } from "./audit-log.ts";
import { decide, dismissal, photoRemoval, suspension, warning } from "./decisions.ts";
import { eraseModeration, forgetOldCases } from "./erase.ts";
import { listNotices, markNoticeRead, noticeSent } from "./notices.ts";
import { listQueue, mayHandle, readReport } from "./queue.ts";
import { endSuspension } from "./suspensions.ts";

export const moderation: Feature = {
  handlers: [
    handle(routes.reports, ({ db }, { caller, query }) => listQueue(db, caller.id, query)),
    handle(routes.report, ({ db }, { caller, params }) => readReport(db, caller.id, params.id)),
    handle(routes.dismiss, (context, { caller, params }) =>
      decide(context, caller, params.id, dismissal),
    ),
    handle(routes.warn, (context, { caller, params, body }) =>
      decide(context, caller, params.id, warning(body)),
    ),
    handle(routes.removePhoto, (context, { caller, params, body }) =>
      decide(context, caller, params.id, photoRemoval(body)),
    ),
    handle(routes.suspend, (context, { caller, params, body }) =>
      decide(context, caller, params.id, suspension(body)),
    ),
    handle(routes.suspensions, ({ db }, { caller, query }) =>
      listSuspended(db, caller.id, "createdAt", query),
    ),
    handle(routes.appeals, ({ db }, { caller, query }) =>
      listSuspended(db, caller.id, "waitingSince", query),
    ),
    handle(routes.unsuspend, (context, { caller, params: { personId }, body }) =>
      writeAs(context, caller, [personId], (tx) =>
        unsuspend(tx, caller.id, personId, body.message),
      ),
    ),
    handle(routes.refuseAppeal, (context, { caller, params: { personId }, body }) =>
      writeAs(context, caller, [personId], (tx) =>
        refuseAppeal(tx, caller.id, personId, body.message),
      ),
    ),
    handle(routes.log, ({ db }, { caller, query }) => listActions(db, caller.id, query)),
    handle(routes.ownSuspension, async ({ db }, { caller }) => ({
      suspension: await ownSuspension(db, caller.id),
    })),
    handle(routes.appeal, (context, { caller, body }) =>
      writeAs(context, caller, [], (tx) => appeal(tx, caller.id, body.text)),
    ),
    handle(routes.notices, ({ db }, { caller, query }) => listNotices(db, caller.id, query)),
    handle(routes.readNotice, (context, { caller, params }) =>
      writeAs(context, caller, [], (tx) => markNoticeRead(tx, caller.id, params.id)),
    ),
  ],
  events: [queueGrew, noticeSent],
  jobs: [endSuspension, forgetOldCases],
  showsPhoto: { evidence: ({ db }, viewerId, reportId) => mayHandle(db, viewerId, reportId) },
  erase: eraseModeration,
  export: ({ db }, userId) => ({
    notices: everyRow((page) => listNotices(db, userId, page)),
    suspension: everyRow(async () => {
      const own = await ownSuspension(db, userId);
      return { items: own ? [own] : [], nextCursor: null };
    }),
  }),
};

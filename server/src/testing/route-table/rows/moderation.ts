import { moderationRoutes as routes } from "@orbit/contract/api/moderation";
import type { RawInput } from "@orbit/contract/client";
import { type Cast, factsOf, REPORT_NOTE } from "../cast.ts";
import {
  accounts,
  moderators,
  ok,
  onlyFor,
  type Row,
  row,
  type Turn,
  unsuspended,
} from "../row.ts";

const message = "From a moderator.";
const plea = "Please look again.";

const onReport = ({ reportId }: Turn): RawInput => ({ params: { id: reportId } });
const withMessage = (turn: Turn): RawInput => ({ ...onReport(turn), body: { message } });
const onSuspension = ({ suspended }: Turn): RawInput => ({
  params: { personId: suspended.id },
  body: { message },
});

function appeal({ suspended }: Cast): Promise<unknown> {
  return suspended.call(routes.appeal, { body: { text: plea } });
}

/** Gives the id of the owner's notice. */
async function warn({ moderator, owner, reportId }: Cast): Promise<string> {
  await moderator.call(routes.warn, { params: { id: reportId }, body: { message } });
  return (await owner.call(routes.notices)).items[0]?.id ?? "";
}

export const moderation: Row[] = [
  {
    route: routes.reports,
    statuses: moderators,
    holds: ({ reportId, owner, reporter }) => [
      reportId,
      owner.id,
      reporter.firstName,
      '"state":"open"',
    ],
  },
  {
    route: routes.report,
    input: onReport,
    statuses: moderators,
    holds: () => [REPORT_NOTE, factsOf("owner").bio],
  },
  { route: routes.dismiss, input: onReport, statuses: moderators },
  { route: routes.warn, input: withMessage, statuses: moderators },
  { route: routes.suspend, input: withMessage, statuses: moderators },
  {
    route: routes.removePhoto,
    input: (turn) => ({ ...onReport(turn), body: { handles: turn.owner.photos.slice(0, 1) } }),
    statuses: moderators,
  },
  { route: routes.suspensions, statuses: moderators, holds: ({ suspended }) => [suspended.id] },
  { route: routes.appeals, prepare: appeal, statuses: moderators, holds: () => [plea] },
  { route: routes.unsuspend, input: onSuspension, statuses: moderators },
  { route: routes.refuseAppeal, prepare: appeal, input: onSuspension, statuses: moderators },
  { route: routes.log, statuses: moderators, holds: ({ suspended }) => [suspended.firstName] },
  { route: routes.ownSuspension, statuses: accounts(200), ...onlyFor("suspended", () => "spam") },
  {
    route: routes.appeal,
    input: () => ({ body: { text: plea } }),
    statuses: accounts(404, ok("suspended")),
  },
  {
    route: routes.notices,
    prepare: warn,
    statuses: unsuspended(200),
    ...onlyFor("owner", () => message),
  },
  row({
    route: routes.readNotice,
    prepare: warn,
    input: ({ prepared }) => ({ params: { id: prepared } }),
    statuses: unsuspended(404, ok("owner")),
  }),
];

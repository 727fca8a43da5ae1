import { safetyRoutes } from "@orbit/contract/api/safety";
import { writeAs } from "#features/accounts/authenticate";
import { everyRow } from "#platform/database/paging";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { block, listBlocked, unblock } from "./blocks.ts";
import { eraseSafety, forgetOldTies } from "./erase.ts";
import { followIdentity } from "./follow-identity.ts";
import { legalText } from "./legal.ts";
import { rememberIdentity } from "./lineage.ts";
import { listPastTies, rememberMoreTies } from "./past-ties.ts";
import { fileReport, listOwnReports } from "./reports.ts";

export const safety: Feature = {
  handlers: [
    handle(safetyRoutes.block, (context, { caller, params }) =>
      writeAs(context, caller, [params.personId], (tx) => block(tx, caller.id, params.personId)),
    ),
    handle(safetyRoutes.unblock, (context, { caller, params }) =>
      writeAs(context, caller, [params.personId], (tx) => unblock(tx, caller.id, params.personId)),
    ),
    handle(safetyRoutes.blocked, ({ db }, { caller, query }) => listBlocked(db, caller.id, query)),
    handle(safetyRoutes.past, ({ db }, { caller, query }) => listPastTies(db, caller.id, query)),
    handle(safetyRoutes.report, async (context, { caller, body }) => {
      const { id, handled } = await writeAs(context, caller, [body.targetId], (tx) =>
        fileReport(tx, caller.id, body),
      );
      if (!handled)
        context.log.warn("a report has no moderator who may handle it: see `orbit moderator`");
      return { id };
    }),
    handle(safetyRoutes.terms, ({ settings }) => legalText(settings, "terms")),
    handle(safetyRoutes.privacyNotice, ({ settings }) => legalText(settings, "privacy")),
  ],
  jobs: [forgetOldTies, rememberMoreTies],
  async checkAtStart({ settings }): Promise<void> {
    await legalText(settings, "terms");
    await legalText(settings, "privacy");
  },
  identityReleased: rememberIdentity,
  identityClaimed: followIdentity,
  erase: eraseSafety,
  export: ({ db }, userId) => ({
    blocked: everyRow((page) => listBlocked(db, userId, page)),
    "past-connections": everyRow((page) => listPastTies(db, userId, page)),
    reports: everyRow((page) => listOwnReports(db, userId, page)),
  }),
};

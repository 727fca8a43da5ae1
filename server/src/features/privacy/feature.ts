import { privacyRoutes } from "@orbit/contract/api/privacy";
import { writeAs } from "#features/accounts/authenticate";
import { IDENTITIES } from "#features/accounts/identities";
import { everyRow } from "#platform/database/paging";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { keyedHash } from "#platform/keys";
import { savePrivacyChoices } from "./choices.ts";
import { deleteAccount, eraseMember } from "./deletion.ts";
import { exportMember } from "./export.ts";
import { applyHides, carryHides, eraseHides, hideFrom, listHides, unhide } from "./hiding.ts";

export const privacy: Feature = {
  handlers: [
    handle(privacyRoutes.update, (context, { caller, body }) =>
      writeAs(context, caller, [], (tx) => savePrivacyChoices(tx, caller.id, body)),
    ),
    handle(privacyRoutes.hides, ({ db }, { caller, query }) => listHides(db, caller.id, query)),
    handle(privacyRoutes.hide, (context, { caller, body }) => {
      const hashes = body.hashes.map((hash) => keyedHash(context.keys, hash));
      return writeAs(context, caller, [IDENTITIES], (tx) => hideFrom(tx, caller.id, hashes));
    }),
    handle(privacyRoutes.unhide, (context, { caller, params }) =>
      writeAs(context, caller, [IDENTITIES], (tx) => unhide(tx, caller.id, [params.id])),
    ),
    handle(privacyRoutes.export, async (context, { caller }) => exportMember(context, caller.id)),
    handle(privacyRoutes.deleteAccount, (context, { caller }) => deleteAccount(context, caller.id)),
  ],
  jobs: [eraseMember],
  identityClaimed: applyHides,
  identityReleased: carryHides,
  erase: eraseHides,
  export: ({ db }, userId) => ({ hides: everyRow((page) => listHides(db, userId, page)) }),
};

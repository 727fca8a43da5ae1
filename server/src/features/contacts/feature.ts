import { contactRoutes } from "@orbit/contract/api/contacts";
import type { Context } from "#platform/context";
import { tiesChanged } from "#platform/events/kinds";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { keyedHash } from "#platform/keys";
import { addContacts, rematch } from "./matching.ts";
import { chargeNewIdentity, pruneQuotas } from "./quota.ts";
import { finishSync, removeContacts } from "./removal.ts";
import { summarizeContacts } from "./summary.ts";

function refreshOrbit({ write }: Context, userId: string): Promise<void> {
  return write([userId], async (tx) => tx.publish(tiesChanged, userId, null));
}

async function* sharedSources(context: Context, userId: string): AsyncIterable<object> {
  yield* (await summarizeContacts(context, userId)).sources;
}

export const contacts: Feature = {
  handlers: [
    handle(contactRoutes.summary, (context, { caller }) => summarizeContacts(context, caller.id)),
    handle(contactRoutes.add, (context, { caller, body }) => {
      const hashes = body.hashes.map((hash) => keyedHash(context.keys, hash));
      return addContacts(context, caller, { ...body, hashes });
    }),
    handle(contactRoutes.finishSync, async (context, { caller, body }) => {
      await finishSync(context, caller.id, body);
      await refreshOrbit(context, caller.id);
    }),
    handle(contactRoutes.removeAll, async (context, { caller }) => {
      await removeContacts(context, caller.id);
      await refreshOrbit(context, caller.id);
    }),
  ],
  jobs: [pruneQuotas],
  // Those who saved the number get no event: it would tell them that its owner has joined.
  async identityClaimed(tx, { userId, hash }): Promise<void> {
    await rematch(tx, hash, userId);
    await chargeNewIdentity(tx, userId, hash);
  },
  identityReleased: (tx, { hash }) => rematch(tx, hash, null),
  erase: (context, userId) => removeContacts(context, userId),
  // The keyed hashes stay here: with them a member could undo the keying of a leaked database.
  export: (context, userId) => ({ contacts: sharedSources(context, userId) }),
};

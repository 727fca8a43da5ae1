import { ApiError } from "@orbit/contract/errors";
import type { Context } from "#platform/context";
import type { Tx } from "#platform/database/transaction";
import type { Settings } from "#platform/settings";
import { findInvitation } from "./invitations.ts";

export function checkDomain({ ORBIT_EMAIL_DOMAINS }: Settings, email: string | null): void {
  const admitted = ORBIT_EMAIL_DOMAINS.map(
    (domain) => `@${domain.toLowerCase().replace(/^@/, "")}`,
  );
  if (admitted.length === 0) return;
  if (!admitted.some((ending) => email?.endsWith(ending)))
    throw new ApiError("domainNotAdmitted", { field: email ? "email" : "phone" });
  // Each tag on one mailbox would be a new person, free of every block and suspension.
  if (email?.includes("+")) throw new ApiError("emailTagged", { field: "email" });
}

/** Refuses a new account that the operator does not admit. It runs after the code, so only an address's owner hears. */
export async function checkAdmission(
  tx: Tx,
  settings: Settings,
  email: string | null,
  invitation: string | undefined,
): Promise<void> {
  checkDomain(settings, email);
  if (!settings.ORBIT_INVITE_ONLY) return;
  if (!invitation) throw new ApiError("invitationNeeded");
  if (!(await findInvitation(tx.db, invitation, tx.now))) throw new ApiError("invitationGone");
}

/** The first account is not simply let in, since on a public server a stranger could take it. */
export async function explainEmptyCommunity({ db, settings, print }: Context): Promise<void> {
  if (!settings.ORBIT_INVITE_ONLY) return;
  if (await db.selectFrom("identities").select("hash").limit(1).executeTakeFirst()) return;
  print("This community is by invitation and has no members. Run `orbit invite` for a first link.");
}

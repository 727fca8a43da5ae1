import { ApiError } from "@orbit/contract/errors";
import { codeChannels } from "#features/accounts/channels";
import { identitiesOf } from "#features/accounts/identities";
import { requestInviters } from "#features/invitations/request-inviters";
import type { Tx } from "#platform/database/transaction";
import type { Settings } from "#platform/settings";
import { readProfile } from "./rows.ts";

/** Ends onboarding, which makes the member visible and fixes their birth date. */
export async function completeOnboarding(
  tx: Tx,
  settings: Settings,
  userId: string,
): Promise<void> {
  if (!(await readProfile(tx.db, userId))) throw new ApiError("profileMissing");
  if (codeChannels(settings).phone !== "off" && !(await identitiesOf(tx.db, userId)).phone)
    throw new ApiError("numberMissing");
  await tx.db.updateTable("users").set({ profileComplete: 1 }).where("id", "=", userId).execute();
  tx.graphChanged(userId);
  tx.enqueue(requestInviters, { userId });
}

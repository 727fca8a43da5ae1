import type { Findability } from "@orbit/contract/api/privacy";
import { requestInviters } from "#features/invitations/request-inviters";
import { rememberRequestsFrom } from "#features/safety/past-ties";
import { flag } from "#platform/database/flag";
import type { Tx } from "#platform/database/transaction";
import { meChanged } from "#platform/events/kinds";

export async function savePrivacyChoices(
  tx: Tx,
  userId: string,
  { findability, paused }: { findability?: Findability; paused?: boolean },
): Promise<void> {
  if (findability === undefined && paused === undefined) return;
  if (paused) await rememberRequestsFrom(tx, userId);
  if (paused === false) tx.enqueue(requestInviters, { userId });
  await tx.db
    .updateTable("users")
    .set({ findability, paused: paused === undefined ? undefined : flag(paused) })
    .where("id", "=", userId)
    .execute();
  tx.graphChanged(userId);
  tx.publish(meChanged, userId, null);
}

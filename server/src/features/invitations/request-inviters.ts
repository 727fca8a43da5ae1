import { ApiError } from "@orbit/contract/errors";
import { statusOf } from "#features/accounts/users";
import { sendRequest } from "#features/connections/send-request";
import { directTies } from "#features/orbit/direct-ties";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import type { Job } from "#platform/feature";

/** A link shows only a first name, so using it is no choice to stop hiding from its maker. */
async function mayAsk({ db }: Tx, userId: string, inviterId: string): Promise<boolean> {
  for (const id of [userId, inviterId]) if ((await statusOf(db, id)) !== "active") return false;
  return !(await directTies(db, inviterId, userId)).some(({ tie }) => tie === "hidden");
}

async function request(tx: Tx, userId: string, inviterId: string): Promise<ApiError | undefined> {
  try {
    if (!(await mayAsk(tx, userId, inviterId))) throw new ApiError("notFound");
    await sendRequest(tx, userId, inviterId, { byInvitation: true });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // A request that is made sends this too, so its absence would tell of a block.
    tx.publish(tiesChanged, userId, null);
    return error;
  }
}

/**
 * Turns the invitations that a member has used into requests, once their profile is finished. It
 * runs apart from their call, so that a block or a cooldown stops it without their hearing of it.
 */
export const requestInviters: Job<{ userId: string }> = {
  name: "requestInviters",
  async run({ db, write }, { userId }): Promise<void> {
    const waiting = await db
      .selectFrom("invitationUses")
      .innerJoin("users", "users.id", "invitationUses.userId")
      .innerJoin("invitations", "invitations.id", "invitationId")
      .select(["invitationId", "inviterId"])
      .where("userId", "=", userId)
      .where("pending", "=", 1)
      .where("profileComplete", "=", 1)
      .$narrowType<{ inviterId: string }>()
      .execute();
    for (const { invitationId, inviterId } of waiting) {
      await write([userId, inviterId], async (tx) => {
        const refusal = await request(tx, userId, inviterId);
        // Resuming runs this job again.
        if (refusal?.code === "paused") return;
        if (refusal?.code === "requestLimit")
          return tx.enqueue(requestInviters, { userId }, refusal.retryAt);
        await tx.db
          .updateTable("invitationUses")
          .set({ pending: 0 })
          .where("userId", "=", userId)
          .where("invitationId", "=", invitationId)
          .execute();
      });
    }
  },
};

import { ApiError } from "@orbit/contract/errors";
import { statusOf } from "#features/accounts/users";
import { sendRequest } from "#features/connections/send-request";
import { directTies } from "#features/orbit/direct-ties";
import type { Tx } from "#platform/database/transaction";
import type { Job } from "#platform/feature";

async function request(tx: Tx, userId: string, inviterId: string): Promise<ApiError | undefined> {
  for (const id of [userId, inviterId]) if ((await statusOf(tx.db, id)) !== "active") return;
  // A link shows only a first name, so using it is no choice to stop hiding from its maker.
  const ties = await directTies(tx.db, inviterId, userId);
  const withheld = ties.some(({ tie }) => tie === "blocked" || tie === "hidden");
  try {
    await sendRequest(tx, userId, inviterId, { withheld });
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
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
      const settled = await write([userId, inviterId], async (tx) => {
        const refusal = await request(tx, userId, inviterId);
        // Resuming runs this job again.
        if (refusal?.code === "paused") return false;
        if (refusal?.code === "requestLimit") {
          tx.enqueue(requestInviters, { userId }, refusal.retryAt);
          return false;
        }
        await tx.db
          .updateTable("invitationUses")
          .set({ pending: 0 })
          .where("userId", "=", userId)
          .where("invitationId", "=", invitationId)
          .execute();
        return true;
      });
      // The next run takes the rest. A retry for each would multiply with every run.
      if (!settled) return;
    }
  },
};

import type { RequestOutcome } from "@orbit/contract/api/connections";
import { ApiError } from "@orbit/contract/errors";
import { writeAs } from "#features/accounts/authenticate";
import { seeWithin } from "#features/orbit/see";
import { rememberTie } from "#features/safety/past-ties";
import type { Caller, Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import { accepted } from "./events.ts";
import { connect } from "./ties.ts";
import { dropUntold, findUntold } from "./untold.ts";

type Request = Pick<Tables["requests"], "id" | "fromId" | "toId" | "state">;

export interface Answer {
  readonly by: "fromId" | "toId";
  readonly leaves: Request["state"];
  apply(tx: Tx, request: Request): Promise<void>;
}

function withdraw(by: Answer["by"], leaves: "declined" | "cancelled"): Answer {
  return {
    by,
    leaves,
    async apply(tx, { id, fromId, toId }): Promise<void> {
      await tx.db
        .updateTable("requests")
        .set({ state: leaves, respondedAt: tx.now })
        .where("id", "=", id)
        .execute();
      await rememberTie(tx, toId, fromId);
      for (const userId of [fromId, toId]) tx.publish(tiesChanged, userId, null);
    },
  };
}

export const decline = withdraw("toId", "declined");
export const cancel = withdraw("fromId", "cancelled");

export function accept(quiet: boolean): Answer {
  return {
    by: "toId",
    leaves: "accepted",
    async apply(tx, { fromId, toId }): Promise<void> {
      await connect(tx, toId, fromId, quiet);
      tx.publish(accepted, fromId, { personId: toId });
    },
  };
}

export const hide: Answer = {
  by: "toId",
  leaves: "pending",
  async apply(tx, { id, toId }): Promise<void> {
    await tx.db.updateTable("requests").set({ hidden: 1 }).where("id", "=", id).execute();
    tx.publish(tiesChanged, toId, null);
  },
};

function ownRequest(db: Db, id: string, side: Answer["by"], userId: string): Promise<Request> {
  return db
    .selectFrom("requests")
    .select(["id", "fromId", "toId", "state"])
    .where("id", "=", id)
    .where(side, "=", userId)
    .executeTakeFirstOrThrow(() => new ApiError("notFound"));
}

/** A repeat changes nothing. A sender may cancel even when they no longer see the person. */
export async function answerRequest(
  context: Context,
  caller: Caller,
  id: string,
  { by, leaves, apply }: Answer,
): Promise<RequestOutcome> {
  const { fromId, toId } = await ownRequest(context.db, id, by, caller.id);
  return writeAs(context, caller, [fromId, toId], async (tx) => {
    const request = await ownRequest(tx.db, id, by, caller.id);
    if (request.state === "pending") {
      if (by === "toId" && !(await seeWithin(tx, toId, fromId))) throw new ApiError("notFound");
      await apply(tx, request);
    } else if (request.state !== leaves) {
      // A block cancels a request too, so a cancelled one is simply gone.
      throw new ApiError(request.state === "cancelled" ? "notFound" : "requestAnswered");
    } else if (id === (await findUntold(tx, fromId, toId))) await dropUntold(tx, fromId, toId);
    return { id, state: leaves };
  });
}

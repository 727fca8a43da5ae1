import { ApiError } from "@orbit/contract/errors";
import { writeAs } from "#features/accounts/authenticate";
import { storeQuiet } from "#features/connections/change-connection";
import { accepted } from "#features/connections/events";
import { connect } from "#features/connections/ties";
import { seeWithin } from "#features/orbit/see";
import type { Caller, Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { flag } from "#platform/database/flag";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { tiesChanged } from "#platform/events/kinds";
import { type Offer, offersTo } from "./offered.ts";
import { reaches } from "./open.ts";

function ownOffer(db: Db, userId: string, id: string, now: number): Promise<Offer> {
  return offersTo(db, userId, now)
    .where("introductionId", "=", id)
    .executeTakeFirstOrThrow(() => new ApiError("notFound"));
}

export async function answerOffer<Result>(
  context: Context,
  caller: Caller,
  id: string,
  rule: (tx: Tx, offer: Offer) => Promise<Result>,
): Promise<Result> {
  const { personId, introducerId } = await ownOffer(context.db, caller.id, id, context.clock.now());
  return writeAs(context, caller, [personId, introducerId], async (tx) =>
    rule(tx, await ownOffer(tx.db, caller.id, id, tx.now)),
  );
}

async function storeAnswer(
  tx: Tx,
  { id, userId }: Offer,
  answer: Partial<Pick<Tables["introductionAnswers"], "answer" | "quiet">>,
): Promise<void> {
  await tx.db
    .updateTable("introductionAnswers")
    .set(answer)
    .where("introductionId", "=", id)
    .where("userId", "=", userId)
    .execute();
  tx.publish(tiesChanged, userId, null);
}

export async function declineOffer(tx: Tx, offer: Offer): Promise<void> {
  await storeAnswer(tx, offer, { answer: "declined" });
}

export async function acceptOffer(
  tx: Tx,
  offer: Offer,
  quiet: boolean,
): Promise<{ connected: boolean }> {
  const { id, userId, personId, introducerId, answer } = offer;
  const person = await seeWithin(tx, userId, personId);
  if (person?.kind === "connected") return { connected: true };
  const open = answer === "none" || answer === "accepted";
  if (!open || !(await reaches(tx.db, offer, person, tx.now))) throw new ApiError("notFound");

  const theirYes = await tx.db
    .selectFrom("introductionAnswers")
    .select("quiet")
    .where("introductionId", "=", id)
    .where("userId", "=", personId)
    .where("answer", "=", "accepted")
    .executeTakeFirst();
  if (!theirYes) {
    await storeAnswer(tx, offer, { answer: "accepted", quiet: flag(quiet) });
    return { connected: false };
  }
  await connect(tx, userId, personId, quiet);
  tx.publish(accepted, personId, { personId: userId });
  if (theirYes.quiet) await storeQuiet(tx, personId, userId, true);
  else if (!quiet) {
    await tx.db.updateTable("introductions").set({ connected: 1 }).where("id", "=", id).execute();
    tx.publish(tiesChanged, introducerId, null);
  }
  return { connected: true };
}

import type { Tx } from "#platform/database/transaction";

/** A yes given before two people connected or parted must not connect them later. */
export async function closeIntroductions({ db }: Tx, pair: [string, string]): Promise<void> {
  await db
    .updateTable("introductionAnswers")
    .set({ answer: "closed" })
    .where("userId", "in", pair)
    .where("personId", "in", pair)
    .execute();
}

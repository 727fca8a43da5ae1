import type { Tx } from "#platform/database/transaction";

/** A yes given before two people connected or parted must not connect them later. */
export async function closeIntroductions(
  { db }: Tx,
  pair: [string, string],
  sides: string[] = pair,
): Promise<void> {
  await db
    .updateTable("introductionAnswers")
    .set({ answer: "closed" })
    .where("userId", "in", sides)
    .where("personId", "in", pair)
    .execute();
}

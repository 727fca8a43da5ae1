import {
  choiceNames,
  defaultChoices,
  type NotificationChoices,
} from "@orbit/contract/api/notifications";
import type { Db } from "#platform/database/database";
import { flag } from "#platform/database/flag";
import type { Tx } from "#platform/database/transaction";
import { meChanged } from "#platform/events/kinds";

type ByChoice<Value> = Record<keyof NotificationChoices, Value>;

function mapChoices<From, To>(from: ByChoice<From>, convert: (value: From) => To): ByChoice<To> {
  return Object.fromEntries(choiceNames.map((name) => [name, convert(from[name])])) as ByChoice<To>;
}

/** Reads several members' choices at once, and gives a way to look each up. */
export async function choicesOfAll(
  db: Db,
  userIds: string[],
): Promise<(userId: string) => NotificationChoices> {
  const rows = await db
    .selectFrom("notificationChoices")
    .selectAll()
    .where("userId", "in", userIds)
    .execute();
  const saved = new Map(rows.map((row) => [row.userId, mapChoices(row, Boolean)]));
  return (userId) => saved.get(userId) ?? defaultChoices;
}

export async function readChoices(db: Db, userId: string): Promise<NotificationChoices> {
  return (await choicesOfAll(db, [userId]))(userId);
}

export async function saveChoices(
  tx: Tx,
  userId: string,
  change: Partial<NotificationChoices>,
): Promise<NotificationChoices> {
  const choices = { ...(await readChoices(tx.db, userId)), ...change };
  const flags = mapChoices(choices, flag);
  await tx.db
    .insertInto("notificationChoices")
    .values({ userId, ...flags })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(flags))
    .execute();
  tx.publish(meChanged, userId, null);
  return choices;
}

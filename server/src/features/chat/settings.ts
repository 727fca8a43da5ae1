import type { ChatSettings } from "@orbit/contract/api/chat";
import type { Db } from "#platform/database/database";
import { flag } from "#platform/database/flag";
import { type Argument, prepared } from "#platform/database/sql";
import type { Tx } from "#platform/database/transaction";
import { meChanged } from "#platform/events/kinds";

const settingsOf = prepared((db, argument: Argument<{ userId: string }>) =>
  db.selectFrom("chatSettings").selectAll().where("userId", "=", argument("userId")),
);

export async function readSettings(db: Db, userId: string): Promise<ChatSettings> {
  const [row] = await settingsOf(db, { userId });
  return { typing: row?.typing === 1, receipts: row?.receipts === 1 };
}

export async function saveSettings(
  tx: Tx,
  userId: string,
  change: Partial<ChatSettings>,
): Promise<ChatSettings> {
  const settings = { ...(await readSettings(tx.db, userId)), ...change };
  const flags = { typing: flag(settings.typing), receipts: flag(settings.receipts) };
  await tx.db
    .insertInto("chatSettings")
    .values({ userId, ...flags })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(flags))
    .execute();
  tx.publish(meChanged, userId, null);
  return settings;
}

export async function bothShare(
  db: Db,
  setting: keyof ChatSettings,
  one: string,
  other: string,
): Promise<boolean> {
  return (await readSettings(db, one))[setting] && (await readSettings(db, other))[setting];
}

import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import type { ExportedRecords } from "#platform/feature";
import { readChoices } from "./choices.ts";

export async function eraseNotifications({ write }: Context, userId: string): Promise<void> {
  await write([userId], async ({ db }) => {
    await db.deleteFrom("notificationChoices").where("userId", "=", userId).execute();
    await db.deleteFrom("pushAddresses").where("userId", "=", userId).execute();
  });
}

/** The addresses themselves are left out: whoever holds one may be able to push to the device. */
async function* recordsOf(db: Db, userId: string): AsyncGenerator<object> {
  yield await readChoices(db, userId);
  yield* await db
    .selectFrom("pushAddresses")
    .innerJoin("signIns", "signIns.id", "signInId")
    .select(["deviceName", "service", "savedAt"])
    .where("pushAddresses.userId", "=", userId)
    .execute();
}

export function exportNotifications({ db }: Context, userId: string): ExportedRecords {
  return { notifications: recordsOf(db, userId) };
}

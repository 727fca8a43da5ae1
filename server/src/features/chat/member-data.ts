import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import type { Tx } from "#platform/database/transaction";
import type { ExportedRecords } from "#platform/feature";
import { conversationChanged } from "./events.ts";
import { withdrawPhotos } from "./held-photos.ts";
import { showRows } from "./messages.ts";
import { readSettings } from "./settings.ts";
import { readThreads, type Side, sidesOf } from "./threads.ts";

const CHUNK = 200;

/** The other person keeps the thread; if they have gone too, so do its messages. False: call again. */
async function leave(tx: Tx, userId: string, { id, otherId }: Side): Promise<boolean> {
  const { db } = tx;
  const theirs = await db
    .selectFrom("conversations")
    .select("open")
    .where("userId", "=", otherId)
    .where("id", "=", id)
    .executeTakeFirst();
  if (theirs?.open) tx.publish(conversationChanged, otherId, id);
  if (!theirs) {
    const thread = db.selectFrom("messages").select("seq").where("conversationId", "=", id);
    const { numDeletedRows } = await db
      .deleteFrom("messages")
      .where("conversationId", "=", id)
      .where("seq", "in", thread.orderBy("seq").limit(CHUNK))
      .executeTakeFirst();
    if (numDeletedRows >= CHUNK) return false;
  }
  await db.deleteFrom("conversations").where("userId", "=", userId).where("id", "=", id).execute();
  return true;
}

export async function eraseChats({ db, write }: Context, userId: string): Promise<void> {
  while (await write([userId], (tx) => withdrawPhotos(tx, userId)));
  for await (const side of sidesOf(db, userId)) {
    while (!(await write([userId, side.otherId], (tx) => leave(tx, userId, side))));
  }
  await write([userId], (tx) =>
    tx.db.deleteFrom("chatSettings").where("userId", "=", userId).execute(),
  );
}

/** Every message that the member wrote, and those that they received and can still read. */
async function* messagesOf(db: Db, userId: string): AsyncGenerator<object> {
  for await (const { id: conversationId, lastSeq } of sidesOf(db, userId)) {
    const [thread] = await readThreads(db, [{ userId, conversationId }]);
    for (let from = 1; from <= lastSeq; from += CHUNK) {
      const rows = await db
        .selectFrom("messages")
        .selectAll()
        .where("conversationId", "=", conversationId)
        .where((row) => row.between("seq", from, from + CHUNK - 1))
        .orderBy("seq")
        .execute();
      for (const message of await showRows(db, rows)) {
        if (thread && message.seq >= thread.firstSeq) yield message;
        else if (message.senderId === userId) yield { ...message, replyTo: null, reactions: [] };
      }
    }
  }
}

async function* settingsOf(db: Db, userId: string): AsyncGenerator<object> {
  yield await readSettings(db, userId);
  for await (const { id, muted } of sidesOf(db, userId)) {
    if (muted) yield { conversationId: id, muted: true };
  }
}

export function exportChats({ db }: Context, userId: string): ExportedRecords {
  return { messages: messagesOf(db, userId), "chat-settings": settingsOf(db, userId) };
}

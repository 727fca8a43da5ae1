import { type AnyDb, createTable } from "../builders.ts";

export async function createChatTables(db: AnyDb): Promise<void> {
  await createTable(db, "conversations", {
    columns: {
      userId: "text",
      id: "text",
      otherId: "text",
      open: "integer",
      firstSeq: "integer",
      lastSeq: "integer",
      lastMessageAt: "bigint",
      unread: "integer",
    },
    // A message then rewrites one page for both sides. An index by time would add two more, so an inbox is sorted when read.
    key: ["id", "userId"],
    indexes: [{ on: ["userId", "id"] }],
  });
  for (const column of ["readSeq", "seenSeq", "muted", "photosShown"]) {
    await db.schema
      .alterTable("conversations")
      .addColumn(column, "integer", (built) => built.notNull().defaultTo(0))
      .execute();
  }
  await createTable(db, "messages", {
    columns: {
      conversationId: "text",
      seq: "integer",
      id: "text",
      senderId: "text",
      text: "text",
      photo: "text?",
      replyToSeq: "integer?",
      senderReaction: "text?",
      recipientReaction: "text?",
      unsentAt: "bigint?",
      createdAt: "bigint",
    },
    key: ["conversationId", "seq"],
    appended: true,
    indexes: [
      // The app makes ids in the order of time, so with the id first this grows at its end.
      { on: ["id", "conversationId"], unique: true },
      { on: ["senderId"], where: "photo is not null" },
      { on: ["conversationId", "senderId", "unsentAt"], where: '"unsentAt" is not null' },
    ],
  });
  await createTable(db, "chatSettings", {
    columns: { userId: "text", typing: "integer", receipts: "integer" },
    key: ["userId"],
  });
}

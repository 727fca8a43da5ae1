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
    key: ["userId", "id"],
    indexes: [{ on: ["userId", "open", "lastMessageAt", "id"] }],
  });
  await createTable(db, "messages", {
    columns: {
      conversationId: "text",
      seq: "integer",
      id: "text",
      senderId: "text",
      text: "text",
      createdAt: "bigint",
    },
    key: ["conversationId", "seq"],
    indexes: [{ on: ["conversationId", "id"], unique: true }],
  });
}

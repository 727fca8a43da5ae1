import { type AnyDb, createTable } from "../builders.ts";

export async function createConnectionTables(db: AnyDb): Promise<void> {
  await createTable(db, "connections", {
    columns: {
      userId: "text",
      otherId: "text",
      quiet: "integer",
      otherQuiet: "integer",
      createdAt: "bigint",
    },
    key: ["userId", "otherId"],
  });
  await createTable(db, "requests", {
    columns: {
      id: "text",
      fromId: "text",
      toId: "text",
      state: "text",
      note: "text?",
      createdAt: "bigint",
      respondedAt: "bigint?",
    },
    key: ["id"],
    indexes: [
      { on: ["toId", "state", "createdAt"] },
      { on: ["fromId", "toId"] },
      { on: ["fromId", "createdAt"] },
    ],
  });
}

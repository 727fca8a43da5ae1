import { type AnyDb, createTable } from "../builders.ts";

export async function createContactTables(db: AnyDb): Promise<void> {
  await createTable(db, "contactHashes", {
    columns: {
      ownerId: "text",
      hash: "text",
      source: "text",
      matchedUserId: "text?",
      sync: "integer?",
      createdAt: "bigint",
    },
    key: ["ownerId", "hash", "source"],
    indexes: [
      { on: ["hash"] },
      { on: ["ownerId", "matchedUserId"], where: `"matchedUserId" is not null` },
    ],
  });
  await createTable(db, "contactQuotas", {
    columns: { hash: "text", restoredAt: "bigint" },
    key: ["hash"],
    indexes: [{ on: ["restoredAt"] }],
  });
  await createTable(db, "hides", {
    columns: { ownerId: "text", id: "text", createdAt: "bigint" },
    key: ["ownerId", "id"],
    indexes: [{ on: ["ownerId", "createdAt", "id"] }],
  });
  await createTable(db, "hiddenHashes", {
    columns: { ownerId: "text", hideId: "text", hash: "text" },
    key: ["ownerId", "hideId", "hash"],
    indexes: [{ on: ["hash"] }],
  });
  await createTable(db, "hideMatches", {
    columns: { viewerId: "text", ownerId: "text", hideId: "text" },
    key: ["viewerId", "ownerId", "hideId"],
    indexes: [{ on: ["ownerId", "hideId"] }],
  });
}

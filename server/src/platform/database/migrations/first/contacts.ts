import { type AnyDb, createTable } from "../builders.ts";

export async function createContactTables(db: AnyDb): Promise<void> {
  await createTable(db, "contactHashes", {
    columns: {
      ownerId: "text",
      hash: "text",
      source: "text",
      matchedUserId: "text?",
      createdAt: "bigint",
    },
    key: ["ownerId", "hash", "source"],
    indexes: [
      { on: ["hash"] },
      { on: ["ownerId", "matchedUserId"], where: `"matchedUserId" is not null` },
    ],
  });
  await createTable(db, "hideMatches", {
    columns: { viewerId: "text", ownerId: "text", hash: "text" },
    key: ["viewerId", "ownerId", "hash"],
    indexes: [{ on: ["ownerId", "hash"] }],
  });
}

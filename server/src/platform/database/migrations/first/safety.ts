import { type AnyDb, createTable } from "../builders.ts";

export async function createSafetyTables(db: AnyDb): Promise<void> {
  await createTable(db, "blocks", {
    columns: { blockerId: "text", blockedId: "text", firstName: "text", createdAt: "bigint" },
    key: ["blockerId", "blockedId"],
    indexes: [{ on: ["blockedId"] }],
  });
  await createTable(db, "pastTies", {
    columns: { userId: "text", otherId: "text", firstName: "text", endedAt: "bigint" },
    key: ["userId", "otherId"],
    indexes: [{ on: ["userId", "endedAt", "otherId"] }, { on: ["otherId"] }],
  });
}

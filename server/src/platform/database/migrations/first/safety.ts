import { type AnyDb, createTable } from "../builders.ts";

export async function createSafetyTables(db: AnyDb): Promise<void> {
  await createTable(db, "blocks", {
    columns: {
      blockerId: "text",
      listedId: "text",
      blockedId: "text",
      firstName: "text?",
      createdAt: "bigint",
    },
    key: ["blockerId", "blockedId", "listedId"],
    indexes: [{ on: ["blockedId"] }, { on: ["blockerId", "createdAt", "listedId"] }],
  });
  await createTable(db, "pastTies", {
    columns: { userId: "text", otherId: "text", firstName: "text", endedAt: "bigint" },
    key: ["userId", "otherId"],
    indexes: [{ on: ["userId", "endedAt", "otherId"] }, { on: ["otherId"] }, { on: ["endedAt"] }],
  });
  await createTable(db, "heldNotes", {
    columns: {
      readerId: "text",
      authorId: "text",
      id: "text",
      note: "text",
      createdAt: "bigint",
      heldUntil: "bigint",
    },
    key: ["readerId", "authorId", "id"],
    indexes: [{ on: ["heldUntil"] }],
  });
  await createTable(db, "formerIdentities", {
    columns: { hash: "text", userId: "text", heirId: "text?", releasedAt: "bigint" },
    key: ["hash", "userId"],
    indexes: [{ on: ["userId"] }, { on: ["releasedAt"] }],
  });
  await createTable(db, "keptBlocks", {
    columns: { hash: "text", blockedId: "text", createdAt: "bigint", releasedAt: "bigint" },
    key: ["hash", "blockedId"],
    indexes: [{ on: ["releasedAt"] }],
  });
  await createModerationTables(db);
}

async function createModerationTables(db: AnyDb): Promise<void> {
  await createTable(db, "reports", {
    columns: {
      id: "text",
      reporterId: "text",
      targetId: "text",
      reason: "text",
      note: "text?",
      state: "text",
      priority: "bigint",
      createdAt: "bigint",
      closedAt: "bigint?",
      evidence: "text",
    },
    key: ["id"],
    indexes: [
      { on: ["state", "priority", "id"] },
      { on: ["targetId", "state"] },
      { on: ["reporterId", "createdAt", "id"] },
      { on: ["closedAt"] },
    ],
  });
  await createTable(db, "suspensions", {
    columns: {
      userId: "text",
      reportId: "text",
      reason: "text",
      message: "text?",
      inherited: "integer",
      createdAt: "bigint",
      until: "bigint?",
      appeal: "text?",
      answer: "text?",
      waitingSince: "bigint?",
    },
    key: ["userId"],
    indexes: [{ on: ["createdAt", "userId"] }, { on: ["waitingSince", "userId"] }],
  });
  await createTable(db, "moderationActions", {
    columns: {
      id: "text",
      kind: "text",
      moderatorId: "text",
      targetId: "text",
      reportId: "text",
      reason: "text",
      message: "text?",
      until: "bigint?",
      createdAt: "bigint",
    },
    key: ["id"],
    indexes: [{ on: ["createdAt", "id"] }, { on: ["targetId", "createdAt", "id"] }],
  });
  await createTable(db, "notices", {
    columns: {
      id: "text",
      userId: "text",
      kind: "text",
      reason: "text",
      message: "text?",
      read: "integer",
      createdAt: "bigint",
    },
    key: ["id"],
    indexes: [{ on: ["userId", "createdAt", "id"] }, { on: ["createdAt"] }],
  });
}

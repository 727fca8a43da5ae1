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
      toName: "text",
      state: "text",
      note: "text?",
      notified: "integer",
      hidden: "integer",
      createdAt: "bigint",
      respondedAt: "bigint?",
    },
    key: ["id"],
    indexes: [
      { on: ["toId", "state", "createdAt", "id"] },
      { on: ["fromId", "state", "createdAt", "id"] },
      { on: ["fromId", "toId", "state"] },
      { on: ["fromId", "createdAt"] },
    ],
  });
  await createTable(db, "introductions", {
    columns: {
      id: "text",
      introducerId: "text",
      oneId: "text",
      otherId: "text",
      note: "text?",
      connected: "integer",
      createdAt: "bigint",
    },
    key: ["id"],
    indexes: [{ on: ["introducerId", "createdAt", "id"] }, { on: ["createdAt"] }],
  });
  await createTable(db, "introductionAnswers", {
    columns: {
      introductionId: "text",
      userId: "text",
      personId: "text",
      answer: "text",
      quiet: "integer",
      createdAt: "bigint",
    },
    key: ["introductionId", "userId"],
    indexes: [{ on: ["userId", "createdAt"] }, { on: ["userId", "personId"] }],
  });
  await createTable(db, "introductionAsks", {
    columns: {
      id: "text",
      askerId: "text",
      introducerId: "text",
      personId: "text",
      note: "text?",
      openForAsker: "integer",
      openForIntroducer: "integer",
      createdAt: "bigint",
    },
    key: ["id"],
    indexes: [
      { on: ["askerId", "createdAt", "id"] },
      { on: ["introducerId", "createdAt", "id"] },
      { on: ["personId"] },
      { on: ["createdAt"] },
    ],
  });
}

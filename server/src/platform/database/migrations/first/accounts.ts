import { type AnyDb, createTable } from "../builders.ts";

export async function createAccountTables(db: AnyDb): Promise<void> {
  await createTable(db, "users", {
    columns: {
      id: "text",
      role: "text",
      status: "text",
      profileComplete: "integer",
      findability: "text",
      paused: "integer",
      passwordHash: "text?",
      createdAt: "bigint",
    },
    key: ["id"],
    indexes: [{ on: ["role"], where: "role = 'moderator'" }],
  });
  await createTable(db, "identities", {
    columns: {
      hash: "text",
      userId: "text",
      kind: "text",
      country: "text?",
      email: "text?",
      verifiedAt: "bigint",
    },
    key: ["hash"],
    indexes: [{ on: ["userId", "kind"], unique: true }],
  });
  await createTable(db, "signIns", {
    columns: {
      id: "text",
      userId: "text",
      deviceName: "text",
      createdAt: "bigint",
      lastSeenAt: "bigint",
    },
    key: ["id"],
    indexes: [{ on: ["userId", "lastSeenAt"] }],
  });
}

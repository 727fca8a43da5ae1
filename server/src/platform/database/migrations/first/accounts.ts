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
      lastSeenAt: "bigint",
      birthDateTries: "integer",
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
  await createTable(db, "codes", {
    columns: { recipient: "text", digits: "text", tries: "integer", expiresAt: "bigint" },
    key: ["recipient"],
    indexes: [{ on: ["expiresAt"] }],
  });
  await createTable(db, "attempts", {
    columns: { tally: "text", expiresAt: "bigint", id: "text" },
    key: ["tally", "expiresAt", "id"],
    indexes: [{ on: ["expiresAt"] }],
  });
  await createTable(db, "familiarDevices", {
    columns: { userId: "text", device: "text", signInId: "text", expiresAt: "bigint" },
    key: ["userId", "device"],
    indexes: [{ on: ["expiresAt"] }],
  });
  await createTable(db, "orphans", {
    columns: { userId: "text", lostHash: "text", heirHash: "text?", expiresAt: "bigint" },
    key: ["userId"],
    indexes: [{ on: ["lostHash"] }, { on: ["heirHash"] }, { on: ["expiresAt"] }],
  });
  await createTable(db, "invitations", {
    columns: {
      id: "text",
      inviterId: "text?",
      maxUses: "integer",
      uses: "integer",
      createdAt: "bigint",
      expiresAt: "bigint",
    },
    key: ["id"],
    indexes: [{ on: ["inviterId", "createdAt", "id"] }, { on: ["expiresAt"] }],
  });
  await createTable(db, "invitationUses", {
    columns: { userId: "text", invitationId: "text", pending: "integer" },
    key: ["userId", "invitationId"],
    indexes: [{ on: ["invitationId"] }],
  });
}

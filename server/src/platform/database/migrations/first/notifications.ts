import { type AnyDb, createTable } from "../builders.ts";

export async function createNotificationTables(db: AnyDb): Promise<void> {
  await createTable(db, "notificationChoices", {
    columns: {
      userId: "text",
      requests: "integer",
      accepted: "integer",
      messages: "integer",
      introductions: "integer",
      reports: "integer",
    },
    key: ["userId"],
  });
  await createTable(db, "pushAddresses", {
    columns: {
      signInId: "text",
      userId: "text",
      service: "text",
      address: "text",
      p256dh: "text?",
      auth: "text?",
      savedAt: "bigint",
    },
    key: ["signInId"],
    indexes: [{ on: ["userId"] }, { on: ["address"], unique: true }],
  });
  await createTable(db, "pushCursor", { columns: { id: "integer", seq: "bigint" }, key: ["id"] });
  await createTable(db, "openSockets", {
    columns: { signInId: "text", processId: "text" },
    key: ["signInId", "processId"],
    indexes: [{ on: ["processId"] }],
  });
  await createTable(db, "socketProcesses", {
    columns: { id: "text", aliveUntil: "bigint" },
    key: ["id"],
    indexes: [{ on: ["aliveUntil"] }],
  });
}

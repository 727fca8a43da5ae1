import { type AnyDb, createTable } from "../builders.ts";

export async function createNotificationTables(db: AnyDb): Promise<void> {
  await createTable(db, "notificationChoices", {
    columns: { userId: "text", requests: "integer", accepted: "integer", messages: "integer" },
    key: ["userId"],
  });
}

import { type AnyDb, createTable } from "../builders.ts";

export async function createProfileTables(db: AnyDb): Promise<void> {
  await createTable(db, "profiles", {
    columns: {
      userId: "text",
      firstName: "text",
      birthDate: "text",
      avatar: "text?",
      city: "text?",
      cityAudience: "text",
      photos: "text",
      details: "text",
      audiences: "text",
      updatedAt: "bigint",
    },
    key: ["userId"],
  });
}

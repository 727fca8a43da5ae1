import { sql } from "kysely";
import { type AnyDb, createTable } from "../builders.ts";

export async function createPlatformTables(db: AnyDb): Promise<void> {
  await createTable(db, "counters", { columns: { name: "text", value: "bigint" }, key: ["name"] });
  await sql`insert into counters (name, value) values ('events', 0), ('eventFloor', 0), ('eventsFiled', 0), ('graphChanges', 0)`.execute(
    db,
  );
  await createTable(db, "events", {
    columns: { seq: "bigint", userId: "text", name: "text", payload: "text", createdAt: "bigint" },
    key: ["seq"],
    appended: true,
  });
  await createTable(db, "memberEvents", {
    columns: { userId: "text", seq: "bigint" },
    key: ["userId", "seq"],
  });
  await createTable(db, "graphChanges", {
    columns: { seq: "bigint", userId: "text", createdAt: "bigint" },
    key: ["seq"],
    appended: true,
  });
  await createTable(db, "jobs", {
    columns: { id: "text", name: "text", payload: "text", runAt: "bigint", attempts: "integer" },
    key: ["id"],
    indexes: [{ on: ["runAt"] }],
  });
}

import { type AnyDb, createTable } from "../builders.ts";

export async function createPhotoTables(db: AnyDb): Promise<void> {
  await createTable(db, "photos", {
    columns: {
      handle: "text",
      ownerId: "text",
      fileKey: "text",
      attached: "integer",
      createdAt: "bigint",
    },
    key: ["handle"],
    indexes: [
      { on: ["ownerId", "attached"] },
      { on: ["fileKey"] },
      { on: ["createdAt"], where: "attached = 0" },
    ],
  });
  await createTable(db, "photoUses", {
    columns: { handle: "text", kind: "text", usedBy: "text" },
    key: ["handle", "kind", "usedBy"],
    indexes: [{ on: ["kind", "usedBy"] }],
  });
}

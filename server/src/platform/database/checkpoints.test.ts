import { mkdtempDisposableSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { createLog } from "../log.ts";
import { openSqlite } from "./sqlite.ts";

test("a short log is copied into the database once writing pauses", async () => {
  using folder = mkdtempDisposableSync(join(tmpdir(), "orbit-test-"));
  const file = join(folder.path, "orbit.db");
  await using database = openSqlite(file, createLog("silent"));

  await sql`create table filler as select zeroblob(100000)`.execute(database.db);

  await expect.poll(() => statSync(file).size, { timeout: 20_000 }).toBeGreaterThan(100_000);
});

import { spawnSync } from "node:child_process";
import { mkdtempDisposableSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setImmediate } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { Kysely, sql } from "kysely";
import { expect, test, vi } from "vitest";
import { createLog } from "../log.ts";
import { startFlusher } from "./flusher.ts";
import { openSqlite } from "./sqlite.ts";
import { sqliteDialect } from "./sqlite-dialect.ts";

vi.mock("./flusher.ts", async (original) => {
  const { startFlusher } = await original<typeof import("./flusher.ts")>();
  return {
    startFlusher: vi.fn((file) => {
      const flusher = startFlusher(file);
      vi.spyOn(flusher, "flush");
      return flusher;
    }),
  };
});

const insert = sql`insert into notes values ('kept') returning text`;

test.each([
  ["a transaction", (db: Kysely<unknown>) => db.transaction().execute((tx) => insert.execute(tx))],
  ["a lone statement", (db: Kysely<unknown>) => insert.execute(db)],
])("%s is neither answered nor read until it is flushed", async (_name, write) => {
  const onDisk = Promise.withResolvers<void>();
  const flush = vi.fn(() => onDisk.promise);
  const connection = new Sqlite(":memory:").exec("create table notes (text)");
  await using db = new Kysely({ dialect: sqliteDialect(connection, flush) });

  const settled = vi.fn();
  const written = write(db).finally(settled);
  await setImmediate();
  const read = sql`select text from notes`.execute(db).finally(settled);
  await setImmediate();
  expect(connection.inTransaction).toBe(false);
  expect(settled).not.toHaveBeenCalled();

  onDisk.resolve();
  await written;
  expect((await read).rows).toEqual([{ text: "kept" }]);
  expect(flush).toHaveBeenCalledOnce();
});

test("the server flushes its log, also behind a link, and a command leaves that to SQLite", async () => {
  using folder = mkdtempDisposableSync(join(tmpdir(), "orbit-test-"));
  symlinkSync("elsewhere.db", join(folder.path, "orbit.db"));
  await using database = openSqlite(join(folder.path, "orbit.db"), createLog("silent"), {
    isServer: true,
  });
  await using command = openSqlite(join(folder.path, "orbit.db"), createLog("silent"));
  // Lets the checkpoint at the start finish.
  await sql`select 1`.execute(database.db);
  const flush = vi.mocked(startFlusher).mock.results.at(-1)?.value.flush.mockClear();

  await sql`create table notes (text)`.execute(database.db);

  expect(startFlusher).toHaveBeenLastCalledWith(expect.stringMatching(/elsewhere\.db-wal$/));
  expect(flush).toHaveBeenCalledOnce();
  expect((await sql`pragma synchronous`.execute(command.db)).rows).toEqual([{ synchronous: 2 }]);
});

test("a flush that fails ends the process unanswered", () => {
  const script = `
    import { startFlusher } from ${JSON.stringify(join(import.meta.dirname, "flusher.ts"))};
    await startFlusher("/dev/null").flush().finally(() => console.log("answered"));`;
  const { status, stdout, stderr } = spawnSync(process.execPath, ["--eval", script], {
    encoding: "utf8",
  });
  expect({ status, stdout }).toEqual({ status: 1, stdout: "" });
  expect(stderr).toContain("fdatasync");
});

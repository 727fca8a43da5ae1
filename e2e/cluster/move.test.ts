import { readFileSync } from "node:fs";
import { join as joinPath } from "node:path";
import Sqlite from "better-sqlite3";
import pg from "pg";
import { expect, test } from "vitest";
import { listen } from "../../server/src/testing/sockets.ts";
import { createTestDatabase } from "../../server/src/testing/test-database.ts";
import { say, thread } from "../support/chat.ts";
import { connect, join, photoStatuses, signIn, through } from "../support/members.ts";
import { orbit, Server } from "../support/server.ts";
import { clusterSettings } from "./cluster.ts";

async function expectSameRows(file: string, url: string) {
  await using stack = new AsyncDisposableStack();
  const source = stack.adopt(new Sqlite(file), (db) => void db.close());
  const target = stack.adopt(await new pg.Client(url).connect(), (client) => client.end());
  // PostgreSQL's driver gives large numbers as text.
  const asText = (rows: unknown[]) =>
    rows
      .map((row) =>
        JSON.stringify(row, (_, value) => (typeof value === "number" ? String(value) : value)),
      )
      .sort();
  const tables = source
    .prepare("select name from sqlite_schema where type = 'table'")
    .pluck()
    .all();
  for (const table of tables.filter((name) => !String(name).startsWith("kysely_"))) {
    const query = `select * from "${table}"`;
    expect(asText((await target.query(query)).rows), query).toEqual(
      asText(source.prepare(query).all()),
    );
  }
}

test("an installation moves whole, and its apps carry on", async () => {
  await using database = (await createTestDatabase())!;
  await using small = await Server.start();
  const [ana, ben] = [await join(small, "Ana"), await join(small, "Ben")];
  const id = await connect(ana, ben);
  const socket = await listen({ token: ben.token, server: small });
  await Promise.all(Array.from({ length: 1100 }, (_, count) => say(ana, id, `It's № ${count} 🎉`)));
  const messages = await thread(ben, id);
  await expect
    .poll(() => socket.frames.filter((frame) => frame.type === "message"))
    .toHaveLength(1100);
  const seen = socket.frames.findLast((frame) => frame.type === "message")!.cursor;

  const otherKeys = clusterSettings(database.url);
  const env = {
    ...otherKeys,
    ORBIT_TOKEN_KEY: readFileSync(joinPath(small.data, "token.key"), "utf8"),
    ORBIT_CONTACT_KEY: readFileSync(joinPath(small.data, "contact.key"), "utf8"),
  };
  const move = (settings = env as typeof otherKeys) =>
    orbit(["move", "--data", small.data], settings);
  expect((await move()).stderr).toMatch(/Another server is already using/);
  await small.stop();
  expect((await move(otherKeys)).stderr).toMatch(/another contact key/);
  expect(await move()).toMatchObject({ code: 0, stdout: expect.stringContaining("24 files") });
  expect((await move()).stderr).toMatch(/already has members/);
  await expectSameRows(joinPath(small.data, "orbit.db"), database.url);

  await using large = await Server.start({ env });
  expect(await thread(through(large, ben), id)).toEqual(messages);
  expect(await photoStatuses(large, ana)).toEqual([200, 200, 200, 200]);
  await say(await signIn(large, ana.phone), id, "moved");
  const returning = await listen({ token: ben.token, server: large }, seen);
  expect(returning.frames.map((frame) => frame.type)).not.toContain("reset");
  expect((await returning.next("message")).message.text).toBe("moved");
});

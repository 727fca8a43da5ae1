import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";
import { conversationIdOf } from "@orbit/contract/api/chat";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { safetyRoutes } from "@orbit/contract/api/safety";
import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { say, thread } from "../support/chat.ts";
import { photoStatuses, signIn } from "../support/members.ts";
import { Server } from "../support/server.ts";

const fixture = join(import.meta.dirname, "../fixtures/first-format");

function schemaOf(server: Server) {
  const db = new Sqlite(join(server.data, "orbit.db"));
  const schema = db.prepare("select sql from sqlite_schema order by name").pluck().all();
  db.close();
  return schema;
}

test("a backup in the first format restores, with everything in it", async () => {
  await using server = new Server();
  await server.orbit("restore", fixture);
  await server.start();
  // The fixture's accounts grow idle as it ages, and then a code alone opens neither.
  const ana = await signIn(server, "+12125550101", "1995-06-15");
  const ben = await signIn(server, "+12125550102", "1995-06-15");

  expect(await ana.call(profileRoutes.own)).toMatchObject({
    firstName: "Ana",
    bio: "Café crawls ☕",
  });
  expect(await photoStatuses(server, ana)).toEqual([200, 200, 200, 200]);
  expect((await ana.call(orbitRoutes.list)).items).toMatchObject([
    { firstName: "Ben", kind: "connected" },
    { firstName: "Cleo", kind: "requester" },
  ]);
  expect((await ben.call(safetyRoutes.blocked)).items).toMatchObject([{ firstName: "Cleo" }]);
  const id = conversationIdOf(ana.id, ben.id);
  await say(ana, id, "Still here");
  const texts = (await thread(ben, id)).map((message) => message.text);
  expect(texts).toEqual(["Hello, Ben", "Hi! 👋", "Still here"]);
});

test("a data folder in the first format migrates to the schema of a new one", async () => {
  await using old = new Server();
  cpSync(fixture, old.data, { recursive: true });
  rmSync(join(old.data, "backup.json"));
  await old.start();
  await using fresh = await Server.start();
  expect(schemaOf(old), "A change to the schema needs a new migration").toEqual(schemaOf(fresh));
});

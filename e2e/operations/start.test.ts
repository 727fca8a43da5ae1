import { once } from "node:events";
import { existsSync, mkdirSync, rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { dirname, join } from "node:path";
import { closeCodes } from "@orbit/contract/events";
import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { listen } from "../../server/src/testing/sockets.ts";
import { thread } from "../support/chat.ts";
import { connect, join as joinAs } from "../support/members.ts";
import { orbit, Server } from "../support/server.ts";

async function expectRefusal(server: Server, args: string[], line: RegExp, env = {}) {
  const { code, stderr } = await orbit(["serve", "--port=0", "--data", server.data, ...args], env);
  expect(stderr.trimEnd().split("\n")).toEqual([expect.stringMatching(line)]);
  expect(code).toBe(1);
}

test.for([
  [["--port", "http"], {}, /--port: expected a whole number/],
  [["--port", "70000"], {}, /--port: expected a whole number/],
  [["--host", ""], {}, /--host: expected a value/],
  [["--prot", "80"], {}, /unknown option '--prot'/],
  [[], { ORBIT_INVITE_ONLY: "maybe" }, /ORBIT_INVITE_ONLY: expected true or false/],
  [[], { DATABASE_URL: "mysql://localhost/orbit" }, /DATABASE_URL: .* postgres:\/\//],
  [[], { S3_ACCESS_KEY_ID: "key" }, /also needs S3_BUCKET_URL and S3_SECRET_ACCESS_KEY/],
] as const)("%j %j gets one line and creates nothing", async ([args, env, line]) => {
  await using server = new Server();
  await expectRefusal(server, [...args], line, env);
  expect(existsSync(server.data)).toBe(false);
});

test("a port or a data folder in use gets one line", async () => {
  await using running = await Server.start();
  await using other = new Server();
  await expectRefusal(other, ["--port", new URL(running.url).port], /Port \d+ is in use/);
  await expectRefusal(running, [], /Another server is already using/);
});

test("a path of the wrong kind gets one line that names its flag", async () => {
  await using server = new Server();
  writeFileSync(server.data, "");
  for (const [args, line] of [
    [["serve", "--data", server.data], /--data: .* is not a folder/],
    [["serve", "--data", join(server.data, "within")], /--data: .* is not a folder/],
    [["invite", "--data", server.data], /--data: .* is not a folder/],
    [["backup", server.data], /backup: .* is not a folder/],
    [["backup", ""], /backup: expected a folder/],
    [["restore", server.data], /restore: .* is not a folder/],
    [["demo", "--graph", `${server.data}.txt`], /--graph: there is no file at .*\.txt/],
    [["demo", "--graph", join(server.data, "within")], /--graph: there is no file at/],
    [["demo", "--graph", dirname(server.data)], /--graph: there is no file at/],
  ] as const) {
    const { code, stderr } = await orbit([...args]);
    expect([code, stderr.trimEnd().split("\n")]).toEqual([1, [expect.stringMatching(line)]]);
  }
});

test("the demo reads no database or sender from the environment", async () => {
  await using graph = new Server();
  writeFileSync(graph.data, "1 2");
  await using demo = await Server.start({
    command: "demo",
    args: ["--graph", graph.data],
    env: { DATABASE_URL: "mysql://localhost/shop", SMTP_URL: "not an address" },
  });
  expect((await fetch(`${demo.url}/v1/config`)).status).toBe(200);
});

test("a database from a newer release is refused", async () => {
  await using server = await Server.start();
  await server.stop();
  new Sqlite(join(server.data, "orbit.db"))
    .exec("insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')")
    .close();
  await expectRefusal(server, [], /from a newer release/);
});

test("a contact key that is not the database's own is refused", async () => {
  await using server = await Server.start();
  await server.stop();
  await expectRefusal(server, [], /another contact key/, { ORBIT_CONTACT_KEY: "ab".repeat(32) });
  writeFileSync(join(server.data, "contact.key"), "");
  await expectRefusal(server, [], /contact.key is damaged/);
  rmSync(join(server.data, "contact.key"));
  await expectRefusal(server, [], /contact key is missing/);
  expect(existsSync(join(server.data, "contact.key"))).toBe(false);
});

test("a damaged database gets one line that names it", async () => {
  await using server = new Server();
  mkdirSync(server.data);
  writeFileSync(join(server.data, "orbit.db"), "This is no database.");
  await expectRefusal(server, [], /orbit.db: file is not a database/);
  const { stderr } = await orbit(["backup", join(server.folder, "backup"), "--data", server.data]);
  expect(stderr).toBe("error: orbit.db: file is not a database\n");
});

test("a misspelt setting gets a warning", async () => {
  await using server = await Server.start({
    env: { ORBIT_INVITEONLY: "true", ORBIT_OPERATOR_NAME: "Ana" },
  });
  await server.stop();
  expect(server.output).toContain("warning: ORBIT_INVITEONLY is not a setting, and is ignored.");
  expect(server.output.join()).not.toContain("ORBIT_OPERATOR_NAME");
});

test("SIGTERM finishes the request in flight, tells sockets to come back, and exits with 0", async () => {
  await using server = await Server.start();
  const [ana, ben] = [await joinAs(server, "Ana"), await joinAs(server, "Ben")];
  const id = await connect(ana, ben);
  const socket = await listen({ token: ben.token, server });
  const sending = request(`${server.url}/v1/conversations/${id}/messages/${crypto.randomUUID()}`, {
    method: "PUT",
    headers: { authorization: `Bearer ${ana.token}`, expect: "100-continue" },
  });
  await once(sending, "continue");

  const stopped = server.stop("SIGTERM");
  expect(await socket.closed).toBe(closeCodes.goingAway);
  await expect(fetch(`${server.url}/readyz`)).rejects.toThrow();
  const stoppedAgain = server.stop("SIGINT");
  const [response] = await once(sending.end(JSON.stringify({ text: "just in time" })), "response");
  expect(response.resume().statusCode).toBe(200);
  expect([await stopped, await stoppedAgain]).toEqual([0, 0]);

  await server.start();
  expect(await thread(ben, id)).toMatchObject([{ text: "just in time" }]);
});

import { isDeepStrictEqual } from "node:util";
import { type RawInput, send } from "@orbit/contract/client";
import type { Route } from "@orbit/contract/route";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";
import { features } from "#features/all";
import type { Tables } from "#platform/database/tables/all";
import { startTestServer, type TestServer } from "../test-server.ts";
import { spoil } from "./bad-input.ts";
import { assembleCast, type Cast, factsOf, people, REPORT_NOTE, type Role } from "./cast.ts";
import { credentialsOf, forbiddenTo } from "./leaks.ts";
import type { Row, Turn } from "./row.ts";
import { rows } from "./rows/all.ts";

const nameOf = (route: Route) => `${route.method} ${route.path}`;

test("every route has a row", () => {
  const registered = features.flatMap(({ handlers }) => handlers.map(({ route }) => nameOf(route)));
  const tried = rows.filter((row) => !row.byOwner).map((row) => nameOf(row.route));
  expect(new Set(tried)).toEqual(new Set(registered));
});

async function call(server: TestServer, token: string | undefined, route: Route, input?: RawInput) {
  const response = await send({ serverUrl: server.url, token }, route, input);
  const bytes = await response.bytes();
  const zipped = response.headers.get("content-type") === "application/zip";
  const text = Buffer.concat(zipped ? Object.values(unzipSync(bytes)) : [bytes]).toString();
  return { status: response.status, text };
}

async function dump({ context: { db }, jobs }: TestServer) {
  await jobs.drain();
  const tables: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const stored = await db
      .selectFrom(name as keyof Tables)
      .selectAll()
      .execute();
    tables[name] = stored.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

function turnOf(cast: Cast, row: Row, role: Role, prepared: unknown): Turn {
  const other = cast[role === "signedOut" ? "stranger" : role];
  const [caller, subject] = row.byOwner ? [cast.owner, other] : [other, cast.owner];
  return { ...cast, caller, subject, other, prepared };
}

async function checkBadInput(row: Row, turn: Turn) {
  const { server, caller } = turn;
  const spoiled = spoil(row.route, (await row.input?.(turn)) ?? {});
  const before = await dump(server);
  for (const { field, input } of spoiled) {
    const { status, text } = await call(server, caller.token, row.route, input);
    const sent = JSON.stringify(input).slice(0, 200);
    expect.soft([400, 413, 415], `the status for ${sent}`).toContain(status);
    expect.soft(JSON.parse(text).field?.split(".")[0], `the field named for ${sent}`).toBe(field);
  }
  expect(await dump(server)).toEqual(before);
}

async function checkRole(row: Row, role: Role, turn: Turn) {
  const token = role === "signedOut" ? undefined : turn.caller.token;
  const input = await row.input?.(turn);
  const before = row.worksFor && (await dump(turn.server));
  const { status, text } = await call(turn.server, token, row.route, input);
  if (before) {
    const changed = !isDeepStrictEqual(await dump(turn.server), before);
    expect.soft(changed, `whether ${role} changed anything`).toBe(role in (row.worksFor ?? {}));
  }
  const succeeded = status === 200;
  const lacks = [
    ...forbiddenTo(turn, row.byOwner ? "owner" : role, row.route),
    ...((succeeded && row.lacks?.(turn, role)) || []),
  ];
  const holds = (succeeded && row.holds?.(turn, role)) || [];
  expect
    .soft(
      {
        status,
        leaked: lacks.filter(
          (secret) => secret && text.includes(secret) && !holds.includes(secret),
        ),
        missing: holds.filter((fact) => fact && !text.includes(fact)),
      },
      `${role} got ${text.slice(0, 300)}`,
    )
    .toEqual({ status: row.statuses[role], leaked: [], missing: [] });
  return { status, text };
}

function checkLog(cast: Cast, replies: string[]) {
  const log = cast.server.logged.join("").replace(/"(time|pid)":\d+/g, "");
  const secrets = [
    ...people.flatMap((person) => [
      ...credentialsOf(cast, person),
      ...Object.values(factsOf(person)),
    ]),
    ...(cast.server.printed.join("\n").match(/\+\d+|\S+@example\.com|\d{6}$/gm) ?? []),
    ...(replies.join().match(/(?<="(token|text)":")[^"]+/g) ?? []),
    REPORT_NOTE,
  ];
  expect(log).toContain('"msg":"request"');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
}

for (const row of rows) {
  test(`${nameOf(row.route)}${row.byOwner ? ", by the owner" : ""}`, async () => {
    const cast = await assembleCast(await startTestServer());
    const prepared = await row.prepare?.(cast);
    // Refusals go first, so that none owes its status to what an allowed call changed.
    const roles = Map.groupBy(
      Object.keys(row.statuses) as Role[],
      (role) => row.statuses[role] === 200,
    );
    const allowed = roles.get(true) ?? [];
    if (!row.byOwner) await checkBadInput(row, turnOf(cast, row, allowed[0] ?? "owner", prepared));

    const replies = [];
    for (const role of [...(roles.get(false) ?? []), ...allowed])
      replies.push(await checkRole(row, role, turnOf(cast, row, role, prepared)));
    const texts = replies.map(({ text }) => text);
    const notFound = texts.filter((_, index) => replies[index]?.status === 404);
    expect([...new Set(notFound)].slice(1), "blocked, hidden and missing look alike").toEqual([]);
    checkLog(cast, texts);
  });
}

import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { inboxOf, say, threadOf } from "#testing/chat";
import { listen } from "#testing/sockets";
import { startTestServer } from "#testing/test-server";
import { connect } from "#testing/ties";

test("a full disk refuses messages clearly, damages nothing and recovers", async () => {
  const folder = await mkdtemp(join(tmpdir(), "orbit-test-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  vi.spyOn(console, "error").mockImplementation(() => {});
  const server = await startTestServer({ folder, environment: { DATABASE_URL: undefined } });
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  const id = await connect(ana, ben);
  const pragma = async (text: string) =>
    Object.values((await sql.raw<object>(`pragma ${text}`).execute(server.context.db)).rows[0]!)[0];
  await pragma(`max_page_count = ${(await pragma("page_count")) + 30}`);

  const uuids = Array.from({ length: 150 }, () => randomUUID());
  const send = (uuid: string) => say(ana, ben, "long ".repeat(400), { uuid });
  const outcomes = [];
  for (let start = 0; start < uuids.length; start += 5)
    outcomes.push(...(await Promise.allSettled(uuids.slice(start, start + 5).map(send))));
  const stored = outcomes.flatMap((outcome) => ("value" in outcome ? outcome.value : []));
  const refusals = outcomes.flatMap((outcome) => ("reason" in outcome ? outcome.reason : []));

  expect(stored).not.toEqual([]);
  expect(new Set(refusals.map(({ status, code }) => `${status} ${code}`))).toEqual(
    new Set(["507 storageFull"]),
  );
  expect(await threadOf(ben, id)).toEqual(stored.toSorted((one, other) => one.seq - other.seq));
  expect(await inboxOf(ben)).toMatchObject([{ unread: stored.length }]);
  expect(await pragma("integrity_check")).toBe("ok");

  await pragma("max_page_count = 1000000");
  await Promise.all(uuids.map(send));
  const { frames } = await listen(ben, 0);
  expect(frames.flatMap((frame) => (frame.type === "message" ? frame.message.seq : []))).toEqual(
    uuids.map((_, index) => index + 1),
  );
});

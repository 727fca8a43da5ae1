import { readFile } from "node:fs/promises";
import { accountRoutes } from "@orbit/contract/api/accounts";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { DAY, MINUTE } from "@orbit/contract/time";
import { expect, onTestFinished, test, vi } from "vitest";
import { chat } from "#features/chat/feature";
import { inboxOf, say, startChat, threadOf } from "#testing/chat";
import { deleteMe, gridOf } from "#testing/contacts";
import { liveFullLife } from "#testing/full-life";
import { startTestServer } from "#testing/test-server";

/** The kinds of trace that each table, and the media store, holds of a member. */
async function tracesIn({ context: { db, media } }, traces: Record<string, string[]>) {
  const contents = { media: String(await Array.fromAsync(media.keys())) };
  for (const { name } of await db.introspection.getTables())
    contents[name] = JSON.stringify(await db.selectFrom(name).selectAll().execute());
  return Object.fromEntries(
    Object.entries(contents).map(([place, text]) => [
      place,
      Object.keys(traces).filter((kind) => traces[kind].some((trace) => text.includes(trace))),
    ]),
  );
}

const found = (places) =>
  Object.fromEntries(Object.entries(places).filter(([, kinds]) => kinds.length > 0));

/** Each of these has its row in docs/privacy.md. */
const KEPT = {
  users: ["id"],
  conversations: ["id"],
  messages: ["id", "message", "unsent", "chatPhoto"],
  blocks: ["id", "name"],
  pastTies: ["id", "name"],
  heldNotes: ["id", "private"],
  formerIdentities: ["id", "identity"],
  keptBlocks: ["identity"],
  hiddenHashes: ["identity"],
  contactHashes: ["identity"],
  contactQuotas: ["identity"],
  reports: ["id", "name", "profile", "message", "report", "reportedPhoto"],
  photos: ["id", "reportedPhoto", "chatPhoto"],
  photoUses: ["id", "reportedPhoto", "chatPhoto"],
  media: ["reportedPhoto", "chatPhoto"],
  suspensions: ["id"],
  moderationActions: ["id"],
  events: ["id"],
  graphChanges: ["id"],
  jobs: ["id"],
};

/** Tables that a living member need not be in. A new table belongs here, or in `liveFullLife`. */
const UNTOUCHED = [
  "memberEvents",
  "attempts",
  "codes",
  "counters",
  "formerIdentities",
  "heldNotes",
  "keptBlocks",
  "openSockets",
  "orphans",
  "pushAddresses",
  "pushCursor",
  "socketProcesses",
];

test("nothing of a deleted member is left but what the privacy page lists, for as long as it says", async () => {
  const server = await startTestServer();
  const { ana, traces } = await liveFullLife(server);
  const before = await tracesIn(server, traces);
  const unused = Object.keys(before).filter((place) => before[place].length === 0);
  expect(unused.filter((place) => !UNTOUCHED.includes(place))).toEqual([]);

  await deleteMe(ana);
  server.clock.advance(MINUTE);
  await server.jobs.drain();
  expect(found(await tracesIn(server, traces))).toEqual(KEPT);
  const page = await readFile(new URL("../../../../docs/privacy.md", import.meta.url), "utf8");
  const listed = page.slice(page.indexOf("## After deletion"));
  for (const place of Object.keys(KEPT)) expect(listed).toContain(`\`${place}\``);

  for (const days of [731, 1]) {
    server.clock.advance(days * DAY);
    await server.jobs.drain();
  }
  const { users, conversations, blocks, hiddenHashes, contactHashes } = KEPT;
  const messages = ["id", "message"];
  const { graphChanges, ...left } = found(await tracesIn(server, traces));
  expect(left).toEqual({ users, conversations, messages, blocks, hiddenHashes, contactHashes });
});

test("takes hold at once, and the other person keeps the thread", async () => {
  const { ana, ben, id } = await startChat();
  await say(ana, ben, "Goodbye");
  await expect(
    ana.call(privacyRoutes.deleteAccount, { body: { confirm: "delete" } }),
  ).rejects.toMatchObject({ status: 400, field: "confirm" });
  expect(await gridOf(ben)).toEqual(["Ana:connected"]);

  await deleteMe(ana);
  await expect(ana.call(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
  expect(await gridOf(ben)).toEqual([]);
  expect(JSON.stringify(await inboxOf(ben))).not.toContain("Ana");
  expect(await threadOf(ben, id)).toMatchObject([{ text: "Goodbye" }]);
});

test("a request that vanishes with its sender can still be reported", async () => {
  const server = await startTestServer();
  const { ana, asked, moderator } = await liveFullLife(server);
  await deleteMe(ana);
  await asked.call(safetyRoutes.report, { body: { targetId: ana.id, reason: "spam" } });
  expect((await moderator.call(moderationRoutes.reports)).items).toMatchObject([
    { targetId: ana.id },
  ]);
});

test("erasing that fails part-way spares no other feature, and its job finishes it", async () => {
  const { server, ana } = await startChat();
  const erase = vi.spyOn(chat, "erase").mockRejectedValueOnce(new Error("Disk hiccup"));
  const quiet = vi.spyOn(console, "error").mockReturnValue();
  onTestFinished(() => void [erase.mockRestore(), quiet.mockRestore()]);
  const rowsIn = (table) =>
    server.context.db.selectFrom(table).selectAll().where("userId", "=", ana.id).execute();

  await deleteMe(ana);
  expect([await rowsIn("profiles"), await rowsIn("conversations")]).toMatchObject([[], [{}]]);
  server.clock.advance(MINUTE);
  await server.jobs.drain();
  expect(await rowsIn("conversations")).toEqual([]);
});

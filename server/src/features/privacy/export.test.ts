import { privacyRoutes } from "@orbit/contract/api/privacy";
import { unzipSync } from "fflate";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { chat } from "#features/chat/feature";
import { liveFullLife } from "#testing/full-life";
import { startTestServer } from "#testing/test-server";

async function download(member) {
  const response = await member.call(privacyRoutes.export);
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

function exportingMessages(messages) {
  const spy = vi.spyOn(chat, "export").mockReturnValue({ messages });
  onTestFinished(() => spy.mockRestore());
}

test("a suspended member gets their own words and photos, and nobody's secrets", async () => {
  const { ana, moderator, traces } = await liveFullLife(await startTestServer());
  const files = Object.entries(await download(ana));
  const records = files
    .filter(([name]) => name.endsWith(".json"))
    .map(([name, bytes]) => [name, JSON.parse(Buffer.from(bytes).toString())]);
  const text = JSON.stringify(records);

  const own = ["keeps bees", "a faith", "hello", "Hello back", "a note", "a device", "rude"];
  for (const words of [...own, "an appeal", "👍", "anastasia@example.com"])
    expect(text).toContain(words);
  for (const secret of [
    "Ben's own words",
    "a regret",
    moderator.id,
    "passwordHash",
    ...traces.identity,
  ])
    expect(text).not.toContain(secret);
  expect(Object.fromEntries(records)).toMatchObject({
    "contacts.json": [{ source: "phone", count: 2 }],
    "hides.json": [{}],
    "invitations.json": [{ uses: 0 }],
    "introductions-made.json": [{ note: "private: a note" }],
    "introductions-asked-for.json": [{ note: "private: a note" }],
    "requests-sent.json": [{ firstName: "Gus" }, { firstName: "Eli", note: "private: a note" }],
    "chat-settings.json": [{ typing: true }],
  });

  const photos = files.filter(([name]) => name.startsWith("photos/"));
  expect(photos).toHaveLength(7);
  for (const [, bytes] of photos) expect((await sharp(bytes).metadata()).format).toBe("jpeg");
});

test("starts sending before the records end, and a long list arrives whole", async () => {
  const ana = await (await startTestServer()).join("Ana");
  const held = Promise.withResolvers<void>();
  exportingMessages(
    (async function* () {
      for (let seq = 0; seq < 5000; seq++) yield { seq, text: "né 🐝" };
      await held.promise;
    })(),
  );
  const [first, whole] = (await ana.call(privacyRoutes.export)).body.tee();
  expect((await first.getReader().read()).done).toBe(false);
  held.resolve();
  const files = unzipSync(Buffer.concat(await Array.fromAsync(whole)));
  const messages = JSON.parse(Buffer.from(files["messages.json"]).toString());
  expect(messages).toEqual(Array.from({ length: 5000 }, (_, seq) => ({ seq, text: "né 🐝" })));
});

test("a failure part-way breaks the download, so that it cannot pass for whole", async () => {
  const ana = await (await startTestServer()).join("Ana");
  exportingMessages({
    [Symbol.asyncIterator]: () => ({ next: () => Promise.reject(new Error("Lost")) }),
  });
  const quiet = vi.spyOn(console, "error").mockReturnValue();
  onTestFinished(() => quiet.mockRestore());
  const received = ana.call(privacyRoutes.export).then((response) => response.arrayBuffer());
  await expect(received).rejects.toThrow();
});

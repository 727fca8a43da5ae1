import { expect, test } from "vitest";
import { Lanes } from "./lanes.ts";
import { Outbox } from "./outbox.ts";
import { defaultTiming } from "./timing.ts";

test("a retry does not overtake what another tab queued earlier", async () => {
  const disk = new Map<string, string>();
  const storage = {
    get: async (key) => disk.get(key) ?? null,
    set: async (key, value) => void disk.set(key, value),
    remove: async (key) => void disk.delete(key),
    keys: async () => [...disk.keys()],
  };
  const message = (text) => ({ id: text, conversationId: "chat", body: { text } });
  const closedTab = new Lanes(defaultTiming);
  closedTab.close();
  await new Outbox(storage, closedTab, async () => {}).add(message("first"));

  const delivered: string[] = [];
  let tries = 0;
  const outbox = new Outbox(storage, new Lanes(defaultTiming), async ({ id }) => {
    if (tries++ === 0) throw new Error("offline");
    delivered.push(id);
  });
  await outbox.add(message("second"));
  await expect.poll(() => delivered, { timeout: 10_000 }).toEqual(["first", "second"]);
});

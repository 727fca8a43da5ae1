import { expect, test, vi } from "vitest";
import { Drafts } from "./drafts.ts";

function sharedStorage() {
  const disk = new Map<string, string>();
  return {
    get: async (key) => disk.get(key) ?? null,
    set: async (key, value) => void disk.set(key, value),
    remove: async (key) => void disk.delete(key),
    keys: async () => [...disk.keys()],
  };
}

const sent = (text: string) => ({ conversationId: "chat", text, photo: null });

test.each([
  ["See you ", "See you at six", ""],
  ["A long letter", "ok", "A long letter"],
])("the draft %j, once another tab sends %j, is %j", async (draft, text, left) => {
  const storage = sharedStorage();
  const [here, there] = [new Drafts(storage), new Drafts(storage)];
  here.edit("chat", { text: draft });
  there.edit("chat", { text: "" });
  await here.clearIfSent(sent(text));
  expect(here.get("chat").text).toBe(left);
});

test.each([false, true])(
  "a draft that only repeats a message stays (disk full: %s)",
  async (full) => {
    const storage = sharedStorage();
    if (full) vi.spyOn(storage, "set").mockRejectedValue(new Error("Full"));
    const drafts = new Drafts(storage);
    drafts.edit("chat", { text: "ha" });
    await drafts.clearIfSent(sent("ha"));
    expect(drafts.get("chat").text).toBe("ha");
  },
);

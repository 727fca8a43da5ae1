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

test("a reload spares a draft that a full device could not save", async () => {
  const storage = sharedStorage();
  const drafts = new Drafts(storage);
  drafts.edit("chat", { text: "Saved" });
  vi.spyOn(storage, "set").mockRejectedValue(new Error("Full"));
  drafts.edit("chat", { text: "Saved, and more" });
  await drafts.reload();
  expect(drafts.get("chat").text).toBe("Saved, and more");
});

test("a reload spares what is typed while it reads", async () => {
  const storage = sharedStorage();
  const drafts = new Drafts(storage);
  new Drafts(storage).edit("chat", { text: "From another tab" });
  const saved = await storage.get("chat");
  vi.spyOn(storage, "get").mockImplementation(async () => {
    drafts.edit("chat", { text: "Typed here" });
    return saved;
  });
  await drafts.reload();
  expect(drafts.get("chat").text).toBe("Typed here");
});

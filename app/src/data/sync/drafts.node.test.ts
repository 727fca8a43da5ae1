import { expect, test, vi } from "vitest";
import { memoryStore } from "../../../testing/memory-store.ts";
import { Drafts } from "./drafts.ts";

const sent = (text: string) => ({ conversationId: "chat", text, photo: null });

test.each([
  ["See you ", "See you at six", ""],
  ["A long letter", "ok", "A long letter"],
])("the draft %j, once another tab sends %j, is %j", async (draft, text, left) => {
  const storage = memoryStore();
  const [here, there] = [new Drafts(storage), new Drafts(storage)];
  here.edit("chat", { text: draft });
  there.edit("chat", { text: "" });
  await here.clearIfSent(sent(text));
  expect(here.get("chat").text).toBe(left);
});

test.each([false, true])(
  "a draft that only repeats a message stays (disk full: %s)",
  async (full) => {
    const storage = memoryStore();
    if (full) vi.spyOn(storage, "set").mockRejectedValue(new Error("Full"));
    const drafts = new Drafts(storage);
    drafts.edit("chat", { text: "ha" });
    await drafts.clearIfSent(sent("ha"));
    expect(drafts.get("chat").text).toBe("ha");
  },
);

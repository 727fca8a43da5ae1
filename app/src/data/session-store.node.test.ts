import { expect, test } from "vitest";
import { memoryStore } from "../../testing/memory-store.ts";
import { createQueryClient } from "./query-cache.ts";
import { createSessionStore } from "./session-store.ts";

test("a sign-out leaves no draft, even if the app is closed as the token goes", async () => {
  const [storage, closed] = [memoryStore(), Promise.withResolvers<void>()];
  const secrets = { ...memoryStore(), remove: () => new Promise<void>(() => closed.resolve()) };
  const device = { storage, secrets, defaultServerUrl: "", forgetPhotos: async () => {} };
  const session = createSessionStore(device, createQueryClient());
  await session.begin({ token: "token", userId: "ana" });
  const account = session.getState().account!;
  await account.storage.set("drafts/chat", "A secret");

  void session.end(account);
  await closed.promise;
  expect(await storage.keys()).toEqual([]);
});

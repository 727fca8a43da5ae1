import { type BrowserContext, test as base, expect } from "@playwright/test";
import { type NewContext, People } from "./people.ts";
import { Server, type ServerOptions } from "./server.ts";

export { connect, newNumber, request, shareContacts } from "./members.ts";
export type { Person } from "./people.ts";
export { photoFiles } from "./photos.ts";
export { screenshot } from "./screenshot.ts";
export { expect };

interface TestFixtures {
  people: People;
  /** Starts a server that only this test uses, so it may be restarted or set up differently. */
  privateServer(options?: ServerOptions): Promise<{ server: Server; people: People }>;
  newContext: NewContext;
  watch(context: BrowserContext): void;
}

export const test = base.extend<TestFixtures, { server: Server }>({
  server: [
    async ({}, use) => {
      await using server = await Server.start();
      await use(server);
    },
    { scope: "worker" },
  ],

  baseURL: ({ server }, use) => use(server.url),

  watch: async ({}, use) => {
    const errors: string[] = [];
    await use((context) => {
      context.on("weberror", (event) => errors.push(event.error().stack || String(event.error())));
      context.on("console", (message) => {
        if (message.text().includes("Content Security Policy")) errors.push(message.text());
      });
    });
    expect(errors, "uncaught errors in pages").toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  newContext: async ({ browser, watch }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context);
      return context;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  people: ({ server, newContext }, use) => use(new People(server, newContext)),

  privateServer: async ({ newContext }, use) => {
    const servers: Server[] = [];
    await use(async (options) => {
      const server = new Server(options);
      servers.push(server);
      return { server: await server.start(), people: new People(server, newContext) };
    });
    await Promise.all(servers.map((server) => server[Symbol.asyncDispose]()));
  },
});

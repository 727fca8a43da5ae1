import type { BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { type JoinOptions, join, type Member, signIn } from "./members.ts";
import type { Server } from "./server.ts";

export interface Person extends Member {
  /** Opens the app at `path`, signed in. The first call makes this person's own browser context. */
  open(path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export type NewContext = (options: BrowserContextOptions) => Promise<BrowserContext>;

export class People {
  readonly #server: Server;
  readonly #newContext: NewContext;

  constructor(server: Server, newContext: NewContext) {
    this.#server = server;
    this.#newContext = newContext;
  }

  /** A member with a finished profile. */
  async join(firstName: string, options?: JoinOptions): Promise<Person> {
    return this.withBrowser(await join(this.#server, firstName, options));
  }

  /** A new account at the start of onboarding or, given a member's number, their second device. */
  async signIn(phone?: string): Promise<Person> {
    return this.withBrowser(await signIn(this.#server, phone));
  }

  /** A page in a new context, signed out. */
  async visit(path = "/", options?: BrowserContextOptions): Promise<Page> {
    return openPage(await this.#newContext({ baseURL: this.#server.url, ...options }), path);
  }

  withBrowser(member: Member): Person {
    let context: BrowserContext | undefined;
    const baseURL = this.#server.url;
    const session = JSON.stringify({ token: member.token, userId: member.id, serverUrl: baseURL });
    const localStorage = [{ name: "orbit.session", value: session }];
    const storageState = { cookies: [], origins: [{ origin: baseURL, localStorage }] };
    return {
      ...member,
      open: async (path = "/", options) => {
        context ??= await this.#newContext({ baseURL, storageState, ...options });
        return openPage(context, path);
      },
    };
  }
}

async function openPage(context: BrowserContext, path: string): Promise<Page> {
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

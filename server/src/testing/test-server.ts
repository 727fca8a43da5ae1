import { type Client, createClient } from "@orbit/contract/client";
import { onTestFinished } from "vitest";
import type { Clock } from "#platform/clock";
import { createLog } from "#platform/log";
import { type Environment, readSettings } from "#platform/settings";
import { type RunningServer, type ServerOptions, startServer } from "../server.ts";
import { joinMember, type TestMember } from "./members.ts";
import { createTestDatabase } from "./test-database.ts";

/** Real time plus whatever the test adds. No two readings are equal, so "newest" is never a tie. */
class TestClock implements Clock {
  #ahead = 0;
  #last = 0;

  now(): number {
    this.#last = Math.max(this.#last + 1, Date.now() + this.#ahead);
    return this.#last;
  }

  advance(ms: number): void {
    this.#ahead = this.now() - Date.now() + ms;
  }
}

export interface TestServer extends RunningServer {
  readonly clock: TestClock;
  /** The lines of the operator's terminal, and of the log. */
  readonly printed: string[];
  readonly logged: string[];
  readonly anonymous: Client;
  /** A member with a verified number, a finished profile and a signed-in client. */
  join(firstName: string): Promise<TestMember>;
  joinAll<Names extends string[]>(
    ...firstNames: Names
  ): Promise<{ [Index in keyof Names]: TestMember }>;
}

export interface TestServerOptions
  extends Pick<ServerOptions, "folder" | "demo" | "seed" | "webRoot"> {
  environment?: Environment;
}

/** The real server on a free port, for a suite that closes it itself. */
export async function openTestServer({
  environment,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  await using opened = new AsyncDisposableStack();
  const database = opened.use(await createTestDatabase());
  const clock = new TestClock();
  const printed: string[] = [];
  const logged: string[] = [];
  const running = opened.use(
    await startServer({
      ...options,
      settings: readSettings({ ORBIT_PORT: "0", DATABASE_URL: database?.url, ...environment }),
      clock,
      print: (line) => printed.push(line),
      log: createLog("debug", {
        write(line) {
          logged.push(line);
          if (JSON.parse(line).level >= 50) console.error(line);
        },
      }),
    }),
  );
  const kept = opened.move();
  return {
    ...running,
    clock,
    printed,
    logged,
    anonymous: createClient({ serverUrl: running.url }),
    join: (firstName) => joinMember(running, firstName),
    async joinAll<Names extends string[]>(...firstNames: Names) {
      const members: TestMember[] = [];
      for (const firstName of firstNames) members.push(await joinMember(running, firstName));
      return members as { [Index in keyof Names]: TestMember };
    },
    [Symbol.asyncDispose]: () => kept.disposeAsync(),
  };
}

/** The real server, until the current test ends. */
export async function startTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await openTestServer(options);
  onTestFinished(async () => await server[Symbol.asyncDispose]());
  return server;
}

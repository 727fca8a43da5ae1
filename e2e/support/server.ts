import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { settingNames } from "../../server/src/platform/settings.ts";

const main = join(import.meta.dirname, "../../server/src/cli/main.ts");

export interface ServerOptions {
  env?: Record<string, string>;
  /** `serve` on a fresh data folder, unless this says otherwise. */
  command?: "serve" | "demo";
  args?: string[];
  /** An installed `orbit` command, in place of the checkout's. */
  program?: string;
}

export interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

/** The environment without the developer's own settings, which could name a real database. */
function environment(extra: Record<string, string> = {}) {
  const unset = Object.fromEntries(
    [...settingNames, "FORCE_COLOR"].map((name) => [name, undefined]),
  );
  return { ...process.env, ...unset, ...extra };
}

/** Runs an `orbit` command to its end. */
export async function orbit(args: string[], env?: Record<string, string>): Promise<Outcome> {
  const child = spawn(process.execPath, [main, ...args], { env: environment(env) });
  const outcome = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"] as const) {
    child[stream].on("data", (chunk) => {
      outcome[stream] += chunk;
    });
  }
  const [code] = await once(child, "close");
  return { code, ...outcome };
}

/** A real server process. */
export class Server implements AsyncDisposable {
  url = "";
  /** Every line that it has printed, across restarts. */
  readonly output: string[] = [];
  readonly folder = mkdtempSync(join(tmpdir(), "orbit-test-"));
  readonly data = join(this.folder, "data");
  #options: ServerOptions;
  #process?: { child: ChildProcess; closed: Promise<unknown[]> };
  #watchers = new Set<(line: string) => void>();

  constructor(options: ServerOptions = {}) {
    this.#options = options;
  }

  static start(options?: ServerOptions): Promise<Server> {
    return new Server(options).start();
  }

  /** Starts it, on the port and the data that it had before. `env` adds to its environment. */
  async start(env?: Record<string, string>): Promise<this> {
    this.#options = { ...this.#options, env: { ...this.#options.env, ...env } };
    const { command = "serve", args = [], program } = this.#options;
    const place = ["--port", this.url ? new URL(this.url).port : "0"];
    if (command === "serve") place.push("--data", this.data);
    const script = program ? [] : [main];
    const child = spawn(program ?? process.execPath, [...script, command, ...place, ...args], {
      cwd: this.folder,
      env: environment(this.#options.env),
    });
    this.#process = { child, closed: once(child, "close") };
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        this.output.push(line);
        for (const watcher of this.#watchers) watcher(line);
      });
    }
    [this.url] = await this.nextLine(/http:\/\/127\.0\.0\.1:\d+/);
    return this;
  }

  /** Stops it and gives its exit code. */
  async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    this.#process?.child.kill(signal);
    await this.#process?.closed;
    return this.#process?.child.exitCode ?? null;
  }

  async restart(env?: Record<string, string>): Promise<void> {
    await this.stop();
    await this.start(env);
  }

  /** The next line that matches. Ask before doing what prints it. */
  nextLine(pattern: RegExp): Promise<RegExpExecArray> {
    const { promise, resolve, reject } = Promise.withResolvers<RegExpExecArray>();
    const watcher = (line: string) => {
      const match = pattern.exec(line);
      if (match) resolve(match);
    };
    this.#watchers.add(watcher);
    void this.#process?.closed.then(() =>
      reject(new Error(`The server ended:\n${this.output.slice(-30).join("\n")}`)),
    );
    promise.finally(() => this.#watchers.delete(watcher)).catch(() => {});
    return promise;
  }

  /** The code that `ask` makes the server print for an E.164 number or an email. */
  async codeFor(address: string, ask: () => Promise<unknown>): Promise<string> {
    const escaped = address.replace(/\W/g, "\\$&");
    const printed = this.nextLine(new RegExp(`Code for ${escaped}: (\\d{6})`));
    await ask();
    return (await printed)[1]!;
  }

  /** Runs an `orbit` command on this server's data, and gives what it printed. */
  async orbit(...args: string[]): Promise<string> {
    const { code, stdout, stderr } = await orbit([...args, "--data", this.data], this.#options.env);
    if (code !== 0) throw new Error(`orbit ${args.join(" ")} failed:\n${stderr}`);
    return stdout;
  }

  async grantModerator(emailOrNumber: string): Promise<void> {
    await this.orbit("moderator", "grant", emailOrNumber);
  }

  async [Symbol.asyncDispose](): Promise<void> {
    await this.stop("SIGKILL");
    rmSync(this.folder, { recursive: true, force: true });
  }
}

import { type SpawnOptions, spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout } from "node:timers/promises";
import { StepFailed } from "../run.ts";

export interface Daemon {
  pid: number | undefined;
  /** The last of what it has printed. */
  output(): string;
  stop(signal: NodeJS.Signals): Promise<void>;
}

const startWithinMs = 300_000;

/** For programs that cannot be told to pick their own. */
export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, "127.0.0.1"));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => server[Symbol.asyncDispose]()));
  return ports;
}

export async function startDaemon(
  [program = "", ...args]: (string | undefined)[],
  options: SpawnOptions,
  isReady: (output: string) => boolean | Promise<boolean>,
): Promise<Daemon> {
  const child = spawn(program, args.map(String), { ...options, stdio: ["ignore", "pipe", "pipe"] });
  const exited = once(child, "exit");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => {
      output = (output + chunk).slice(-20_000);
    });
  }
  async function stop(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exited;
  }
  const deadline = Date.now() + startWithinMs;
  while (!(await isReady(output))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop("SIGKILL");
      throw new StepFailed(`${program} did not start:\n${output}`);
    }
    await setTimeout(100);
  }
  return { pid: child.pid, output: () => output, stop };
}

import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chownSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { isRoot } from "../run.ts";
import { type Daemon, freePorts, startDaemon } from "./daemon.ts";
import { findProgram } from "./programs.ts";

export interface Postgres extends AsyncDisposable {
  url: string;
  /** Of the process that it first started with. */
  pid: number | undefined;
  /** Stops it without warning or a checkpoint. */
  crash(): Promise<void>;
  recover(): Promise<void>;
}

const nobody = { uid: 65534, gid: 65534 };

/** A throw-away PostgreSQL on loopback. */
export async function startPostgres(extraSettings: string[] = []): Promise<Postgres> {
  const folder = mkdtempSync(join(tmpdir(), "orbit-postgres-"));
  const password = randomUUID();
  writeFileSync(join(folder, "password"), password);
  // PostgreSQL refuses to run as root.
  if (isRoot) chownSync(folder, nobody.uid, nobody.gid);
  const options = { cwd: folder, ...(isRoot ? nobody : {}) };
  const account = ["--username=orbit", "--pwfile=password", "--auth=password"];
  // A locale that does not sort by bytes, as most real databases have.
  const locale = ["--encoding=UTF8", "--locale=C", "--locale-provider=icu", "--icu-locale=en-US"];
  execFileSync(
    findProgram("initdb") ?? "initdb",
    ["data", "--no-sync", ...account, ...locale],
    options,
  );

  const [port] = await freePorts(1);
  const settings = [
    `--port=${port}`,
    "--listen_addresses=127.0.0.1",
    "--unix_socket_directories=",
    "--max_connections=300",
    "--fsync=off",
    ...extraSettings,
  ];
  function start(): Promise<Daemon> {
    return startDaemon([findProgram("postgres"), "-D", "data", ...settings], options, (output) =>
      output.includes("ready to accept connections"),
    );
  }
  let daemon = await start();
  return {
    url: `postgres://orbit:${password}@127.0.0.1:${port}/postgres`,
    pid: daemon.pid,
    crash: () => daemon.stop("SIGQUIT"),
    async recover(): Promise<void> {
      daemon = await start();
    },
    async [Symbol.asyncDispose](): Promise<void> {
      await daemon.stop("SIGQUIT");
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

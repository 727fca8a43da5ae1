import { execFile } from "node:child_process";
import { globSync, mkdtempDisposableSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { MINUTE } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { root } from "../../scripts/run.ts";
import { say, thread } from "../support/chat.ts";
import { connect, join as joinAs, photoStatuses } from "../support/members.ts";
import { Server } from "../support/server.ts";

/** The machine's own Node, which started npm, goes before the one that the launcher may have fetched. */
const PATH = [
  dirname(process.env.npm_node_execpath ?? process.execPath),
  ...process.env.PATH!.split(delimiter).filter((folder) => !folder.startsWith(root)),
].join(delimiter);

function run(program: string, args: string[], cwd: string) {
  const env = { ...process.env, PATH, NODE_ENV: undefined, npm_config_local_prefix: undefined };
  return promisify(execFile)(program, args, { cwd, env, maxBuffer: 64 * 1024 * 1024 });
}

const sources = {
  async "the tarball"(folder: string) {
    await run("npm", ["pack", "--pack-destination", folder], root);
    return globSync(`${folder}/*.tgz`)[0]!;
  },
  "a git URL": async () =>
    `git+${pathToFileURL(root)}#${(await run("git", ["rev-parse", "HEAD"], root)).stdout.trim()}`,
};

test.for(Object.entries(sources))(
  "an install from %s serves the API and the web app from an empty folder",
  { timeout: 30 * MINUTE },
  async ([, sourceIn]) => {
    using folder = mkdtempDisposableSync(join(tmpdir(), "orbit-package-"));
    writeFileSync(join(folder.path, "package.json"), "{}");
    await run("npm", ["install", await sourceIn(folder.path)], folder.path);
    const installed = globSync("**/node_modules/{*,@*/*}", { cwd: folder.path });
    expect(
      installed.filter((name) => /expo|react|jest|vitest|playwright|typescript/.test(name)),
    ).toEqual([]);

    const program = join(folder.path, "node_modules/.bin/orbit");
    await using server = await Server.start({ program, env: { PATH } });
    const script = /src="([^"]+\.js)"/.exec(await (await fetch(server.url)).text())![1];
    const { status, headers } = await fetch(server.url + script, { method: "HEAD" });
    expect([status, headers.get("content-encoding")]).toEqual([200, "gzip"]);

    const [ana, ben] = [await joinAs(server, "Ana"), await joinAs(server, "Ben")];
    const id = await connect(ana, ben);
    await say(ana, id, "installed");
    expect(await thread(ben, id)).toMatchObject([{ text: "installed" }]);
    expect(await photoStatuses(server, ana)).toEqual([200, 200, 200, 200]);
    expect((await run(program, ["backup", "copy"], server.folder)).stdout).toContain("Backed up");
    await expect(run(program, ["serve", "--port", "x"], server.folder)).rejects.toMatchObject({
      code: 1,
    });
    expect(await server.stop("SIGTERM")).toBe(0);
    expect(server.output.filter((line) => /"level":[456]0/.test(line))).toEqual([]);
  },
);

import { execFile } from "node:child_process";
import { globSync, mkdtempDisposableSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { accountRoutes } from "@orbit/contract/api/accounts";
import { notificationRoutes } from "@orbit/contract/api/notifications";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { serviceRoutes } from "@orbit/contract/api/service";
import { createClient } from "@orbit/contract/client";
import { MINUTE } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { root } from "../../scripts/run.ts";
import { PushStandIns } from "../../server/src/testing/push-services.ts";
import { lastCode, startSmtp, startTwilio } from "../../server/src/testing/senders.ts";
import { PASSWORD } from "../../server/src/testing/sign-in.ts";
import { say, thread } from "../support/chat.ts";
import { connect, join as joinAs, photoStatuses, signIn } from "../support/members.ts";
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

/** Bundling can break a library that works from source, so each one is made to run. */
async function signUpThroughSenders(program: string) {
  await using smtp = await startSmtp();
  await using twilio = await startTwilio();
  await using server = await Server.start({ program, env: { PATH, ...smtp.env, ...twilio.env } });
  const visitor = createClient({ serverUrl: server.url });
  const [email, phone] = ["ana@example.com", "+13015550123"];
  await visitor(accountRoutes.sendCode, { body: { email } });
  const byEmail = (password: string) =>
    visitor(accountRoutes.signIn, { body: { email, password, code: lastCode(smtp) } });
  await expect(byEmail("passwordpassword")).rejects.toMatchObject({ status: 400 });
  expect(await byEmail(PASSWORD)).toHaveProperty("token");
  await visitor(accountRoutes.sendCode, { body: { phone } });
  const body = { phone, code: lastCode(twilio) };
  expect(await visitor(accountRoutes.signIn, { body })).toHaveProperty("token");
}

async function enterDemo(program: string) {
  await using demo = await Server.start({ program, command: "demo", env: { PATH } });
  const visitor = createClient({ serverUrl: demo.url });
  const body = (await visitor(serviceRoutes.config)).demo!;
  const { token } = await visitor(accountRoutes.signIn, { body });
  const { items } = await createClient({ serverUrl: demo.url, token })(orbitRoutes.list);
  expect(items).not.toEqual([]);
}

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
    using push = await PushStandIns.start();
    await using server = await Server.start({ program, env: { PATH, ...push.environment } });
    const script = /src="([^"]+\.js)"/.exec(await (await fetch(server.url)).text())![1];
    const { status, headers } = await fetch(server.url + script, { method: "HEAD" });
    expect([status, headers.get("content-encoding")]).toEqual([200, "gzip"]);

    const [ana, ben] = [await joinAs(server, "Ana"), await joinAs(server, "Ben")];
    const id = await connect(ana, ben);
    const [phone, browser] = [push.newDevice("expo"), push.newDevice("web")];
    await ben.call(notificationRoutes.savePushAddress, { body: phone.address });
    const elsewhere = await signIn(server, ben.phone);
    await elsewhere.call(notificationRoutes.savePushAddress, { body: browser.address });
    await say(ana, id, "installed");
    await expect
      .poll(() => [phone.shown.length, browser.shown.length], { timeout: MINUTE })
      .not.toContain(0);
    expect(await thread(ben, id)).toMatchObject([{ text: "installed" }]);
    expect(await photoStatuses(server, ana)).toEqual([200, 200, 200, 200]);
    expect((await run(program, ["backup", "copy"], server.folder)).stdout).toContain("Backed up");
    await expect(run(program, ["serve", "--port", "x"], server.folder)).rejects.toMatchObject({
      code: 1,
    });
    expect(await server.stop("SIGTERM")).toBe(0);
    expect(server.output.filter((line) => /"level":[456]0/.test(line))).toEqual([]);

    await signUpThroughSenders(program);
    await enterDemo(program);
  },
);

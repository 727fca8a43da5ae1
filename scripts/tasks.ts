import { join, relative } from "node:path";
import { ensureChromium } from "./browser.ts";
import { root, run, StepFailed, typedIn } from "./run.ts";
import { ensurePrograms } from "./services/programs.ts";
import { ensurePackages, ensureWebBuild } from "./set-up.ts";

function testNode(args: string[]): Promise<void> {
  return run("vitest", ["run", ...args]);
}

function testPhones(args: string[]): Promise<void> {
  return run("npm", ["test", "-w", "app", "--", ...args]);
}

async function testBrowser(args: string[]): Promise<void> {
  await ensureWebBuild();
  await ensureChromium();
  await run("playwright", ["test", ...args]);
}

// A task that needs packages is imported late, since set-up may only just have installed them.
const tasks: Record<string, (args: string[]) => Promise<void>> = {
  // Through the launcher, so that a restart builds the web app again if it has changed.
  dev: (args) => run("nodemon", ["--", "bin/orbit.js", "demo", ...args]),
  "dev:phone": (args) => run("npm", ["start", "-w", "app", "--", ...args]),
  async test(): Promise<void> {
    for (const suite of [testNode, testPhones, testBrowser]) await suite([]);
  },
  "test:node": testNode,
  "test:phones": testPhones,
  "test:browser": testBrowser,
  "test:cluster": async (args) => (await import("./test-cluster.ts")).testCluster(args),
  "test:package": (args) =>
    run("vitest", ["run", "--project=package", ...args], { env: { TEST_PACKAGE: "1" } }),
  prepare: async () => (await import("./build-package.ts")).buildPackage(),
  fixture: () => run(process.execPath, ["e2e/operations/make-fixture.ts"]),
  async screenshots(args): Promise<void> {
    await ensureWebBuild();
    await ensureChromium();
    await run(process.execPath, [join(root, "e2e/screens/take.ts"), ...args], { cwd: typedIn });
  },
  async bench(args): Promise<void> {
    await ensureWebBuild();
    await ensureChromium();
    await ensurePrograms();
    await run(process.execPath, [join(root, "bench/main.ts"), ...args], { cwd: typedIn });
  },
  async check(): Promise<void> {
    await run("biome", ["ci", "--error-on-warnings"]);
    for (const project of ["server", "app", "."]) await run("tsc", ["-p", project]);
    await run("knip", []);
  },
  async "check:phones"(): Promise<void> {
    await run("npm", ["run", "check:hermes", "-w", "app"]);
    await run("npm", ["run", "export:phones", "-w", "app"]);
  },
};

/** npm runs `prepare` to pack and to install from git, but also after `npm install` in a checkout. */
function isOwnInstall(): boolean {
  const isPacking = ["pack", "publish"].includes(process.env.npm_command ?? "");
  return !isPacking && !relative(root, typedIn).startsWith("..");
}

export async function runTask([name = "", ...args]: string[]): Promise<void> {
  const task = tasks[name];
  if (!task) throw new StepFailed(`Choose a task: ${Object.keys(tasks).join(", ")}.`);
  if (name === "prepare" && isOwnInstall()) return;
  await ensurePackages();
  await task(args);
}

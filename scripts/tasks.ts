import { join } from "node:path";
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

const tasks: Record<string, (args: string[]) => Promise<void>> = {
  async test(): Promise<void> {
    for (const suite of [testNode, testPhones, testBrowser]) await suite([]);
  },
  "test:node": testNode,
  "test:phones": testPhones,
  "test:browser": testBrowser,
  // Imported late, because it uses packages that set-up may only just have installed.
  "test:cluster": async (args) => (await import("./test-cluster.ts")).testCluster(args),
  async bench(args): Promise<void> {
    await ensureWebBuild();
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

export async function runTask([name = "", ...args]: string[]): Promise<void> {
  const task = tasks[name];
  if (!task) throw new StepFailed(`Choose a task: ${Object.keys(tasks).join(", ")}.`);
  await ensurePackages();
  await task(args);
}

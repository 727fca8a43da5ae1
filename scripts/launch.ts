// What the launcher runs in a checkout. It starts before any package is installed.
import { join } from "node:path";
import { root, StepFailed } from "./run.ts";
import { ensurePackages, ensureWebBuild } from "./set-up.ts";
import { runTask } from "./tasks.ts";

const [command = "", ...args] = process.argv.slice(2);

async function runOrbit(): Promise<void> {
  await ensurePackages();
  const wantsHelp = args.includes("--help") || args.includes("-h");
  if (["serve", "demo"].includes(command) && !wantsHelp) await ensureWebBuild();
  // npm runs scripts in the package's folder, but a relative path means one from where it was typed.
  const { INIT_CWD, npm_package_json } = process.env;
  if (INIT_CWD && npm_package_json === join(root, "package.json")) process.chdir(INIT_CWD);
  await import("../server/src/cli/main.ts");
}

try {
  await (command === "task" ? runTask(args) : runOrbit());
} catch (error) {
  if (!(error instanceof StepFailed)) throw error;
  console.error(error.message);
  process.exitCode = error.exitCode;
}

// What the launcher runs in a checkout. It starts before any package is installed.
import { join } from "node:path";
import { root, StepFailed, typedIn } from "./run.ts";
import { ensurePackages, ensureWebBuild } from "./set-up.ts";
import { runTask } from "./tasks.ts";

const [command = "", ...args] = process.argv.slice(2);

async function runOrbit(): Promise<void> {
  await ensurePackages();
  const wantsHelp = args.includes("--help") || args.includes("-h");
  if (["serve", "demo"].includes(command) && !wantsHelp) await ensureWebBuild();
  process.env.ORBIT_DATA ||= join(root, "data");
  process.chdir(typedIn);
  await import("../server/src/cli/main.ts");
}

try {
  await (command === "task" ? runTask(args) : runOrbit());
} catch (error) {
  if (!(error instanceof StepFailed)) throw error;
  console.error(error.message);
  process.exitCode = error.exitCode;
}

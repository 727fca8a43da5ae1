#!/usr/bin/env node
// The one JavaScript file: it has to start on a Node that cannot run TypeScript.
import { spawn, spawnSync } from "node:child_process";
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, symlinkSync } from "node:fs";
import { constants, homedir } from "node:os";
import { delimiter, dirname, join } from "node:path";

const oldestNode = "24.15.0";
const npmNode = "node@24.24.0";
const cache = join(process.env.XDG_CACHE_HOME || join(homedir(), ".cache"), "orbit");
const fetchedNode = join(cache, `node-${oldestNode}-${process.arch}`);

/** @typedef {{ name: string, command: string, args: (into: string) => string[], node: string }} Source */

/** @type {Source[]} */
const sources = [
  {
    name: "conda-forge",
    command: "micromamba",
    args: (into) => ["create", "-qy", "-p", into, "-c", "conda-forge", `nodejs>=${oldestNode},<25`],
    node: "bin/node",
  },
  {
    name: `npm (${npmNode})`,
    command: "npm",
    args: (into) => ["install", "--prefix", into, "--global=false", "--loglevel=error", npmNode],
    node: "node_modules/node/bin/node",
  },
];

/** @param {string} command @returns {boolean} */
function runs(command) {
  return spawnSync(command, ["--version"]).status === 0;
}

/** @param {Source} source @returns {boolean} */
function fetchNode(source) {
  if (!runs(source.command)) return false;
  console.error(
    `Orbit needs Node 24, and this is ${process.version}. Getting it from ${source.name}…`,
  );
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, "download-"));
  const into = join(folder, "node");
  spawnSync(source.command, source.args(into), { cwd: folder, stdio: ["ignore", 2, 2] });
  if (!runs(join(into, source.node))) {
    rmSync(folder, { recursive: true });
    return false;
  }
  // The link appears whole or not at all, so a launch that runs meanwhile never sees half a Node.
  symlinkSync(join(into, source.node), join(folder, "link"));
  renameSync(join(folder, "link"), fetchedNode);
  console.error(`Took Node 24 from ${source.name}, and keeps it in ${cache}.`);
  return true;
}

/** @returns {void} */
function relaunch() {
  try {
    if (!existsSync(fetchedNode) && !sources.some(fetchNode)) throw new Error("no download worked");
  } catch (error) {
    const reason = /** @type {Error} */ (error).message;
    console.error(`Could not get Node 24 (${reason}). Install Node ${oldestNode} or newer.`);
    process.exit(1);
  }
  const child = spawn(fetchedNode, process.argv.slice(1), { stdio: [0, 1, 2, "ipc"] });
  for (const signal of /** @type {const} */ (["SIGINT", "SIGTERM", "SIGHUP"])) {
    process.on(signal, () => child.kill(signal));
  }
  child.on("exit", (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}

/** @returns {Promise<void>} */
async function start() {
  process.env.PATH = dirname(process.execPath) + delimiter + process.env.PATH;
  // If the launch that relaunched this one is killed outright, nothing is left holding the port.
  process.once("disconnect", () => process.kill(process.pid, "SIGTERM"));
  process.channel?.unref();
  const checkout = new URL("../scripts/launch.ts", import.meta.url);
  const bundle = new URL("../dist/server/main.js", import.meta.url);
  await import((existsSync(checkout) ? checkout : bundle).href);
}

if (process.versions.node.localeCompare(oldestNode, "en", { numeric: true }) < 0) relaunch();
else await start();

import { existsSync, statSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { Option } from "commander";
import { OperatorError } from "#platform/operator-error";
import { readSettings, type Settings } from "#platform/settings";

const settingOfFlag = { port: "ORBIT_PORT", host: "ORBIT_HOST", data: "ORBIT_DATA" } as const;

export type Flags = Partial<Record<keyof typeof settingOfFlag, string>>;

export const portOption = new Option("--port <number>", "the port; 0 picks a free one");
export const hostOption = new Option("--host <address>", "the address to listen on");
export const dataOption = new Option("--data <folder>", "the data folder");

/** The folder need not exist yet, but no file may stand in its way. */
function checkFolder(path: string, label: string): void {
  if (existsSync(path)) {
    if (!statSync(path).isDirectory())
      throw new OperatorError(`${label}: ${path} is not a folder.`);
  } else if (dirname(path) !== path) checkFolder(dirname(path), label);
}

/** The full path of a folder as it was typed. An unset shell variable must not mean the current folder. */
export function folderFrom(typed: string, label: string): string {
  if (typed.trim() === "") throw new OperatorError(`${label}: expected a folder`);
  const path = resolve(typed);
  checkFolder(path, label);
  return path;
}

/** A flag wins over its environment variable, and is named as it was typed when it is wrong. */
export function settingsFrom(flags: Flags, variables: NodeJS.ProcessEnv = process.env): Settings {
  const environment = { ...variables };
  const labels: Record<string, string> = {};
  for (const [flag, setting] of Object.entries(settingOfFlag)) {
    const value = flags[flag as keyof Flags];
    if (value === undefined) continue;
    if (value.trim() === "") throw new OperatorError(`--${flag}: expected a value`);
    environment[setting] = value;
    labels[setting] = `--${flag}`;
  }
  const settings = readSettings(environment, labels);
  checkFolder(resolve(settings.ORBIT_DATA), labels.ORBIT_DATA ?? "ORBIT_DATA");
  return settings;
}

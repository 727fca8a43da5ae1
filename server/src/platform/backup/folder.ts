import { existsSync } from "node:fs";
import { chmod, mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import { manifestFile } from "../data-folder.ts";
import { keyFiles } from "../keys.ts";
import { OperatorError } from "../operator-error.ts";

const manifest = z.object({ madeAt: z.iso.datetime(), files: z.number() });
export type Manifest = z.infer<typeof manifest>;

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifest.parse(JSON.parse(await readFile(join(folder, manifestFile), "utf8")));
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code === "EACCES") throw cause;
    throw new OperatorError(`${folder} is not a finished backup.`, { cause });
  }
}

async function entriesOf(folder: string): Promise<string[]> {
  // A disk of its own comes with this one.
  return (await readdir(folder)).filter((name) => name !== "lost+found");
}

/** Makes the folder its owner's alone and fills it. A failure leaves it empty again. */
export async function fillEmptyFolder(folder: string, fill: () => Promise<void>): Promise<void> {
  await mkdir(folder, { recursive: true });
  if ((await entriesOf(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Choose a new or empty folder.`);
  }
  await chmod(folder, 0o700);
  try {
    await fill();
  } catch (error) {
    for (const name of await entriesOf(folder)) await rm(join(folder, name), { recursive: true });
    throw error;
  }
}

/** Gives the names of those that `from` lacks, as it does when the settings supply a key. */
export async function copyKeyFiles(from: string, to: string): Promise<string[]> {
  const lacking: string[] = [];
  for (const name of Object.values(keyFiles)) {
    const file = join(from, name);
    if (!existsSync(file)) lacking.push(name);
    else await writeFile(join(to, name), await readFile(file), { mode: 0o600, flush: true });
  }
  return lacking;
}

import { glob, mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import type { MediaStore } from "./media-store.ts";

/** A new file survives a power cut only once its folder's entry is on disk too. */
async function syncFolder(path: string): Promise<void> {
  await using folder = await open(path);
  await folder.sync();
}

export function diskMediaStore(folder: string): MediaStore {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  const draftOf = (key: string): string => join(dirname(pathOf(key)), `.${key}`);
  return {
    async put(key, bytes): Promise<void> {
      const path = pathOf(key);
      if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) await syncFolder(folder);
      // A backup reads while the server writes, and must never see half a file.
      await writeFile(draftOf(key), bytes, { mode: 0o600, flush: true });
      await rename(draftOf(key), path);
      await syncFolder(dirname(path));
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== "ENOENT") throw error;
        return undefined;
      }),
    async remove(key): Promise<void> {
      for (const path of [draftOf(key), pathOf(key)]) await rm(path, { force: true });
    },
    async *keys(): AsyncGenerator<string> {
      for await (const path of glob("*/*", { cwd: folder })) yield basename(path);
    },
  };
}

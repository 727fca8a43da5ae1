import { glob, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import type { MediaStore } from "./media-store.ts";

export function diskMediaStore(folder: string): MediaStore {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  return {
    async put(key, bytes): Promise<void> {
      await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(key), bytes, { mode: 0o600, flush: true });
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== "ENOENT") throw error;
        return undefined;
      }),
    remove: (key) => rm(pathOf(key), { force: true }),
    async *keys(): AsyncIterable<string> {
      for await (const path of glob("*/*", { cwd: folder })) yield basename(path);
    },
  };
}

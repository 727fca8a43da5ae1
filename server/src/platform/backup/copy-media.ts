import { chunksOf } from "../database/sql.ts";
import type { MediaStore } from "../media/media-store.ts";
import type { Progress } from "./progress.ts";

const AT_ONCE = 16;

/** Copies the files with these keys, and gives the keys of those that were not there. */
export async function copyMedia(
  from: MediaStore,
  to: MediaStore,
  keys: string[],
  progress?: Progress,
): Promise<string[]> {
  const missing: string[] = [];
  let done = 0;
  for (const chunk of chunksOf(keys, AT_ONCE)) {
    await Promise.all(
      chunk.map(async (key) => {
        const bytes = await from.get(key);
        if (bytes) await to.put(key, bytes);
        else missing.push(key);
      }),
    );
    done += chunk.length;
    progress?.("Copying photos", done, keys.length);
  }
  return missing;
}

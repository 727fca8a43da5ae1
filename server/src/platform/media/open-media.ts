import { join } from "node:path";
import { photosFolder } from "../data-folder.ts";
import type { Settings } from "../settings.ts";
import { diskMediaStore } from "./disk-store.ts";
import { type MediaStore, memoryMediaStore } from "./media-store.ts";
import { openS3MediaStore } from "./s3-store.ts";

/** Without a data folder nothing lasts, so a bucket in the settings is left alone too. */
export async function openMedia(
  settings: Settings,
  folder: string | undefined,
): Promise<MediaStore> {
  if (!folder) return memoryMediaStore();
  const { S3_BUCKET_URL: url, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return url && accessKeyId && secretAccessKey
    ? openS3MediaStore({ url, region, accessKeyId, secretAccessKey })
    : diskMediaStore(join(folder, photosFolder));
}

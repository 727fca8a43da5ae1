import { Image, type ImageSource } from "expo-image";
import { removeCachedFiles } from "./cached-files";

export interface PhotoRequest {
  url: string;
  headers: Record<string, string>;
}

/** A source that can be shown at once, if there is one. */
export function readyPhoto({ url, headers }: PhotoRequest): ImageSource | undefined {
  return { uri: url, headers, cacheKey: url };
}

export async function loadPhoto(request: PhotoRequest): Promise<ImageSource | undefined> {
  return readyPhoto(request);
}

export async function forgetPhotos(): Promise<void> {
  removeCachedFiles();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

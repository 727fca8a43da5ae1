import type { ImageSource } from "expo-image";
import { clear, createStore, del, get, keys, set } from "idb-keyval";
import type { PhotoRequest } from "./photo-cache";

const MOST_SAVED = 1000;

// An <img> cannot send the token, so each photo is fetched once and shown from memory.
const loaded = new Map<string, { uri: string }>();
const loading = new Map<string, Promise<ImageSource | undefined>>();
/** Read only when the server cannot be reached, so that it never outlives a refusal. */
const saved = createStore("orbit-photos", "photos");

// Photos that cannot be saved are merely missing offline.
const ignore = (): undefined => undefined;

keys(saved)
  .then((urls) => (urls.length > MOST_SAVED ? clear(saved) : undefined))
  .catch(ignore);

async function download({ url, headers }: PhotoRequest): Promise<Blob | undefined> {
  const response = await fetch(url, { headers }).catch(ignore);
  if (!response || response.status >= 500) return get<Blob>(url, saved);
  if (response.ok) return response.blob();
  await del(url, saved);
}

export function readyPhoto({ url }: PhotoRequest): ImageSource | undefined {
  return loaded.get(url);
}

export function loadPhoto(request: PhotoRequest): Promise<ImageSource | undefined> {
  const { url } = request;
  const load: Promise<ImageSource | undefined> =
    loading.get(url) ??
    download(request)
      .catch(ignore)
      .then((blob) => {
        const signedOutMeanwhile = loading.get(url) !== load;
        if (signedOutMeanwhile) return undefined;
        if (!blob) return void loading.delete(url);
        set(url, blob, saved).catch(ignore);
        return loaded.set(url, { uri: URL.createObjectURL(blob) }).get(url);
      });
  loading.set(url, load);
  return load;
}

export async function forgetPhotos(): Promise<void> {
  for (const { uri } of loaded.values()) URL.revokeObjectURL(uri);
  loaded.clear();
  loading.clear();
  await clear(saved);
}

import type { ImageSource } from "expo-image";
import type { PhotoRequest } from "./photo-cache";

// An <img> cannot send the token, so each photo is fetched once and shown from memory.
const loaded = new Map<string, { uri: string }>();
const loading = new Map<string, Promise<ImageSource | undefined>>();

export function readyPhoto({ url }: PhotoRequest): ImageSource | undefined {
  return loaded.get(url);
}

export function loadPhoto({ url, headers }: PhotoRequest): Promise<ImageSource | undefined> {
  const load: Promise<ImageSource | undefined> =
    loading.get(url) ??
    fetch(url, { headers })
      .then(async (response) => {
        if (!response.ok) throw new Error(`The photo was refused with ${response.status}`);
        const blob = await response.blob();
        if (loading.get(url) === load) loaded.set(url, { uri: URL.createObjectURL(blob) });
        return loaded.get(url);
      })
      .catch(() => void loading.delete(url));
  loading.set(url, load);
  return load;
}

export async function forgetPhotos(): Promise<void> {
  for (const { uri } of loaded.values()) URL.revokeObjectURL(uri);
  loaded.clear();
  loading.clear();
}

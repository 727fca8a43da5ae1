import type { ImageSource } from "expo-image";
import { useEffect, useMemo, useReducer, useRef } from "react";
import { loadPhoto, readyPhoto } from "@/device/photo-cache";
import { useOnline } from "./use-online";
import { useSession } from "./use-session";

/** A list's cell that is given another photo within this time is being flung past. */
const FLING_MS = 250;

/** The image source for a path on the server, or for a local file's address as it is. */
export function usePhoto(url: string | null | undefined): ImageSource | undefined {
  const { serverUrl, account } = useSession();
  const online = useOnline();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const request = useMemo(() => {
    if (!url?.startsWith("/")) return undefined;
    const headers: Record<string, string> = account
      ? { authorization: `Bearer ${account.token}` }
      : {};
    return { url: serverUrl + url, headers };
  }, [url, serverUrl, account]);
  const source = request && readyPhoto(request);
  const missing = source === undefined;

  const askedAt = useRef(-Infinity);
  // Runs again when the network returns, to retry a load that failed.
  useEffect(() => {
    if (!request || !missing) return;
    // Photos that nobody will see would queue ahead of those where the list comes to rest.
    const wait = performance.now() - askedAt.current < FLING_MS ? FLING_MS : 0;
    askedAt.current = performance.now();
    // In a task of its own, so that a screenful of fetches does not hold up the frame.
    const timer = setTimeout(() => void loadPhoto(request).then(rerender), wait);
    return () => clearTimeout(timer);
  }, [request, missing, online]);

  return request || !url ? source : { uri: url };
}

import { randomUUID } from "expo-crypto";
import { session } from "@/data/session";
import { deviceStorage } from "@/device/storage";

/**
 * This device's secret for the server in use. It outlives sign-out, because the server gives a
 * device that it knows sign-in limits of its own.
 */
export async function deviceVerifier(): Promise<string> {
  const key = `verifier/${session.getState().serverUrl}`;
  const kept = await deviceStorage.get(key);
  if (kept) return kept;
  const verifier = randomUUID();
  await deviceStorage.set(key, verifier);
  return verifier;
}

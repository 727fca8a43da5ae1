import { jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import type { Keys } from "#platform/keys";

/** A token only names a stored sign-in, which says whose it is and whether it still holds. */
export function signToken(keys: Keys, signInId: string): Promise<string> {
  return new SignJWT({}).setProtectedHeader({ alg: "HS256" }).setJti(signInId).sign(keys.token);
}

// Checking a signature costs more than the rest of a request. Only good ones are remembered.
const checked = new LRUCache<string, { keys: Keys; signInId: string }>({ max: 20_000 });

export async function signInNamedBy(keys: Keys, token: string): Promise<string | undefined> {
  const known = checked.get(token);
  if (known?.keys === keys) return known.signInId;
  const verified = await jwtVerify(token, keys.token, { algorithms: ["HS256"] }).catch(
    () => undefined,
  );
  const signInId = verified?.payload.jti;
  if (signInId) checked.set(token, { keys, signInId });
  return signInId;
}

import { argon2, randomBytes, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { deserialize, serialize } from "@phc/format";

/** OWASP's recommendation for Argon2id. Each hash records its own, so these can rise. */
const COST = { m: 19 * 1024, t: 2, p: 1 };

function derive(password: string, salt: Buffer, { m, t, p }: typeof COST): Promise<Buffer> {
  return promisify(argon2)("argon2id", {
    // Keyboards differ in how they compose an accent.
    message: password.normalize("NFKC"),
    nonce: salt,
    memory: m,
    passes: t,
    parallelism: p,
    tagLength: 32,
  });
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16);
  const hash = await derive(password, salt, COST);
  return serialize({ id: "argon2id", version: 19, params: { ...COST }, salt, hash });
}

/** Takes as long without a stored hash, so that timing does not tell whether an account exists. */
export async function matchesPassword(password: string, stored: string | null): Promise<boolean> {
  const { salt = randomBytes(16), params = COST, hash } = stored ? deserialize(stored) : {};
  const derived = await derive(password, salt, params as typeof COST);
  return hash !== undefined && timingSafeEqual(derived, hash);
}

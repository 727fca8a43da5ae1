import { createHmac, randomBytes, type webcrypto } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { OperatorError } from "./operator-error.ts";
import type { Settings } from "./settings.ts";

export interface Keys {
  /** Signs tokens. */
  readonly token: webcrypto.CryptoKey;
  /** Keys the hashes of numbers and emails. Losing it loses every sign-in and match. */
  readonly contact: Buffer;
  readonly contactSalt: string;
}

export const keyFiles = { token: "token.key", contact: "contact.key" } as const;

function keyFrom(setting: string | undefined, folder: string | undefined, name: string): Buffer {
  if (setting) return Buffer.from(setting, "hex");
  if (!folder) return randomBytes(32);
  const file = join(folder, name);
  if (!existsSync(file)) {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    writeFileSync(file, randomBytes(32).toString("hex"), { mode: 0o600, flag: "wx", flush: true });
  }
  const key = Buffer.from(readFileSync(file, "utf8").trim(), "hex");
  if (key.length !== 32) throw new OperatorError(`${file} is damaged: expected 64 hex digits.`);
  return key;
}

/** Keys come from the settings, else from the data folder, else they last as long as the process. */
export async function loadKeys(settings: Settings, folder: string | undefined): Promise<Keys> {
  const token = new Uint8Array(keyFrom(settings.ORBIT_TOKEN_KEY, folder, keyFiles.token));
  const contact = keyFrom(settings.ORBIT_CONTACT_KEY, folder, keyFiles.contact);
  return {
    token: await crypto.subtle.importKey("raw", token, { name: "HMAC", hash: "SHA-256" }, false, [
      "sign",
      "verify",
    ]),
    contact,
    contactSalt: createHmac("sha256", contact).update("contact salt").digest("hex").slice(0, 32),
  };
}

/** What the database keeps in place of a contact hash. */
export function keyedHash(keys: Keys, contactHash: string): string {
  return createHmac("sha256", keys.contact).update(contactHash).digest("hex").slice(0, 32);
}

import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { z } from "zod";

/** A longer field is a note that was saved in the wrong place, and is not read. */
export const MAX_SAVED_LENGTH = 500;

export const contactHash = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/);

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** `address` is an E.164 number, or an email as `emailAddress` gives it. */
export function hashContact(address: string, contactSalt: string): string {
  return bytesToHex(sha256(utf8ToBytes(address + contactSalt)));
}

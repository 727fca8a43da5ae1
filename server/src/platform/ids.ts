import { randomBytes } from "node:crypto";

/** Unguessable, and in lower-case hex so that JavaScript and both databases sort it alike. */
export function newId(): string {
  return randomBytes(8).toString("hex");
}

export function isId(text: string): boolean {
  return /^[0-9a-f]{16}$/.test(text);
}

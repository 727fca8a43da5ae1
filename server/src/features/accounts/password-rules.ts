import { newPassword } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import { z } from "zod";
import { parseInput } from "#platform/http/input";

const RUNS = [
  "01234567890123456789012345678901234567890",
  "abcdefghijklmnopqrstuvwxyz",
  "1234567890qwertyuiopasdfghjklzxcvbnm",
].flatMap((run) => [run, [...run].reverse().join("")]);

let common: Promise<Set<string>> | undefined;

/** Loaded at first use, since most starts never need it. */
function commonPasswords(): Promise<Set<string>> {
  common ??= import("./common-passwords.ts").then((list) => list.commonPasswords);
  return common;
}

function bare(text: string): string {
  return text.replace(/[\s\p{P}]/gu, "");
}

/** NIST SP 800-63B: a least length and a block list, and no rules about kinds of character. */
export async function checkNewPassword(password: string, email: string): Promise<void> {
  parseInput(z.object({ password: newPassword }), { password });
  const typed = password.normalize("NFKC").toLowerCase();
  const list = await commonPasswords();
  const expected = [email, email.replace(/@.*/, ""), "orbit", "socialconnectiongrid"].map(bare);
  const isKnown = (text: string): boolean =>
    list.has(text) || expected.includes(text) || RUNS.some((run) => run.includes(text));
  // Saying a guessable password twice, or putting digits after it, leaves it guessable.
  const repeated = /^(.+?)\1+$/u.exec(bare(typed))?.[1];
  const stem = bare(typed).replace(/(?<=\D)\d+$/, "");
  if (
    [typed, bare(typed), stem].some(isKnown) ||
    (repeated && (repeated.length < 8 || isKnown(repeated)))
  )
    throw new ApiError("passwordGuessable", { field: "password" });
}

import type { CountryCode, PhoneNumber } from "libphonenumber-js/max";
import { readInternational } from "./international.ts";
import { digitsOf, readLocal } from "./local.ts";

/** Digits with the punctuation that people put between them. Words and other signs end a run. */
const RUN = /(?:\+[ (]*)?\d(?:[\d ().[\]/-]*\d)?/g;

/** Where one number may end and something else begin. */
const GAP = /[ ().[\]/-]+/g;
const WIDE_GAP = /[/(]| -|- | {2}/;

const MAX_DIGITS = 22;
const MAX_NUMBERS_IN_RUN = 6;
/** Fewer digits after a slash may be a number's end, with its area code before the slash. */
const MIN_ON_ITS_OWN = 9;

export function runsIn(text: string): string[] {
  return text.match(RUN) ?? [];
}

function readWhole(run: string, countries: CountryCode[]): PhoneNumber | undefined {
  const digits = digitsOf(run);
  if (digits.length > MAX_DIGITS) return undefined;
  // No calling code starts with a zero, so that plus is a slip.
  const international = run.startsWith("+") && !digits.startsWith("0");
  return international ? readInternational(digits) : readLocal(run, countries);
}

/** Whether the punctuation shows that `head` is complete, whatever follows it. */
function endsClearly(head: string, gap: string): boolean {
  return WIDE_GAP.test(gap) || (gap.includes(" ") && /[.-]\d+$|\d{9}$/.test(head));
}

/**
 * The numbers in a run, which may hold several, or one followed by opening hours. A number is never
 * cut out of the middle of other digits, where it would be a stranger's.
 */
export function numbersInRun(
  run: string,
  countries: CountryCode[],
  room: number = MAX_NUMBERS_IN_RUN,
): PhoneNumber[] {
  const whole = readWhole(run, countries);
  if (whole) return [whole];
  if (room === 1) return [];
  const splits = [...run.matchAll(GAP)].flatMap(({ 0: gap, index }) => {
    const head = run.slice(0, index);
    const first = readWhole(head, countries);
    const rest = run.slice(index + gap.length);
    return first ? [{ first, rest, clear: endsClearly(head, gap), wide: WIDE_GAP.test(gap) }] : [];
  });
  // Only two splits are followed, so that the work cannot multiply with each gap.
  const likeliest = [...splits.filter(({ wide }) => wide), ...splits.filter(({ wide }) => !wide)];
  for (const { first, rest, clear } of likeliest.slice(0, 2)) {
    const nearest = first.country ? [first.country, ...countries] : countries;
    const others = numbersInRun(rest, [...new Set(nearest)], room - 1);
    if (clear || others.length > 0) return [first, ...others];
  }
  // A short code or a broken number may come first, as in "911 / 201-555-0123".
  const afterSlash = / \/ +\(?(.*)/.exec(run)?.[1] ?? "";
  if (digitsOf(afterSlash).length >= MIN_ON_ITS_OWN)
    return numbersInRun(afterSlash, countries, room - 1);
  // A label's own digit may come first, as in "Flat 2 201-555-0123".
  const labelled = /^\d{1,2} +(\(?\d{3}\)?[ .-]\d{3}[.-]\d{4}|0\d{3,}[\d ]+)$/.exec(run)?.[1];
  const number = labelled && readWhole(labelled, countries);
  return number ? [number] : [];
}

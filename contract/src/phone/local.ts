import {
  type CountryCode,
  type PhoneNumber,
  parsePhoneNumberFromString,
} from "libphonenumber-js/max";
import { currentForm, readInternational } from "./international.ts";

/** The commonest ways to dial abroad, which stay in an address book when its owner moves. */
const EXIT_CODE = /^(?:0011|011|00|810(?=\d{11}))/;

/** What is dialled first to withhold the caller's number, or to choose a carrier. */
const DIAL_PREFIXES: Partial<Record<CountryCode, RegExp>> = {
  AU: /^183[12]/,
  CA: /^(?:1167|1182|101\d{4})/,
  CN: /^(?:179\d\d|12593|10193|11808)/,
  ES: /^067/,
  FR: /^3651/,
  GB: /^(?:141|1470|1280)/,
  HK: /^(?:133|1357)/,
  IE: /^14[12]/,
  JP: /^18[46]/,
  NZ: /^019[67]/,
  US: /^(?:1167|1182|101\d{4})/,
};

/** These have calling codes of their own, and dial each other as one country. */
const FRENCH_PLAN: CountryCode[] = ["FR", "RE", "GP", "MQ", "GF"];

/** Mexico's old 1 followed its calling code, so a 1 that comes first is its neighbour's. */
const NORTH_AMERICAN = /^1\D*\d{3}\D*\d{3}\D*\d{4}$/;

/** With fewer digits, too much that is not a number would pass for one from some other country. */
const MIN_WITHOUT_PLUS = 11;
const MIN_LANDLINE = 7;

export function digitsOf(text: string): string {
  return text.replace(/\D/g, "");
}

function mayBeMobile(number: PhoneNumber): boolean {
  return (number.getType() ?? "MOBILE").includes("MOBILE");
}

/** A mobile from abroad that has lost its plus. Its first group must not run past the calling code. */
function withoutPlus(run: string): PhoneNumber | undefined {
  const digits = digitsOf(run);
  const number = digits.length >= MIN_WITHOUT_PLUS ? readInternational(digits) : undefined;
  if (!number || !mayBeMobile(number) || /\/| - /.test(run)) return undefined;
  const firstGroup = /\d+/.exec(run)?.[0] ?? "";
  return firstGroup === number.countryCallingCode || firstGroup.length > 4 ? number : undefined;
}

function* readings(run: string, countries: CountryCode[]): Generator<PhoneNumber | undefined> {
  const digits = digitsOf(run);
  for (const country of countries) {
    if (country === "MX" && NORTH_AMERICAN.test(run)) yield readInternational(digits);
    const plan = FRENCH_PLAN.includes(country) && digits.startsWith("0") ? FRENCH_PLAN : [];
    for (const place of new Set([country, ...plan]))
      yield currentForm(parsePhoneNumberFromString(digits, place));
  }
  const exitCode = EXIT_CODE.exec(digits)?.[0];
  if (exitCode) yield readInternational(digits.slice(exitCode.length));
  if (exitCode === "0011") yield readInternational(digits.slice(2));
  for (const country of countries) {
    const prefix = DIAL_PREFIXES[country]?.exec(digits)?.[0];
    if (prefix) yield currentForm(parsePhoneNumberFromString(digits.slice(prefix.length), country));
  }
  yield withoutPlus(run);
}

/**
 * Reads digits that were saved with no plus. Some countries take almost any digits for a landline,
 * so one that lacks its trunk prefix gives way to any later reading.
 */
export function readLocal(run: string, countries: CountryCode[]): PhoneNumber | undefined {
  const digits = digitsOf(run);
  let doubtful: PhoneNumber | undefined;
  for (const number of readings(run, countries)) {
    if (!number) continue;
    if (mayBeMobile(number)) return number;
    if (digits.length < MIN_LANDLINE) continue;
    if (digits.endsWith(digitsOf(number.formatNational()))) return number;
    doubtful ??= number;
  }
  return doubtful;
}

/** By calling code, where mobiles have area codes: a number as it is dialled within its area. */
const WITHIN_AREA: Record<string, RegExp> = {
  1: /^[2-9]\d{6}$/,
  54: /^15\d{6,8}$/,
  55: /^9?[6-9]\d{7}$/,
};

/** A number saved with no area code was most likely saved by someone in the same area. */
export function withOwnAreaCode(run: string, own: PhoneNumber): PhoneNumber[] {
  const digits = digitsOf(run);
  if (run.includes("+") || !WITHIN_AREA[own.countryCallingCode]?.test(digits)) return [];
  const areaCode = /\d+/.exec(own.formatNational())?.[0];
  const number = currentForm(parsePhoneNumberFromString(areaCode + digits, own.country));
  return number ? [number] : [];
}

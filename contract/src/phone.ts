import { type CountryCode, isSupportedCountry } from "libphonenumber-js/max";
import { MAX_SAVED_LENGTH } from "./contact-hash.ts";
import { validNumber } from "./phone/international.ts";
import { withOwnAreaCode } from "./phone/local.ts";
import { numbersInRun, runsIn } from "./phone/runs.ts";
import { tidy } from "./phone/tidy.ts";

export interface NumberContext {
  /** The device's region, such as `US`. */
  region?: string | null | undefined;
  /** The member's own verified number. Its country is tried before the region. */
  ownNumber?: string | null | undefined;
  /** The country of that number, for a device that does not know the number itself. */
  ownCountry?: string | null | undefined;
}

function supported(...codes: (string | null | undefined)[]): CountryCode[] {
  const distinct = [...new Set(codes.map((code) => code?.toUpperCase() ?? ""))];
  return distinct.filter((code) => isSupportedCountry(code));
}

/** The E.164 numbers in one saved field, each as its owner would sign up with it. */
export function numbersIn(
  saved: string,
  { region, ownNumber, ownCountry }: NumberContext = {},
): string[] {
  if (saved.length > MAX_SAVED_LENGTH) return [];
  const own = ownNumber ? validNumber(ownNumber) : undefined;
  const runs = runsIn(tidy(saved));
  let countries = supported(own?.country ?? ownCountry, region);
  const found = runs.flatMap((run) => {
    const numbers = numbersInRun(run, countries);
    // A second number in a field often leaves out the country that the first one gave.
    countries = supported(numbers[0]?.country, ...countries);
    return numbers;
  });
  if (found.length === 0 && own) found.push(...runs.flatMap((run) => withOwnAreaCode(run, own)));
  return [...new Set(found.map(({ number }) => number))];
}

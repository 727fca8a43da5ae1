import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from "libphonenumber-js/max";

export interface NumberContext {
  /** The device's region, such as `US`. */
  region?: string | undefined;
  /** The member's own verified number. Its country is tried before the region. */
  ownNumber?: string | undefined;
}

/** The E.164 numbers in one saved field. */
export function numbersIn(saved: string, { region, ownNumber }: NumberContext): string[] {
  const country = parsePhoneNumberFromString(ownNumber ?? "")?.country ?? region ?? "";
  const options = isSupportedCountry(country) ? { defaultCountry: country } : {};
  return findPhoneNumbersInText(saved, options).map((found) => found.number.number);
}

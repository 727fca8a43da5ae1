import { type PhoneNumber, parsePhoneNumberFromString } from "libphonenumber-js/max";
import { type Rewrite, retired, superseded } from "./renumbered.ts";

/** North America keeps these for fiction in every area code, assigned or not. */
const FICTIONAL = /^\+1[2-9]\d\d55501\d\d$/;

function isValid(parsed: PhoneNumber): boolean {
  return FICTIONAL.test(parsed.number) || parsed.isValid();
}

export function validNumber(international: string): PhoneNumber | undefined {
  const parsed = parsePhoneNumberFromString(international);
  return parsed && isValid(parsed) ? parsed : undefined;
}

function rewritten(
  { countryCallingCode, nationalNumber }: PhoneNumber,
  table: Record<string, readonly Rewrite[]>,
): PhoneNumber | undefined {
  for (const [old, current] of table[countryCallingCode] ?? []) {
    const national = old.test(nationalNumber) ? nationalNumber : nationalNumber.replace(/^0/, "");
    if (!old.test(national)) continue;
    const prefix = current.startsWith("+") ? "" : `+${countryCallingCode}`;
    const number = validNumber(prefix + national.replace(old, current));
    if (number) return number;
  }
  return undefined;
}

/** The number as it is dialled today, if it is valid now or was before a renumbering. */
export function currentForm(parsed: PhoneNumber | undefined): PhoneNumber | undefined {
  if (!parsed) return undefined;
  return rewritten(parsed, superseded) ?? (isValid(parsed) ? parsed : rewritten(parsed, retired));
}

/** `digits` start with the calling code. */
export function readInternational(digits: string): PhoneNumber | undefined {
  const parsed = parsePhoneNumberFromString(`+${digits}`);
  const current = currentForm(parsed);
  if (current || !parsed?.nationalNumber.startsWith("0")) return current;
  // After a calling code, a zero that the country does not dial is a slip. With no calling code,
  // it shows that the number is from elsewhere.
  return validNumber(`+${parsed.countryCallingCode}${parsed.nationalNumber.slice(1)}`);
}

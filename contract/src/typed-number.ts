import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { ApiError } from "./errors.ts";
import { numbersIn } from "./phone.ts";

export interface TypedNumber {
  /** E.164. */
  number: string;
  country: string;
  formatted: string;
}

/** libphonenumber's region for numbers that belong to no country. */
const WORLD = "001";

/** The one number that someone gives as their own. `madeUp` also takes numbers that no country assigns. */
export function readOwnNumber(typed: string, region?: string, madeUp = false): TypedNumber {
  const [found, another] = numbersIn(typed, { region });
  if (another) throw new ApiError("severalNumbers", { field: "phone" });
  const parsed = parsePhoneNumberFromString(found ?? (madeUp ? typed : ""));
  if (!parsed) throw new ApiError("notANumber", { field: "phone" });
  return {
    number: found ?? parsed.number,
    country: parsed.country ?? WORLD,
    formatted: parsed.formatInternational(),
  };
}

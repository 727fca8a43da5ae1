import type { ServerConfig } from "@orbit/contract/api/service";
import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import type { Settings } from "#platform/settings";

/** Codes are printed only while there is no sender at all; after that, a channel without one is off. */
export function codeChannels({ TWILIO_ACCOUNT_SID, SMTP_URL }: Settings): ServerConfig["channels"] {
  if (!TWILIO_ACCOUNT_SID && !SMTP_URL) return { phone: "printed", email: "printed" };
  return { phone: TWILIO_ACCOUNT_SID ? "sent" : "off", email: SMTP_URL ? "sent" : "off" };
}

/** Where texts may go. Fraudsters earn from texts sent abroad, so by default it is the sender's own country. */
export function smsCountries({ ORBIT_SMS_COUNTRIES, TWILIO_FROM = "" }: Settings): string[] {
  if (ORBIT_SMS_COUNTRIES.length > 0) return ORBIT_SMS_COUNTRIES.map((code) => code.toUpperCase());
  const home = parsePhoneNumberFromString(TWILIO_FROM)?.country;
  return home ? [home] : [];
}

import type { ServerConfig } from "@orbit/contract/api/service";
import type { Settings } from "#platform/settings";

/** Codes are printed only while there is no sender at all; after that, a channel without one is off. */
export function codeChannels({ TWILIO_ACCOUNT_SID, SMTP_URL }: Settings): ServerConfig["channels"] {
  if (!TWILIO_ACCOUNT_SID && !SMTP_URL) return { phone: "printed", email: "printed" };
  return { phone: TWILIO_ACCOUNT_SID ? "sent" : "off", email: SMTP_URL ? "sent" : "off" };
}

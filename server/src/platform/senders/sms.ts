import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@orbit/contract/time";
import { z } from "zod";
import type { Settings } from "../settings.ts";
import { SendError } from "./send-error.ts";

export interface Sms {
  to: string;
  text: string;
  /** How long it may wait in Twilio's queue. */
  lifeMs: number;
}

const TIMEOUT_MS = 10 * SECOND;
const RETRY_AFTER_MS = [250, 750];

/** Twilio's codes for a number that is invalid, has unsubscribed, is unreachable or is no mobile. */
const UNDELIVERABLE = new Set([21211, 21610, 21612, 21614]);
const refusal = z.object({ code: z.number() });

function post(
  settings: Settings,
  { to, text, lifeMs }: Sms,
  signal: AbortSignal,
): Promise<Response> {
  const { TWILIO_URL, TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN, TWILIO_FROM = "" } = settings;
  const sender = /^MG[0-9a-f]{32}$/i.test(TWILIO_FROM) ? "MessagingServiceSid" : "From";
  return fetch(new URL(`/2010-04-01/Accounts/${TWILIO_ACCOUNT_SID}/Messages.json`, TWILIO_URL), {
    method: "POST",
    headers: { authorization: `Basic ${btoa(`${TWILIO_ACCOUNT_SID}:${TWILIO_AUTH_TOKEN}`)}` },
    body: new URLSearchParams({
      To: to,
      [sender]: TWILIO_FROM,
      Body: text,
      ValidityPeriod: String(lifeMs / SECOND),
    }),
    signal,
  }).catch((error: Error) => Promise.reject(new SendError(error.name)));
}

/** Sends through Twilio. Only a 429 is tried again: after any other failure the text may have gone. */
export async function sendSms(settings: Settings, sms: Sms): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  for (let attempt = 0; ; attempt++) {
    const response = await post(settings, sms, signal);
    const reply: unknown = await response.json().catch(() => undefined);
    if (response.status === 201) return;
    const waitMs = response.status === 429 && RETRY_AFTER_MS[attempt];
    if (!waitMs) {
      const code = refusal.safeParse(reply).data?.code ?? response.status;
      throw new SendError(String(code), UNDELIVERABLE.has(code));
    }
    await sleep(waitMs);
  }
}

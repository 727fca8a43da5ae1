import { accountLimits } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import { MINUTE } from "@orbit/contract/time";
import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import type { Context } from "#platform/context";
import { sendMail } from "#platform/senders/mail";
import { SendError } from "#platform/senders/send-error";
import { sendSms } from "#platform/senders/sms";
import type { Settings } from "#platform/settings";
import { countAttempt } from "./attempts.ts";
import { codeChannels, smsCountries } from "./channels.ts";
import { newCode, storeCode } from "./codes.ts";
import { networkCodeLimits, recipientCodeLimits, serverCodeLimits } from "./limits.ts";
import { isFamiliar } from "./networks.ts";
import type { Recipient } from "./recipients.ts";

function checkTextable(settings: Settings, { address, identity }: Recipient): void {
  if (!smsCountries(settings).includes(identity.country ?? ""))
    throw new ApiError("countryNotServed", { field: "phone" });
  const type = parsePhoneNumberFromString(address)?.getType();
  if (type === "PREMIUM_RATE" || type === "SHARED_COST")
    throw new ApiError("undeliverable", { field: "phone" });
}

function deliver(
  settings: Settings,
  { address, identity }: Recipient,
  code: string,
): Promise<void> {
  const { codeLifeMs: lifeMs } = accountLimits;
  const subject = `${code} is your Orbit code`;
  const text = `${subject}. It works for ${lifeMs / MINUTE} minutes. Don't share it with anyone.`;
  if (identity.kind === "phone") return sendSms(settings, { to: address, text, lifeMs });
  const ignore = "If you didn't ask for it, you can ignore this email.";
  return sendMail(settings, { to: address, subject, text: `${text}\n\n${ignore}\n` });
}

/** Sends a code whether or not the recipient has an account. */
export async function sendCode(
  context: Context,
  to: Recipient,
  verifier: string | undefined,
  network: string,
): Promise<void> {
  const { settings, db, demo } = context;
  if (demo) return;
  const { kind, hash } = to.identity;
  const channel = codeChannels(settings)[kind];
  if (channel === "off") throw new ApiError(`${kind}Off`, { field: kind });
  const attempter = { hash, network, familiar: await isFamiliar(db, hash, network) };
  const code = newCode();

  if (channel === "printed") {
    await countAttempt(context, recipientCodeLimits(attempter));
    await storeCode(context, to, { code, verifier });
    return context.print(`Code for ${to.address}: ${code}`);
  }

  if (kind === "phone") checkTextable(settings, to);
  const onceSent = [...recipientCodeLimits(attempter), ...serverCodeLimits(settings, attempter)];
  const refund = await countAttempt(context, [
    ...onceSent,
    ...networkCodeLimits(settings, attempter),
  ]);
  try {
    await deliver(settings, to, code);
  } catch (err) {
    if (!(err instanceof SendError)) throw err;
    await refund(onceSent);
    if (err.undeliverable) throw new ApiError("undeliverable", { field: kind });
    context.log.warn({ err, channel: kind }, "could not send a code");
    throw new ApiError("codeNotSent");
  }
  // Only now, so that a failed send leaves the last code working and gives no free guesses.
  await storeCode(context, to, { code, verifier });
}

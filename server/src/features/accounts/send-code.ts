import { accountLimits, type accountRoutes, type Proof } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import type { Reply } from "@orbit/contract/route";
import { MINUTE } from "@orbit/contract/time";
import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import type { Context } from "#platform/context";
import { sendMail } from "#platform/senders/mail";
import { SendError } from "#platform/senders/send-error";
import { sendSms } from "#platform/senders/sms";
import type { Settings } from "#platform/settings";
import { countAttempt, countSharedAttempt } from "./attempts.ts";
import { codeChannels, smsCountries } from "./channels.ts";
import { newCode, storeCode } from "./codes.ts";
import { attempterOf } from "./familiar-devices.ts";
import { holderOf } from "./identities.ts";
import {
  type Attempter,
  networkCodeLimits,
  recipientCodeLimits,
  serverCodeLimit,
  spareCodeLimit,
  strangerCodeLimits,
} from "./limits.ts";
import type { Recipient } from "./recipients.ts";

type Sent = Reply<typeof accountRoutes.sendCode>;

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

async function deliverAndStore(
  context: Context,
  to: Recipient,
  proof: Proof,
  refund: () => Promise<void>,
): Promise<void> {
  const { kind } = to.identity;
  try {
    await deliver(context.settings, to, proof.code);
  } catch (err) {
    if (!(err instanceof SendError)) throw err;
    await refund();
    if (err.undeliverable) throw new ApiError("undeliverable", { field: kind });
    context.log.warn({ err, channel: kind }, "could not send a code");
    throw new ApiError("codeNotSent");
  }
  // Only now, so that a failed send leaves the last code working and gives no free guesses.
  await storeCode(context, to, proof);
}

async function sendWithinLimits(
  context: Context,
  to: Recipient,
  proof: Proof,
  attempter: Attempter,
): Promise<Sent> {
  const { settings, db, log } = context;
  const cap = serverCodeLimit(settings);
  // Email accounts cost nothing to make, so mail to a member must not be able to use up the cap.
  const textCap = to.identity.kind === "phone" ? [cap] : [];
  const own = [...recipientCodeLimits(attempter), ...textCap];
  const strangers = strangerCodeLimits(settings, attempter);
  if (textCap.length === 0 && !attempter.familiar) strangers.push(cap);
  const { refund, crowded } = await countSharedAttempt(context, {
    own,
    shared: [...strangers, ...networkCodeLimits(settings, attempter)],
    spare: [spareCodeLimit(attempter)],
  });
  if (!crowded) {
    await deliverAndStore(context, to, proof, () => refund([...own, ...strangers]));
    return {};
  }

  async function sendIfMember(): Promise<void> {
    const refundCap = (): Promise<void> => refund(textCap);
    if (await holderOf(db, to.identity.hash)) await deliverAndStore(context, to, proof, refundCap);
    else await refundCap();
  }
  // Not awaited, so that neither the reply nor its timing tells whether there is an account.
  sendIfMember().catch((err: Error) => log.warn({ err }, "could not send a spare code"));
  return { membersOnly: true };
}

/** The reply is the same whether or not the recipient has an account. */
export async function sendCode(
  context: Context,
  to: Recipient,
  verifier: string | undefined,
  network: string,
): Promise<Sent> {
  const { settings, demo } = context;
  if (demo) return {};
  const { kind, hash } = to.identity;
  const channel = codeChannels(settings)[kind];
  if (channel === "off") throw new ApiError(`${kind}Off`, { field: kind });
  const attempter = await attempterOf(context, hash, network, verifier);
  const proof = { code: newCode(), verifier };

  if (channel === "printed") {
    await countAttempt(context, recipientCodeLimits(attempter));
    await storeCode(context, to, proof);
    context.print(`Code for ${to.address}: ${proof.code}`);
    return {};
  }
  if (kind === "phone") checkTextable(settings, to);
  return sendWithinLimits(context, to, proof, attempter);
}

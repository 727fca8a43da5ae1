import { accountLimits, type FreshProof } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import { jwtVerify, SignJWT } from "jose";
import type { Caller, Context } from "#platform/context";
import { writeAs } from "./authenticate.ts";
import { checkPassword } from "./check-password.ts";
import { checkCode } from "./codes.ts";
import { holderOf, identitiesOf } from "./identities.ts";
import { recipientIn } from "./recipients.ts";

async function checkProof(
  context: Context,
  caller: Caller,
  proof: FreshProof,
  network: string,
): Promise<void> {
  if ("password" in proof) {
    const { email } = await identitiesOf(context.db, caller.id);
    const attempter = email && {
      hash: email.hash,
      network,
      source: caller.signInId,
      familiar: true,
    };
    if (attempter && (await checkPassword(context, attempter, proof.password))) return;
    throw new ApiError("wrongCurrentPassword", { field: "password" });
  }
  const recipient = recipientIn(context, proof);
  // The code comes first, so that whoever holds the device cannot test guesses at its number.
  const spendCode = await checkCode(context, recipient, proof, network);
  await writeAs(context, caller, [], async (tx) => {
    const { hash, kind } = recipient.identity;
    if ((await holderOf(tx.db, hash)) !== caller.id)
      throw new ApiError("notOnAccount", { field: kind });
    await spendCode(tx);
  });
}

/** Being signed in shows only that someone holds the device. A confirmation shows that it is the owner. */
export async function confirm(
  context: Context,
  caller: Caller,
  proof: FreshProof,
  network: string,
): Promise<{ confirmation: string }> {
  await checkProof(context, caller, proof, network);
  const confirmation = await new SignJWT({})
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(caller.signInId)
    .setExpirationTime(new Date(context.clock.now() + accountLimits.confirmationLifeMs))
    .sign(context.keys.token);
  return { confirmation };
}

export async function requireConfirmation(
  { keys, clock }: Context,
  caller: Caller,
  confirmation = "",
): Promise<void> {
  await jwtVerify(confirmation, keys.token, {
    algorithms: ["HS256"],
    subject: caller.signInId,
    currentDate: new Date(clock.now()),
  }).catch(() => {
    throw new ApiError("confirmationNeeded", { field: "confirmation" });
  });
}

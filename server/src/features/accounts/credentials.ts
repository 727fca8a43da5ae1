import type { Proof } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import { checkDomain } from "#features/invitations/admission";
import type { Caller, Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { meChanged } from "#platform/events/kinds";
import { writeAs } from "./authenticate.ts";
import { checkCode } from "./codes.ts";
import { requireConfirmation } from "./confirmation.ts";
import {
  claimIdentity,
  holderOf,
  IDENTITIES,
  identitiesOf,
  releaseIdentity,
} from "./identities.ts";
import { checkNewPassword } from "./password-rules.ts";
import { hashPassword } from "./passwords.ts";
import type { Recipient } from "./recipients.ts";
import { freeNumber, idleAccount } from "./recycled-numbers.ts";
import { endSignIns } from "./sign-ins.ts";
import { setPasswordHash } from "./users.ts";

interface Confirmed {
  confirmation?: string | undefined;
}

/** Onboarding asks an email account for a number, and such an account has nothing to take yet. */
async function isOnboardingNumber(
  db: Db,
  caller: Caller,
  { identity }: Recipient,
): Promise<boolean> {
  if (caller.profileComplete || identity.kind !== "phone") return false;
  return !(await identitiesOf(db, caller.id)).phone;
}

/** Gives the caller a proved number or email, in place of the one that they had. */
export async function setIdentity(
  context: Context,
  caller: Caller,
  recipient: Recipient,
  proof: Proof & Confirmed & { notMine?: boolean | undefined },
  network: string,
): Promise<void> {
  const { identity } = recipient;
  if (identity.email) checkDomain(context.settings, identity.email);
  if (!(await isOnboardingNumber(context.db, caller, recipient)))
    await requireConfirmation(context, caller, proof.confirmation);
  const spendCode = await checkCode(context, recipient, proof, network);
  const touched = [IDENTITIES, (await holderOf(context.db, identity.hash)) ?? caller.id];
  await writeAs(context, caller, touched, async (tx) => {
    await spendCode(tx);
    const holderId = await holderOf(tx.db, identity.hash);
    if (holderId === caller.id) return;
    if (holderId) {
      if (identity.email) throw new ApiError("emailTaken", { field: "email" });
      if (!(await idleAccount(tx, holderId))) throw new ApiError("numberTaken", { field: "phone" });
      if (!proof.notMine) throw new ApiError("numberIdle");
      await freeNumber(context, tx, holderId, identity.hash);
    }
    const old = (await identitiesOf(tx.db, caller.id))[identity.kind];
    if (old) await releaseIdentity(tx, context.features, caller.id, old.hash);
    await claimIdentity(tx, context.features, caller.id, identity);
    tx.publish(meChanged, caller.id, null);
  });
}

export async function changePassword(
  context: Context,
  caller: Caller,
  { password, confirmation }: Confirmed & { password: string },
): Promise<void> {
  const { email } = await identitiesOf(context.db, caller.id);
  if (!email?.email) throw new ApiError("emailNeeded");
  await requireConfirmation(context, caller, confirmation);
  await checkNewPassword(password, email.email);
  const passwordHash = await hashPassword(password);
  await writeAs(context, caller, [], async (tx) => {
    await setPasswordHash(tx, caller.id, passwordHash);
    await endSignIns(tx, caller.id, { except: caller.signInId });
    tx.publish(meChanged, caller.id, null);
  });
}

import type { Credentials, Session } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import { checkAdmission } from "#features/invitations/admission";
import { invitationLock, redeem } from "#features/invitations/redeem";
import type { Context } from "#platform/context";
import type { Tx } from "#platform/database/transaction";
import { checkPassword, storedPassword } from "./check-password.ts";
import { checkCode } from "./codes.ts";
import { attempterOf, rememberDevice } from "./familiar-devices.ts";
import { claimIdentity, holderOf, IDENTITIES } from "./identities.ts";
import { adopt, orphanAwaiting } from "./orphans.ts";
import { checkNewPassword } from "./password-rules.ts";
import { hashPassword } from "./passwords.ts";
import { type Recipient, recipientIn } from "./recipients.ts";
import { freeNumber, idleAccount, refusalToOpen } from "./recycled-numbers.ts";
import { createSignIn, endSignIns } from "./sign-ins.ts";
import { signToken } from "./tokens.ts";
import { createUser, setPasswordHash } from "./users.ts";

/** Gives the account to sign in to. A refusal that is returned, not thrown, keeps what was written. */
type Opener = (tx: Tx, holderId: string | undefined) => Promise<string | ApiError>;

interface Arrival<Given> {
  context: Context;
  recipient: Recipient;
  given: Given;
  network: string;
}

/** The account for a proved identity that has none: a restored one, or a new one. */
async function enrol(tx: Tx, { context, recipient, given }: Arrival<Credentials>): Promise<string> {
  const { identity } = recipient;
  const restoredId = await orphanAwaiting(tx.db, identity.hash, tx.now);
  if (restoredId) await adopt(tx, restoredId);
  else await checkAdmission(tx, context.settings, identity.email, given.invitation);
  const userId = restoredId ?? (await createUser(tx));
  await claimIdentity(tx, context.features, userId, identity);
  return userId;
}

async function byNumber(
  arrival: Arrival<Extract<Credentials, { phone: string }>>,
): Promise<Opener> {
  const { context, recipient, given, network } = arrival;
  const spendCode = await checkCode(context, recipient, given, network);
  return async (tx, holderId) => {
    const idle = holderId && !context.demo && (await idleAccount(tx, holderId));
    const freeing = idle && (given.notMine || !idle.birthDate);
    const refusal = idle && !freeing && (await refusalToOpen(tx, holderId, idle, given.birthDate));
    if (refusal) return refusal;
    await spendCode(tx);
    if (freeing) await freeNumber(context, tx, holderId, recipient.identity.hash);
    return holderId && !freeing ? holderId : enrol(tx, arrival);
  };
}

/** With a code this is both sign-up and reset, so neither reveals whether there was an account. */
async function byEmail(arrival: Arrival<Extract<Credentials, { email: string }>>): Promise<Opener> {
  const { context, recipient, given, network } = arrival;
  const { password, code, verifier } = given;
  const { hash } = recipient.identity;
  if (code === undefined) {
    const attempter = await attempterOf(context, hash, network, verifier);
    const matched = await checkPassword(context, attempter, password);
    if (!matched) throw new ApiError("wrongPassword");
    return async (tx, holderId) =>
      holderId && matched === (await storedPassword(tx.db, hash))
        ? holderId
        : new ApiError("wrongPassword");
  }
  await checkNewPassword(password, recipient.address);
  const spendCode = await checkCode(context, recipient, { code, verifier }, network);
  const passwordHash = await hashPassword(password);
  return async (tx, holderId) => {
    await spendCode(tx);
    const userId = holderId ?? (await enrol(tx, arrival));
    await setPasswordHash(tx, userId, passwordHash);
    await endSignIns(tx, userId);
    return userId;
  };
}

export async function signIn(
  context: Context,
  given: Credentials,
  network: string,
): Promise<Session> {
  const recipient = recipientIn(context, given);
  const { hash } = recipient.identity;
  const open = await ("phone" in given
    ? byNumber({ context, recipient, given, network })
    : byEmail({ context, recipient, given, network }));

  const { db, clock } = context;
  const knownId = (await holderOf(db, hash)) ?? (await orphanAwaiting(db, hash, clock.now()));
  const touched = [IDENTITIES, knownId, given.invitation && invitationLock(given.invitation)];
  const opened = await context.write(
    touched.filter((name) => name !== undefined),
    async (tx) => {
      const userId = await open(tx, await holderOf(tx.db, hash));
      if (userId instanceof ApiError) return userId;
      if (given.invitation) await redeem(tx, userId, given.invitation);
      const begun = { userId, signInId: await createSignIn(tx, userId, given.deviceName ?? "") };
      if (given.verifier) await rememberDevice(context, tx, begun, given.verifier);
      return begun;
    },
  );
  if (opened instanceof ApiError) throw opened;
  return { token: await signToken(context.keys, opened.signInId), userId: opened.userId };
}

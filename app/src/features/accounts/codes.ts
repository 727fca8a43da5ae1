import { accountLimits, accountRoutes } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import { session } from "@/data/session";
import { deviceVerifier } from "./verifier";

export type AddressKind = "phone" | "email";

export interface Address {
  kind: AddressKind;
  /** In E.164, or in lower case. */
  value: string;
  formatted: string;
}

export interface SentCode {
  to: Address;
  /** The code works only with this, so nobody else can use it or use up its tries. */
  verifier: string;
  sentAt: number;
  /** It went out only if the address has an account. */
  membersOnly?: boolean | undefined;
}

let last: SentCode | undefined;

export async function sendCode(to: Address): Promise<SentCode> {
  const earlier = last?.to.value === to.value ? last : undefined;
  const verifier = await deviceVerifier();
  const named = to.kind === "phone" ? { phone: to.value } : { email: to.value };
  try {
    const reply = await session
      .getState()
      .api(accountRoutes.sendCode, { body: { ...named, verifier } });
    last = { ...reply, to, verifier, sentAt: Date.now() };
    return last;
  } catch (error) {
    // Someone who steps back and then forward again still has the code from a moment ago.
    const tooSoon = error instanceof ApiError && error.code === "codeTooSoon";
    if (tooSoon && earlier && Date.now() - earlier.sentAt < accountLimits.codeGapMs) return earlier;
    throw error;
  }
}

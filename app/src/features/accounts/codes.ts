import { accountLimits, accountRoutes } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import { session } from "@/data/session";
import { deviceStorage } from "@/device/storage";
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

/** When this device last asked for a code, and not for which address. */
const LAST_SENT_KEY = "lastCodeSent";

export async function sendCode(to: Address): Promise<SentCode> {
  const verifier = await deviceVerifier();
  const named = to.kind === "phone" ? { phone: to.value } : { email: to.value };
  try {
    const reply = await session
      .getState()
      .api(accountRoutes.sendCode, { body: { ...named, verifier } });
    const sent = { ...reply, sentAt: Date.now() };
    await deviceStorage.set(LAST_SENT_KEY, JSON.stringify(sent));
    return { ...sent, to, verifier };
  } catch (error) {
    if (!(error instanceof ApiError && error.code === "codeTooSoon")) throw error;
    // Someone who steps back, or whose app restarts while they fetch the code, still has that code.
    const earlier = JSON.parse((await deviceStorage.get(LAST_SENT_KEY)) ?? "{}");
    if (Date.now() - earlier.sentAt < accountLimits.codeGapMs) return { ...earlier, to, verifier };
    throw error;
  }
}

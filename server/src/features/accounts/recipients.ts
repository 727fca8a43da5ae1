import { emailAddress } from "@orbit/contract/contact-hash";
import { numbersIn } from "@orbit/contract/phone";
import { readOwnNumber } from "@orbit/contract/typed-number";
import type { Context } from "#platform/context";
import { OperatorError } from "#platform/operator-error";
import { type Identity, identityHash } from "./identities.ts";

/** A number or email that a request names. Only its `identity` is ever stored. */
export interface Recipient {
  /** In E.164, or in lower case. */
  readonly address: string;
  readonly identity: Identity;
}

type Named = { phone: string; region?: string | undefined } | { email: string };

export function recipientIn({ keys, demo }: Context, named: Named): Recipient {
  if ("email" in named) {
    const { email } = named;
    const hash = identityHash(keys, email);
    return { address: email, identity: { hash, kind: "email", country: null, email } };
  }
  const region = named.region?.toUpperCase();
  const { number: address, country } = readOwnNumber(named.phone, region, demo !== undefined);
  const hash = identityHash(keys, address);
  return { address, identity: { hash, kind: "phone", country, email: null } };
}

/** An email or number as the operator types it in a command. */
export function recipientTyped(context: Context, typed: string): Recipient {
  const email = emailAddress.safeParse(typed).data;
  if (email) return recipientIn(context, { email });
  if (numbersIn(typed, {}).length === 1) return recipientIn(context, { phone: typed });
  throw new OperatorError(`${typed} is not an email, or a number with + and its country code.`);
}

import { emailAddress } from "@orbit/contract/contact-hash";
import { ApiError } from "@orbit/contract/errors";
import { numbersIn } from "@orbit/contract/phone";
import { parsePhoneNumberFromString } from "libphonenumber-js/max";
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

/** libphonenumber's region for numbers that belong to no country. */
const WORLD = "001";

export function recipientIn({ keys, demo }: Context, named: Named): Recipient {
  if ("email" in named) {
    const { email } = named;
    const hash = identityHash(keys, email);
    return { address: email, identity: { hash, kind: "email", country: null, email } };
  }
  const [found, another] = numbersIn(named.phone, { region: named.region?.toUpperCase() });
  if (another) throw new ApiError("severalNumbers", { field: "phone" });
  // The demo lets in made-up numbers too.
  const address = found ?? (demo && parsePhoneNumberFromString(named.phone)?.number);
  if (!address) throw new ApiError("notANumber", { field: "phone" });
  const country = parsePhoneNumberFromString(address)?.country ?? WORLD;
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

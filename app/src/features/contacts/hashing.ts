import { emailAddress, hashContact, MAX_SAVED_LENGTH } from "@orbit/contract/contact-hash";
import type { NumberContext, numbersIn } from "@orbit/contract/phone";
import { searchName } from "@orbit/contract/search-name";
import type { SavedContact } from "../../device/address-book/types.ts";
import { breathe } from "../../device/breathe.ts";

/** Few enough that a slow phone still draws between slices. */
const SLICE = 50;

export interface HashedContact {
  /** The name and the addresses are for this device's screens. Only the hashes are ever sent. */
  name: string;
  addresses: string[];
  hashes: string[];
}

export interface Hashing extends NumberContext {
  contactSalt: string;
  numbersIn: typeof numbersIn;
}

/** The emails in one saved field, such as `Sam <Sam@Example.com>; mailto:sam@work.example`. */
function emailsIn(saved: string): string[] {
  if (saved.length > MAX_SAVED_LENGTH) return [];
  return saved
    .normalize("NFKC")
    .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
    .split(/[\s,;:<>()"?/]+/)
    .flatMap((word) => emailAddress.safeParse(word.replace(/^'|['.]+$/g, "")).data ?? []);
}

/** Undefined when the entry holds no number or email that anyone could have signed up with. */
export function hashSaved(saved: SavedContact, hashing: Hashing): HashedContact | undefined {
  const addresses = [
    ...new Set([
      ...saved.phones.flatMap((phone) => hashing.numbersIn(phone, hashing)),
      ...saved.emails.flatMap(emailsIn),
    ]),
  ];
  if (!addresses[0]) return undefined;
  return {
    name: saved.name.trim() || addresses[0],
    addresses,
    hashes: addresses.map((address) => hashContact(address, hashing.contactSalt)),
  };
}

/** The usable entries, once each and in order of name. */
export async function hashAddressBook(
  contacts: SavedContact[],
  hashing: Hashing,
  onProgress: (fraction: number) => void,
): Promise<HashedContact[]> {
  const distinct = new Map<string, HashedContact>();
  for (const [index, saved] of contacts.entries()) {
    if (index % SLICE === 0) {
      onProgress(index / contacts.length);
      await breathe();
    }
    const contact = hashSaved(saved, hashing);
    if (contact) distinct.set(keyOf(contact), contact);
  }
  // A collator takes seconds over a large address book on Hermes.
  return [...distinct.values()]
    .map((contact) => ({ contact, order: searchName(contact.name) }))
    .sort((one, other) => (one.order < other.order ? -1 : Number(one.order > other.order)))
    .map(({ contact }) => contact);
}

export function keyOf({ name, addresses }: HashedContact): string {
  return [name, ...addresses].join(" ");
}

import { legacyHookDecode } from "@exodus/bytes/encoding-browser.js";
import { contactLimits } from "@orbit/contract/api/contacts";
import { breathe } from "../breathe.ts";
import { readCsv } from "./csv.ts";
import { AddressBookError, type SavedContact } from "./types.ts";
import { CARD_START, readVcards } from "./vcard.ts";

/** The contacts in a vCard or CSV export, told apart by what is in it. */
export async function readContactsFile(file: Blob): Promise<SavedContact[]> {
  if (file.size > contactLimits.fileBytes) throw new AddressBookError("tooLarge");
  const text = legacyHookDecode(new Uint8Array(await file.arrayBuffer()));
  const entries = text.search(CARD_START) >= 0 ? readVcards(text) : readCsv(text);
  if (!entries) throw new AddressBookError("unknownFormat");
  const contacts: SavedContact[] = [];
  for (const contact of entries) if (contacts.push(contact) % 500 === 0) await breathe();
  return contacts.filter(({ phones, emails }) => phones.length + emails.length > 0);
}

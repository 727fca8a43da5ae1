import type { ContactSource } from "@orbit/contract/api/contacts";
import type { AddressBook, SavedContact } from "./address-book/types";
import { chooseFiles } from "./choose-files.web";

export const contactSource: ContactSource = "file";

export async function readAddressBook(): Promise<AddressBook | undefined> {
  const files = await chooseFiles({ accept: ".vcf,.vcard,.csv,.tsv,.txt", multiple: true });
  if (files.length === 0) return undefined;
  const { readContactsFile } = await import("./address-book/read-file");
  const books: SavedContact[][] = [];
  for (const file of files) books.push(await readContactsFile(file));
  return { contacts: books.flat(), limited: false };
}

export async function widenAccess(): Promise<void> {}

import type { ContactSource } from "@orbit/contract/api/contacts";
import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import { type AddressBook, AddressBookError, type SavedContact } from "./address-book/types";
import { showSystemScreen } from "./system-screen";

export const contactSource: ContactSource = "phone";

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.EMAILS] as const;

/** Asks for permission if need be. Undefined means that the member backed out of a file chooser. */
export async function readAddressBook(): Promise<AddressBook | undefined> {
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) throw new AddressBookError("denied");
  const contacts = (await Contact.getAllDetails(FIELDS)).map(
    ({ fullName, phones, emails }): SavedContact => ({
      name: fullName ?? "",
      phones: (phones ?? []).map(({ number }) => number ?? ""),
      emails: (emails ?? []).map(({ address }) => address ?? ""),
    }),
  );
  return { contacts, limited: accessPrivileges === "limited" };
}

/** Under limited access, shows the system's list for letting the app see more contacts. */
export async function widenAccess(): Promise<void> {
  await showSystemScreen(() => Contact.presentAccessPicker());
}

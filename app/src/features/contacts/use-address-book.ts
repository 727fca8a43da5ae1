import { useState } from "react";
import { describeError } from "@/data/describe-error";
import { AddressBookError, type AddressBookProblem } from "@/device/address-book/types";
import { readAddressBook, widenAccess } from "@/device/contacts";
import { toast } from "@/device/toast";
import { type HashedContact, hashAddressBook } from "./hashing";
import { useHashing } from "./use-hashing";

interface Reading {
  contacts?: HashedContact[];
  limited?: boolean;
  /** From 0 to 1, while the entries are being hashed. */
  progress?: number;
  problem?: AddressBookProblem | "empty";
}

export interface AddressBookReader extends Reading {
  /** Resolves to whether there are now contacts to show. */
  read(): Promise<boolean>;
  /** Under limited access, lets the member pick more, and reads again. */
  readMore(): Promise<boolean>;
}

/** Reads and hashes the address book, which is then held only in memory. */
export function useAddressBook(): AddressBookReader {
  const hashing = useHashing();
  const [reading, setReading] = useState<Reading>({});

  async function read(before?: () => Promise<void>): Promise<boolean> {
    try {
      await before?.();
      const book = await readAddressBook();
      if (!book) return false;
      setReading({ progress: 0 });
      const contacts = await hashAddressBook(book.contacts, await hashing(), (progress) =>
        setReading({ progress }),
      );
      const found = contacts.length > 0;
      setReading({ limited: book.limited, ...(found ? { contacts } : { problem: "empty" }) });
      return found;
    } catch (error) {
      setReading(error instanceof AddressBookError ? { problem: error.problem } : {});
      if (!(error instanceof AddressBookError)) toast.error(describeError(error));
      return false;
    }
  }

  return { ...reading, read: () => read(), readMore: () => read(widenAccess) };
}

/** One entry of an address book, as it was saved. None of it leaves the device. */
export interface SavedContact {
  name: string;
  phones: string[];
  emails: string[];
}

export interface AddressBook {
  contacts: SavedContact[];
  /** iOS has shown only the contacts that the member picked. */
  limited: boolean;
}

export type AddressBookProblem = "denied" | "tooLarge" | "unknownFormat";

export class AddressBookError extends Error {
  readonly problem: AddressBookProblem;

  constructor(problem: AddressBookProblem) {
    super(problem);
    this.problem = problem;
  }
}

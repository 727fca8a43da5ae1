import type { ContactSource } from "@orbit/contract/api/contacts";

export interface ContactTables {
  contactHashes: {
    ownerId: string;
    hash: string;
    source: ContactSource;
    matchedUserId: string | null;
    /** The latest sync that sent it. */
    sync: number | null;
    /** When it was last sent. */
    createdAt: number;
  };
  /** Kept on an identity's hash, so it outlasts the account. What was spent is all back at `restoredAt`. */
  contactQuotas: { hash: string; restoredAt: number };
  /** One person whom the owner hides from. */
  hides: { ownerId: string; id: string; createdAt: number };
  /** The hashes that the owner gave, and any other that the same person has since let go of. */
  hiddenHashes: { ownerId: string; hideId: string; hash: string };
  /** The owner hides from the viewer, who holds or once held one of the hide's hashes. */
  hideMatches: { viewerId: string; ownerId: string; hideId: string };
}

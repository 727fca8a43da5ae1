import type { ContactSource } from "@orbit/contract/api/contacts";

export interface ContactTables {
  contactHashes: {
    ownerId: string;
    hash: string;
    source: ContactSource;
    matchedUserId: string | null;
    createdAt: number;
  };
  /** The owner hides from the viewer, who holds or once held this hash. */
  hideMatches: { viewerId: string; ownerId: string; hash: string };
}

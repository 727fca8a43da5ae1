import type { Flag } from "../flag.ts";

/** What shows a photo: `usedBy` is then a member's, a conversation's or a report's id. */
export type PhotoUseKind = "profile" | "message" | "evidence";

export interface PhotoTables {
  photos: {
    handle: string;
    ownerId: string;
    /** Names its files in the media store. Rows may share one. */
    fileKey: string;
    /** 0 until its first use. */
    attached: Flag;
    createdAt: number;
  };
  /** A photo's files are kept while it has a use. */
  photoUses: { handle: string; kind: PhotoUseKind; usedBy: string };
}

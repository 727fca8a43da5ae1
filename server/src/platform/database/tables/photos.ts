/** What shows a photo: `usedBy` is then a member's, a conversation's or a report's id. */
export type PhotoUseKind = "profile" | "message" | "evidence";

export interface PhotoTables {
  photos: { handle: string; ownerId: string; createdAt: number };
  /** A photo's files are kept while it has a use. */
  photoUses: { handle: string; kind: PhotoUseKind; usedBy: string };
}

export interface SafetyTables {
  /** `firstName` is the name when last seen, so that a list never shows what became of someone. */
  blocks: { blockerId: string; blockedId: string; firstName: string; createdAt: number };
  pastTies: { userId: string; otherId: string; firstName: string; endedAt: number };
}

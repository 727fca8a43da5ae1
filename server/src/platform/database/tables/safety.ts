import type { ModerationAction, Notice, Report } from "@orbit/contract/api/moderation";
import type { ReportReason } from "@orbit/contract/api/safety";
import type { Flag } from "../flag.ts";

export interface SafetyTables {
  /**
   * `listedId` is the account that the blocker chose. A row whose `blockedId` differs has followed
   * that person to a later account, and is never shown. `firstName` is the name when last seen, so
   * that a list never tells what became of someone.
   */
  blocks: {
    blockerId: string;
    listedId: string;
    blockedId: string;
    firstName: string | null;
    createdAt: number;
  };
  pastTies: { userId: string; otherId: string; firstName: string; endedAt: number };
  /** A deleted member's recent note, which its reader's report would take. */
  heldNotes: {
    readerId: string;
    authorId: string;
    id: string;
    note: string;
    createdAt: number;
    heldUntil: number;
  };
  /** A number or email that an account gave up. `heirId` is the next account to verify it. */
  formerIdentities: { hash: string; userId: string; heirId: string | null; releasedAt: number };
  /** Whom the deleted holder of a number or email had blocked, with no names. */
  keptBlocks: { hash: string; blockedId: string; createdAt: number; releasedAt: number };
  /** `priority` is shared by a target's open reports, and the queue runs from the highest. `evidence` is JSON. */
  reports: {
    id: string;
    reporterId: string;
    targetId: string;
    reason: ReportReason;
    note: string | null;
    state: Report["state"];
    priority: number;
    createdAt: number;
    closedAt: number | null;
    evidence: string;
  };
  /** `waitingSince` is set while an appeal has no answer. */
  suspensions: {
    userId: string;
    reportId: string;
    reason: ReportReason;
    message: string | null;
    inherited: Flag;
    createdAt: number;
    until: number | null;
    appeal: string | null;
    answer: string | null;
    waitingSince: number | null;
  };
  moderationActions: {
    id: string;
    kind: ModerationAction["kind"];
    moderatorId: string;
    targetId: string;
    reportId: string;
    reason: ReportReason;
    message: string | null;
    until: number | null;
    createdAt: number;
  };
  notices: {
    id: string;
    userId: string;
    kind: Notice["kind"];
    reason: ReportReason;
    message: string | null;
    read: Flag;
    createdAt: number;
  };
}

import type { RequestState } from "@orbit/contract/api/connections";
import type { Flag } from "../flag.ts";

export interface ConnectionTables {
  /** Two rows a connection, one from each side. It is chat-only while either side has made it quiet. */
  connections: {
    userId: string;
    otherId: string;
    quiet: Flag;
    otherQuiet: Flag;
    createdAt: number;
  };
  requests: {
    id: string;
    fromId: string;
    toId: string;
    /** The name that the sender knew, for their list and their export. */
    toName: string;
    state: RequestState;
    note: string | null;
    notified: Flag;
    /** The recipient took it off their list. */
    hidden: Flag;
    createdAt: number;
    respondedAt: number | null;
  };
  introductions: {
    id: string;
    introducerId: string;
    oneId: string;
    otherId: string;
    note: string | null;
    /** All that the introducer learns, so it stays 0 when the two connect chat-only. */
    connected: Flag;
    createdAt: number;
  };
  /** Two rows an introduction, one for each of the people introduced. */
  introductionAnswers: {
    introductionId: string;
    userId: string;
    personId: string;
    answer: "none" | "accepted" | "declined" | "closed";
    quiet: Flag;
    createdAt: number;
  };
  introductionAsks: {
    id: string;
    askerId: string;
    introducerId: string;
    personId: string;
    note: string | null;
    /** Each side drops it from their own list, so a declined ask looks unanswered. */
    openForAsker: Flag;
    openForIntroducer: Flag;
    createdAt: number;
  };
}

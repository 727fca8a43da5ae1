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
    state: RequestState;
    note: string | null;
    createdAt: number;
    respondedAt: number | null;
  };
}

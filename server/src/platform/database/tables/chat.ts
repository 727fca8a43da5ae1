import type { Flag } from "../flag.ts";

export interface ChatTables {
  /** Two rows a conversation, one for each inbox. */
  conversations: {
    userId: string;
    id: string;
    otherId: string;
    open: Flag;
    /** Messages before this belong to an earlier connection, and are kept only for reports. */
    firstSeq: number;
    lastSeq: number;
    lastMessageAt: number;
    unread: number;
  };
  messages: {
    conversationId: string;
    seq: number;
    id: string;
    senderId: string;
    text: string;
    createdAt: number;
  };
}

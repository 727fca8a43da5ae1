import type { Reaction } from "@orbit/contract/api/chat";
import type { Generated } from "kysely";
import type { Flag } from "../flag.ts";

export interface ChatTables {
  /** Two rows a conversation, one for each inbox. */
  conversations: {
    userId: string;
    id: string;
    otherId: string;
    /** Set exactly while the two are connected, and after one of them is deleted. */
    open: Flag;
    /** Messages before this belong to an earlier connection, and are kept only for reports. */
    firstSeq: number;
    lastSeq: number;
    lastMessageAt: number;
    /** The other person's messages after `readSeq`, less those unsent. */
    unread: number;
    readSeq: Generated<number>;
    /** How far the other person had read when both last had receipts on. */
    seenSeq: Generated<number>;
    muted: Generated<Flag>;
    photosShown: Generated<Flag>;
  };
  messages: {
    conversationId: string;
    seq: number;
    id: string;
    senderId: string;
    text: string;
    photo: string | null;
    replyToSeq: number | null;
    senderReaction: Reaction | null;
    recipientReaction: Reaction | null;
    /** From then on only moderators see the text and photo, until a job erases them. */
    unsentAt: number | null;
    createdAt: number;
  };
  /** A member with no row has both off. */
  chatSettings: { userId: string; typing: Flag; receipts: Flag };
}

import { sql } from "kysely";
import type { Db } from "#platform/database/database";
import { jsonRows } from "#platform/database/json-rows";
import { type Argument, prepared } from "#platform/database/sql";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import type { MessageRow } from "./messages.ts";

export interface SendFacts {
  /** Of the sender's account, or null if their sign-in has ended. */
  status: Tables["users"]["status"] | null;
  firstName: string | null;
  /** Where the message with this id is, if this send is a repeat. */
  storedSeq: number | null;
  replyToSeq: number | null;
}

interface AskedSend {
  userId: string;
  signInId: string;
  conversationId: string;
  id: string;
  replyTo?: string | null;
}

const askedSends = jsonRows({
  userId: "text",
  signInId: "text",
  conversationId: "text",
  id: "text",
  replyTo: "text",
});

const factsOf = prepared((db, argument: Argument<{ sends: string }>) =>
  db
    .selectFrom(askedSends.table(db, argument("sends")).as("send"))
    .select((send) => {
      const inThread = send
        .selectFrom("messages")
        .select("seq")
        .whereRef("messages.conversationId", "=", "send.conversationId");
      return [
        send
          .selectFrom("signIns")
          .innerJoin("users", "users.id", "signIns.userId")
          .select("status")
          .whereRef("signIns.id", "=", "send.signInId")
          .as("status"),
        send
          .selectFrom("profiles")
          .select("firstName")
          .whereRef("profiles.userId", "=", "send.userId")
          .as("firstName"),
        inThread.whereRef("messages.id", "=", "send.id").as("storedSeq"),
        inThread.whereRef("messages.id", "=", "send.replyTo").as("replyToSeq"),
      ];
    })
    .orderBy("at"),
);

export function readFacts(db: Db, sends: AskedSend[]): Promise<SendFacts[]> {
  return factsOf(db, { sends: askedSends.encode(sends) });
}

const newMessages = jsonRows({
  conversationId: "text",
  seq: "bigint",
  id: "text",
  senderId: "text",
  text: "text",
  photo: "text",
  replyToSeq: "bigint",
  createdAt: "bigint",
});

const insertMessages = prepared((db, argument: Argument<{ rows: string }>) =>
  db
    .insertInto("messages")
    .columns(newMessages.columns)
    .expression(
      db.selectFrom(newMessages.table(db, argument("rows")).as("sent")).select(newMessages.columns),
    ),
);

/** What a conversation gained: `sent` messages from `senderId`, and `answered` from the other person. */
const advances = jsonRows({
  id: "text",
  lastSeq: "bigint",
  senderId: "text",
  sent: "bigint",
  answered: "bigint",
});

const advanceSides = prepared((db, argument: Argument<{ added: string; now: number }>) =>
  db
    .updateTable("conversations")
    .from(advances.table(db, argument("added")).as("added"))
    .set((row) => ({
      lastSeq: row.ref("added.lastSeq"),
      unread: sql`unread + case "userId" when added."senderId" then added.answered else added.sent end`,
      lastMessageAt: argument("now"),
    }))
    .whereRef("conversations.id", "=", "added.id")
    .returning(["conversations.userId", "conversations.id", "readSeq", "unread", "muted"]),
);

type AdvancedSide = Awaited<ReturnType<typeof advanceSides>>[number];

/** Adds the messages, given in order, and moves both inboxes on. */
export async function storeMessages({ db, now }: Tx, rows: MessageRow[]): Promise<AdvancedSide[]> {
  if (rows.length === 0) return [];
  const added = Array.from(
    Map.groupBy(rows, (row) => row.conversationId),
    ([id, inThread]) => {
      const { seq: lastSeq, senderId } = inThread.at(-1) as MessageRow;
      const sent = inThread.filter((row) => row.senderId === senderId).length;
      return { id, lastSeq, senderId, sent, answered: inThread.length - sent };
    },
  );
  await insertMessages(db, { rows: newMessages.encode(rows) });
  return advanceSides(db, { added: advances.encode(added), now });
}

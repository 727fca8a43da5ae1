import { participantsOf } from "@orbit/contract/api/chat";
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
  /** Where the message with this id is, if this send is a repeat. */
  storedSeq: number | null;
  replyToSeq: number | null;
}

const factsOf = prepared((db, argument: Argument<{ sends: string }>) =>
  db
    .selectFrom(
      jsonRows(db, argument("sends"), {
        at: "bigint",
        signInId: "text",
        conversationId: "text",
        id: "text",
        replyTo: "text",
      }).as("send"),
    )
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
        inThread.whereRef("messages.id", "=", "send.id").as("storedSeq"),
        inThread.whereRef("messages.id", "=", "send.replyTo").as("replyToSeq"),
      ];
    })
    .orderBy("at"),
);

export function readFacts(
  db: Db,
  sends: { signInId: string; conversationId: string; id: string; replyTo?: string | null }[],
): Promise<SendFacts[]> {
  const asked = sends.map(({ signInId, conversationId, id, replyTo }, at) => ({
    at,
    signInId,
    conversationId,
    id,
    replyTo,
  }));
  return factsOf(db, { sends: JSON.stringify(asked) });
}

const newColumns = {
  conversationId: "text",
  seq: "bigint",
  id: "text",
  senderId: "text",
  text: "text",
  photo: "text",
  replyToSeq: "bigint",
  createdAt: "bigint",
} as const;

const insertMessages = prepared((db, argument: Argument<{ rows: string }>) =>
  db
    .insertInto("messages")
    .columns(Object.keys(newColumns) as (keyof typeof newColumns)[])
    .expression(db.selectFrom(jsonRows(db, argument("rows"), newColumns).as("sent")).selectAll()),
);

const sideColumns = { userId: "text", id: "text", lastSeq: "bigint", received: "bigint" } as const;

const advanceSides = prepared((db, argument: Argument<{ sides: string; now: number }>) =>
  db
    .updateTable("conversations")
    .from(jsonRows(db, argument("sides"), sideColumns).as("side"))
    .set((row) => ({
      lastSeq: row.ref("side.lastSeq"),
      unread: sql`unread + side.received`,
      lastMessageAt: argument("now"),
    }))
    .whereRef("conversations.userId", "=", "side.userId")
    .whereRef("conversations.id", "=", "side.id")
    .returning(["conversations.userId", "conversations.id", "readSeq", "unread", "muted"]),
);

type AdvancedSide = Awaited<ReturnType<typeof advanceSides>>[number];

/** Adds the messages, given in order, and moves both inboxes on. */
export async function storeMessages({ db, now }: Tx, rows: MessageRow[]): Promise<AdvancedSide[]> {
  if (rows.length === 0) return [];
  const sides = [...Map.groupBy(rows, (row) => row.conversationId)].flatMap(([id, added]) =>
    participantsOf(id).map((userId) => ({
      userId,
      id,
      lastSeq: added.at(-1)?.seq,
      received: added.filter((row) => row.senderId !== userId).length,
    })),
  );
  await insertMessages(db, { rows: JSON.stringify(rows) });
  return advanceSides(db, { sides: JSON.stringify(sides), now });
}

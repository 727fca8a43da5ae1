import { type Message, type NewMessage, participantsOf } from "@orbit/contract/api/chat";
import { ApiError } from "@orbit/contract/errors";
import { attachPhoto, maySendPhoto } from "#features/photos/uses";
import type { Context } from "#platform/context";
import type { Tx } from "#platform/database/transaction";
import { messageEvent, messageSent } from "./events.ts";
import { type MessageRow, placeOf, readRows, showRows } from "./messages.ts";
import { readFacts, type SendFacts, storeMessages } from "./send-queries.ts";
import { readThreads, type Thread } from "./threads.ts";

export interface Send extends NewMessage {
  userId: string;
  signInId: string;
  conversationId: string;
  id: string;
}

/** The sends of one commit. It remembers what it has accepted, since none of that is stored yet. */
class Batch {
  readonly accepted = new Map<string, MessageRow>();
  readonly senderNames = new Map<string, string | null>();
  readonly #lastSeqs = new Map<string, number>();
  readonly #tx: Tx;

  constructor(tx: Tx) {
    this.#tx = tx;
  }

  async admit(send: Send, facts: SendFacts, thread?: Thread): Promise<MessageRow | ApiError> {
    const { userId, conversationId, id, text, photo = null, replyTo } = send;
    const { db, now } = this.#tx;
    if (facts.status !== "active")
      return new ApiError(facts.status === "suspended" ? "suspended" : "unauthorized");
    if (!thread) return new ApiError("notFound");

    const [stored] = facts.storedSeq
      ? await readRows(db, [{ conversationId, seq: facts.storedSeq }])
      : [this.accepted.get(conversationId + id)];
    if (stored)
      return stored.senderId === userId
        ? stored
        : new ApiError("messageIdTaken", { field: "uuid" });

    if (thread.otherStatus !== "active") return new ApiError("conversationClosed");
    if (replyTo && (facts.replyToSeq ?? 0) < thread.firstSeq)
      return new ApiError("invalid", { field: "replyTo" });
    if (photo && !(await maySendPhoto(db, userId, photo)))
      return new ApiError("unknownPhoto", { field: "photo" });

    const seq = (this.#lastSeqs.get(conversationId) ?? thread.lastSeq) + 1;
    const row: MessageRow = {
      conversationId,
      seq,
      id,
      senderId: userId,
      text,
      photo,
      replyToSeq: facts.replyToSeq,
      senderReaction: null,
      recipientReaction: null,
      unsentAt: null,
      createdAt: now,
    };
    this.#lastSeqs.set(conversationId, seq);
    this.senderNames.set(userId, facts.firstName);
    this.accepted.set(conversationId + id, row);
    if (photo) await attachPhoto(this.#tx, photo, { kind: "message", usedBy: placeOf(row) });
    return row;
  }
}

/** Stores new messages and tells both people of each, from what is already at hand. */
async function deliver(
  tx: Tx,
  batch: Batch,
  messageOf: (row: MessageRow) => Message,
): Promise<void> {
  const rows = [...batch.accepted.values()];
  const sides = Map.groupBy(await storeMessages(tx, rows), (side) => side.id);
  for (const message of rows.map(messageOf)) {
    const { conversationId, seq, senderId } = message;
    for (const { userId, readSeq, unread, muted } of sides.get(conversationId) ?? []) {
      const thread = { readSeq, unread, muted, otherStatus: "active" } as const;
      const event = messageEvent({ userId, message, thread }, batch.senderNames.get(senderId));
      tx.publish(messageSent, userId, { conversationId, seq }, event);
    }
  }
}

/** Text messages take four statements a batch, however many there are. */
async function sendAll(tx: Tx, sends: Send[]): Promise<(Message | Error)[]> {
  const facts = await readFacts(tx.db, sends);
  const threads = await readThreads(tx.db, sends);
  const batch = new Batch(tx);
  const outcomes: (MessageRow | ApiError)[] = [];
  for (const [index, send] of sends.entries())
    outcomes.push(await batch.admit(send, facts[index] as SendFacts, threads[index]));

  const rows = outcomes.filter((outcome): outcome is MessageRow => !(outcome instanceof Error));
  const shown = new Map(
    (await showRows(tx.db, rows)).map((message, index) => [rows[index], message]),
  );
  const messageOf = (row: MessageRow): Message => shown.get(row) as Message;
  await deliver(tx, batch, messageOf);
  return outcomes.map((outcome) => (outcome instanceof Error ? outcome : messageOf(outcome)));
}

export function sendMessage({ writeInBulk }: Context, send: Send): Promise<Message> {
  return writeInBulk([send.userId, ...participantsOf(send.conversationId)], sendAll, send);
}

import { EventEmitter } from "node:events";
import { ApiError } from "@orbit/contract/errors";
import { closeCodes, realtimeLimits, type ServerFrame } from "@orbit/contract/events";
import type { Authenticate, Caller, Context } from "../context.ts";
import { readCounter } from "../database/counters.ts";
import type { CommittedEvents, StoredEvent } from "../database/transaction.ts";
import { singleFlight } from "../single-flight.ts";
import {
  EVENTS_PER_CATCH_UP,
  EVENTS_PER_READ,
  eventsAfter,
  memberEventsBetween,
  renderEvents,
} from "./event-log.ts";
import { accessChanged } from "./kinds.ts";

export interface Connection {
  readonly open: boolean;
  send(frame: ServerFrame): void;
  /** Resolves once what was sent has left this process. */
  flushed(): Promise<void>;
  close(code: number): void;
}

export interface Subscriber {
  readonly connection: Connection;
  readonly token: string;
  readonly userId: string;
  readonly caller: Caller;
  cursor: number;
}

export function closeCodeFor(error: unknown): number {
  if (!(error instanceof ApiError)) return closeCodes.goingAway;
  return error.code === "suspended" ? closeCodes.suspended : closeCodes.unauthorized;
}

/** Follows the event log, and gives each socket of this process the events after its cursor. */
export class Hub extends EventEmitter<{ joined: [Subscriber]; left: [Subscriber] }> {
  readonly #context: Context;
  readonly #authenticate: Authenticate;
  readonly #live = new Map<string, Subscriber[]>();
  readonly #joining = new Map<string, number>();
  #head: number | undefined;
  #latestCommit: CommittedEvents | undefined;

  constructor(context: Context, authenticate: Authenticate) {
    super();
    this.#context = context;
    this.#authenticate = authenticate;
  }

  /** Delivers everything that was committed before this call. */
  readonly pump = singleFlight(async () => {
    this.#head ??= await readCounter(this.#context.db, "events");
    for (let more = true; more; ) {
      const own = this.#latestCommit?.stored ?? [];
      const known: readonly StoredEvent[] = own[0]?.seq === this.#head + 1 ? own : [];
      const read: StoredEvent[] = await eventsAfter(this.#context.db, {
        after: this.#head + known.length,
      });
      const events = known.concat(read);
      this.#head = events.at(-1)?.seq ?? this.#head;
      const awaited = events.filter((event) => this.#live.has(event.userId));
      more = read.length === EVENTS_PER_READ;
      const commit = this.#latestCommit;
      const isNewest = !more && commit?.stored.at(-1)?.seq === this.#head;
      await this.#deliver(
        awaited,
        (userId) => this.subscribersOf(userId),
        isNewest ? commit?.rendered : undefined,
      );
    }
  });

  /** What this process's last commit rendered is delivered as it is, provided that no event has followed it. */
  expect(commit: CommittedEvents | undefined): void {
    this.#latestCommit = commit;
  }

  subscribersOf(userId: string): readonly Subscriber[] {
    return this.#live.get(userId) ?? [];
  }

  /** Sends what the connection missed and then keeps it live, until `leave`. */
  async join(
    connection: Connection,
    token: string,
    after: number | undefined,
  ): Promise<Subscriber | undefined> {
    // The head is read before the token, so that a sign-out in between is met while catching up.
    await this.pump();
    const head = this.#head as number;
    const caller = await this.#admit(token);
    const userId = caller.id;
    const subscriber: Subscriber = { connection, token, userId, caller, cursor: after ?? head };
    if (subscriber.cursor > head) this.#reset(subscriber, head);

    // Each socket that is catching up holds a backlog, so these are limited too.
    if (this.#countJoining(userId, 1) > realtimeLimits.socketsPerMember)
      connection.close(closeCodes.tooMuch);
    try {
      while (connection.open && subscriber.cursor < (this.#head as number))
        await this.#catchUp(subscriber);
    } finally {
      this.#countJoining(userId, -1);
    }
    if (!connection.open) return undefined;

    const others = this.subscribersOf(userId);
    if (others.length >= realtimeLimits.socketsPerMember)
      others[0]?.connection.close(closeCodes.tooMuch);
    this.#live.set(userId, [...others.slice(1 - realtimeLimits.socketsPerMember), subscriber]);
    this.emit("joined", subscriber);
    connection.send({ type: "ready", cursor: subscriber.cursor });
    return subscriber;
  }

  leave(subscriber: Subscriber): void {
    const others = this.subscribersOf(subscriber.userId).filter((other) => other !== subscriber);
    if (others.length > 0) this.#live.set(subscriber.userId, others);
    else this.#live.delete(subscriber.userId);
    this.emit("left", subscriber);
  }

  async #admit(token: string): Promise<Caller> {
    const caller = await this.#authenticate(this.#context, token);
    if (caller.suspended) throw new ApiError("suspended");
    return caller;
  }

  #countJoining(userId: string, change: number): number {
    const count = (this.#joining.get(userId) ?? 0) + change;
    if (count > 0) this.#joining.set(userId, count);
    else this.#joining.delete(userId);
    return count;
  }

  #reset(subscriber: Subscriber, cursor: number): void {
    subscriber.cursor = cursor;
    subscriber.connection.send({ type: "reset", cursor });
  }

  async #catchUp(subscriber: Subscriber): Promise<void> {
    const { userId, cursor: after, connection, token } = subscriber;
    const { db } = this.#context;
    const upTo = this.#head as number;
    const events = await memberEventsBetween(db, { userId, after, upTo });
    // Read second, so that pruning in between cannot pass for a stretch with no events.
    if (after < (await readCounter(db, "eventFloor"))) {
      await this.#admit(token);
      return this.#reset(subscriber, upTo);
    }
    await this.#deliver(events, () => [subscriber]);
    if (events.length < EVENTS_PER_CATCH_UP) {
      subscriber.cursor = upTo;
      return;
    }
    await connection.flushed();
    // The wait was the client's to choose, and its sign-out may lie far ahead in the log.
    await this.#admit(token);
  }

  async #deliver(
    events: StoredEvent[],
    audienceOf: (userId: string) => readonly Subscriber[],
    ready?: CommittedEvents["rendered"],
  ): Promise<void> {
    if (events.length === 0) return;
    try {
      for (const { userId } of events.filter((event) => event.name === accessChanged.name)) {
        for (const { token, connection } of audienceOf(userId)) {
          await this.#admit(token).catch((error: unknown) => connection.close(closeCodeFor(error)));
        }
      }
      const rendered = await renderEvents(
        this.#context,
        events.filter(({ seq }) => !ready?.has(seq)),
      );
      for (const { seq, userId } of events) {
        const event = ready?.get(seq) ?? rendered.get(seq);
        for (const subscriber of audienceOf(userId)) {
          if (subscriber.cursor >= seq) continue;
          subscriber.cursor = seq;
          if (event) subscriber.connection.send({ ...event, cursor: seq });
        }
      }
    } catch (err) {
      // They come back with their cursors, so nothing is lost.
      this.#context.log.error({ err }, "could not deliver events");
      for (const { connection } of events.flatMap((event) => audienceOf(event.userId)))
        connection.close(closeCodes.goingAway);
    }
  }
}

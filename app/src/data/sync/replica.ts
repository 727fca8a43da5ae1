import type { ServerFrame } from "@orbit/contract/events";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "../../device/key-value.ts";
import { type Chats, latestFirst, noChats, withFrame } from "./chats.ts";
import type { Timer, Timing } from "./timing.ts";

/** Raise its number when `Chats` changes shape. */
const STORAGE_KEY = "chats/1";
const SAVED_THREADS = 40;
const SAVED_MESSAGES = 50;

export type LoggedFrame = Extract<ServerFrame, { cursor: number }>;

type Change = (chats: Chats) => Chats;

function worthSaving(chats: Chats): Chats {
  const threads = Object.values(chats.conversations ?? {})
    .filter(({ id }) => chats.threads[id])
    .sort(latestFirst)
    .slice(0, SAVED_THREADS)
    .map(({ id }) => [id, chats.threads[id]?.slice(-SAVED_MESSAGES)]);
  return { ...chats, threads: Object.fromEntries(threads) };
}

export function removeChats(storage: KeyValueStore): Promise<void> {
  return storage.remove(STORAGE_KEY);
}

/**
 * Holds the chats, and saves them with their cursor as one value. Whichever crash or browser tab
 * wrote last, the events after that cursor bring them up to date.
 */
export class Replica {
  readonly store: StoreApi<Chats> = createStore(() => noChats);
  readonly #storage: KeyValueStore;
  readonly #timing: Timing;
  /** For each call in flight, what has been applied since it began. */
  readonly #sinceCalls = new Set<Change[]>();
  #saveTimer: Timer | undefined;

  constructor(storage: KeyValueStore, timing: Timing) {
    this.#storage = storage;
    this.#timing = timing;
  }

  get chats(): Chats {
    return this.store.getState();
  }

  async restore(): Promise<void> {
    try {
      this.store.setState(JSON.parse((await this.#storage.get(STORAGE_KEY)) ?? "{}"));
    } catch {
      // A copy that cannot be read costs only a reload.
    }
  }

  change(change: Change): void {
    this.store.setState(change, true);
    this.#saveTimer ??= setTimeout(() => this.save(), this.#timing.saveEveryMs);
  }

  apply(frames: LoggedFrame[]): void {
    // Without a cursor, whatever was loaded before the socket opened may have missed an event.
    const doubt = this.chats.cursor === null && { complete: false };
    const change: Change = (chats) => ({ ...frames.reduce(withFrame, chats), ...doubt });
    for (const changes of this.#sinceCalls) changes.push(change);
    this.change((chats) => ({ ...change(chats), cursor: frames.at(-1)?.cursor ?? chats.cursor }));
  }

  /** Takes in a reply. Events that overtook it are applied again on top, so it never undoes one. */
  async merge<Reply>(
    call: () => Promise<Reply>,
    take: (chats: Chats, reply: Reply) => Chats,
  ): Promise<Reply> {
    const since: Change[] = [];
    this.#sinceCalls.add(since);
    try {
      const reply = await call();
      this.change((chats) => since.reduce((next, change) => change(next), take(chats, reply)));
      return reply;
    } finally {
      this.#sinceCalls.delete(since);
    }
  }

  /** Writes now whatever is waiting to be written. */
  save(): void {
    if (!this.#saveTimer) return;
    clearTimeout(this.#saveTimer);
    this.#saveTimer = undefined;
    this.#storage.set(STORAGE_KEY, JSON.stringify(worthSaving(this.chats))).catch(() => {
      // The last copy and its cursor still agree.
    });
  }
}

import type { NewMessage } from "@orbit/contract/api/chat";
import { ApiError, type ErrorCode } from "@orbit/contract/errors";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "../../device/key-value.ts";
import type { Lanes } from "./lanes.ts";

export interface Outgoing {
  id: string;
  conversationId: string;
  body: NewMessage;
  /** Only ever grows, whatever the device's clock does. */
  order: number;
  /** The final refusal that made it fail. Until there is one, it is sending. */
  refusal?: ErrorCode;
}

/** Whether trying again is of no use. A refused token is not final: the member may sign in again. */
export function isFinal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status);
}

function inOrder(one: Outgoing, other: Outgoing): number {
  return one.order - other.order || (one.id < other.id ? -1 : 1);
}

/** Messages on their way. Each has a key of its own, so two browser tabs never overwrite each other. */
export class Outbox {
  readonly store: StoreApi<readonly Outgoing[]> = createStore<readonly Outgoing[]>(() => []);
  readonly #storage: KeyValueStore;
  readonly #lanes: Lanes;
  readonly #deliver: (message: Outgoing) => Promise<unknown>;
  /** The storage's work so far, which is done strictly in turn. */
  #disk: Promise<unknown> = Promise.resolve();
  /** What this tab has changed while a `reload` was reading. */
  #changed: Set<string> | undefined;

  constructor(
    storage: KeyValueStore,
    lanes: Lanes,
    deliver: (message: Outgoing) => Promise<unknown>,
  ) {
    this.#storage = storage;
    this.#lanes = lanes;
    this.#deliver = deliver;
  }

  get messages(): readonly Outgoing[] {
    return this.store.getState();
  }

  /** Reads what an earlier run or another tab left, and sends it. */
  async reload(): Promise<void> {
    if (this.#changed) return;
    const changed = new Set<string>();
    this.#changed = changed;
    try {
      const values = await this.#inTurn(async () =>
        Promise.all((await this.#storage.keys()).map((key) => this.#storage.get(key))),
      );
      const stored = values.flatMap((value): Outgoing[] => (value ? [JSON.parse(value)] : []));
      this.#show([
        ...stored.filter(({ id }) => !changed.has(id)),
        ...this.messages.filter(({ id }) => changed.has(id)),
      ]);
    } finally {
      this.#changed = undefined;
    }
    for (const { conversationId } of this.messages) this.#send(conversationId);
  }

  /** Shows it at once, and resolves when it is on disk. If that fails it rejects, and is never sent. */
  async add({ id, conversationId, body }: Omit<Outgoing, "order">): Promise<void> {
    const order = Math.max(Date.now(), (this.messages.at(-1)?.order ?? 0) + 1);
    const earlier = this.messages.find((message) => message.id === id);
    try {
      await this.#put(id, { id, conversationId, body, order });
    } catch (error) {
      this.#replace(id, earlier);
      throw error;
    }
    this.#send(conversationId);
  }

  /** For one that has arrived, or a failed one that the member gives up on. */
  remove(id: string): void {
    if (!this.messages.some((message) => message.id === id)) return;
    this.#put(id, undefined).catch(() => {
      // It will be sent again, and the server will know it.
    });
  }

  #send(conversationId: string): void {
    const next = (): Outgoing | undefined =>
      this.messages.find((item) => item.conversationId === conversationId && !item.refusal);
    this.#lanes.run(`send ${conversationId}`, async () => {
      const message = next();
      if (!message) return false;
      await this.#disk;
      if (next()?.id !== message.id) return true;
      try {
        await this.#deliver(message);
        this.remove(message.id);
      } catch (error) {
        if (!isFinal(error)) {
          // Another tab's earlier messages are waiting too, and go first.
          await this.reload();
          throw error;
        }
        if (next()?.id === message.id)
          await this.#put(message.id, { ...message, refusal: error.code });
      }
      return true;
    });
  }

  #put(id: string, message: Outgoing | undefined): Promise<void> {
    this.#replace(id, message);
    return this.#inTurn(() =>
      message ? this.#storage.set(id, JSON.stringify(message)) : this.#storage.remove(id),
    );
  }

  #replace(id: string, message: Outgoing | undefined): void {
    this.#changed?.add(id);
    this.#show(this.messages.filter((other) => other.id !== id).concat(message ?? []));
  }

  #show(messages: Outgoing[]): void {
    this.store.setState(messages.sort(inOrder), true);
  }

  #inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const done = this.#disk.then(work);
    this.#disk = done.catch(() => {});
    return done;
  }
}

import type { Message, NewMessage } from "@orbit/contract/api/chat";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "../../device/key-value.ts";
import { without } from "./chats.ts";

export const emptyDraft: NewMessage = { text: "" };

/** What the member has written and not sent, by conversation. It never leaves the device. */
export class Drafts {
  readonly store: StoreApi<Record<string, NewMessage>> = createStore(() => ({}));
  readonly #storage: KeyValueStore;
  #lastWrite: Promise<void> = Promise.resolve();

  constructor(storage: KeyValueStore) {
    this.#storage = storage;
  }

  async restore(): Promise<void> {
    for (const id of await this.#storage.keys()) {
      const saved = await this.#storage.get(id);
      if (saved) this.store.setState((drafts) => ({ [id]: JSON.parse(saved), ...drafts }));
    }
  }

  get(id: string): NewMessage {
    return this.store.getState()[id] ?? emptyDraft;
  }

  edit(id: string, change: Partial<NewMessage>): void {
    const draft = { ...this.get(id), ...change };
    const empty = !draft.text && !draft.photo && !draft.replyTo;
    this.store.setState((all) => (empty ? without(all, id) : { ...all, [id]: draft }), true);
    this.#lastWrite = empty
      ? this.#storage.remove(id)
      : this.#storage.set(id, JSON.stringify(draft));
    this.#lastWrite.catch(() => {
      // It is still on screen, and sending will say if the device is full.
    });
  }

  /** Clears a draft that another tab has sent: it is gone from the disk, and all of it is in the message. */
  async clearIfSent({ conversationId: id, text, photo }: Message): Promise<void> {
    const draft = this.store.getState()[id];
    if (!draft || !text.includes(draft.text.trim()) || (draft.photo ?? photo) !== photo) return;
    const saved = await this.#lastWrite.then(() => this.#storage.get(id)).catch(() => undefined);
    if (saved === null && this.get(id) === draft)
      this.store.setState((all) => without(all, id), true);
  }
}

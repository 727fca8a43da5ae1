import type { NewMessage } from "@orbit/contract/api/chat";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "../../device/key-value.ts";
import { without } from "./chats.ts";

export const emptyDraft: NewMessage = { text: "" };

/** What the member has written and not sent, by conversation. It never leaves the device. */
export class Drafts {
  readonly store: StoreApi<Record<string, NewMessage>> = createStore(() => ({}));
  readonly #storage: KeyValueStore;
  /** Each conversation's latest edit, until it is on disk. */
  readonly #unsaved = new Map<string, NewMessage>();

  constructor(storage: KeyValueStore) {
    this.#storage = storage;
  }

  /** Reads what an earlier run or another tab left. What is being written here wins. */
  async reload(): Promise<void> {
    const ids = new Set([...(await this.#storage.keys()), ...Object.keys(this.store.getState())]);
    for (const id of ids) {
      if (this.#unsaved.has(id)) continue;
      const shown = this.get(id);
      const saved = await this.#storage.get(id);
      if (this.get(id) === shown) this.#show(id, saved ? JSON.parse(saved) : undefined);
    }
  }

  get(id: string): NewMessage {
    return this.store.getState()[id] ?? emptyDraft;
  }

  edit(id: string, change: Partial<NewMessage>): void {
    const draft = { ...this.get(id), ...change };
    const empty = !draft.text && !draft.photo && !draft.replyTo;
    this.#show(id, empty ? undefined : draft);
    this.#unsaved.set(id, draft);
    (empty ? this.#storage.remove(id) : this.#storage.set(id, JSON.stringify(draft)))
      .then(() => this.#unsaved.get(id) === draft && this.#unsaved.delete(id))
      .catch(() => {
        // It is still on screen, and sending will say if the device is full.
      });
  }

  #show(id: string, draft: NewMessage | undefined): void {
    this.store.setState((all) => (draft ? { ...all, [id]: draft } : without(all, id)), true);
  }
}

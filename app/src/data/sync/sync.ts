import type { ServerFrame } from "@orbit/contract/events";
import { type KeyValueStore, within } from "../../device/key-value.ts";
import type { Account } from "../session-store.ts";
import { ChatCalls } from "./chat-calls.ts";
import { Drafts } from "./drafts.ts";
import { Lanes } from "./lanes.ts";
import { Outbox } from "./outbox.ts";
import { type LoggedFrame, Replica } from "./replica.ts";
import { Socket } from "./socket.ts";
import { defaultTiming, type Timing } from "./timing.ts";

export interface SyncListener {
  /** Each frame, once it has been applied. */
  onFrame(frame: ServerFrame): void;
  /** Events were missed or the server refused the socket, so any cached reply may be wrong. */
  onDoubt(): void;
}

/** Keeps one account's chats on this device in step with the server. It holds no React. */
export class Sync {
  readonly replica: Replica;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly calls: ChatCalls;
  /** Resolves once what the device had saved is in memory. */
  readonly restored: Promise<unknown>;
  readonly #lanes: Lanes;
  readonly #socket: Socket;
  readonly #listener: SyncListener;
  #arrived: ServerFrame[] = [];
  #state: "paused" | "running" | "closed" = "paused";

  constructor(account: Account, listener: SyncListener, timing: Timing = defaultTiming) {
    const { api, serverUrl, token } = account;
    // A write after sign-out would bring back what was just wiped.
    const storage: KeyValueStore = {
      ...account.storage,
      set: async (key, value) => {
        if (this.#state === "closed") throw new Error("The account has signed out");
        await account.storage.set(key, value);
      },
    };
    this.#listener = listener;
    this.#lanes = new Lanes(timing);
    this.replica = new Replica(storage, timing);
    this.drafts = new Drafts(within(storage, "drafts/"));
    this.outbox = new Outbox(within(storage, "outbox/"), this.#lanes, (message) =>
      this.calls.deliver(message),
    );
    this.#socket = new Socket({
      serverUrl,
      timing,
      hello: () => {
        this.#applyArrived();
        return { token, after: this.replica.chats.cursor };
      },
      onFrame: (frame) => {
        // A burst, such as catching up, is applied and drawn once.
        if (this.#arrived.push(frame) === 1) setTimeout(() => this.#applyArrived());
      },
      onRefused: listener.onDoubt,
    });
    this.calls = new ChatCalls(api, this.#socket, this.replica, this.#lanes);
    this.restored = this.replica
      .restore()
      .then(() => Promise.allSettled([this.outbox.reload(), this.drafts.restore()]));
  }

  /** Call it at start, and whenever the app comes to the front or the network returns. */
  async resume(): Promise<void> {
    if (this.#state === "closed") return;
    this.#state = "running";
    await this.restored;
    if (this.#state !== "running") return;
    this.#socket.open();
    this.#sendWhatWaits();
  }

  /** Gives up the socket. Messages still go out for as long as the app may run. */
  pause(): void {
    if (this.#state === "running") this.#state = "paused";
    this.#socket.close();
    this.replica.save();
  }

  close(): void {
    this.#state = "closed";
    this.pause();
    this.#lanes.close();
  }

  #sendWhatWaits(): void {
    // The reading starts first, so that no retry overtakes what another tab wrote earlier.
    this.#lanes.run("outbox", () => this.outbox.reload().then(() => false));
    this.#lanes.hurry();
    for (const [id, upTo] of Object.entries(this.replica.chats.reads))
      this.calls.markRead(id, upTo);
    if (!this.replica.chats.complete) this.#refreshInbox();
  }

  #refreshInbox(): void {
    this.#lanes.run("inbox", async () => {
      await this.calls.loadInbox();
      return !this.replica.chats.complete;
    });
  }

  #applyArrived(): void {
    const frames = this.#arrived;
    this.#arrived = [];
    if (this.#state === "closed") return;
    const logged = frames.filter((frame): frame is LoggedFrame => "cursor" in frame);
    const first = this.replica.chats.cursor === null;
    if (logged.length > 0) this.replica.apply(logged);
    for (const frame of frames) {
      if (frame.type === "ready") this.#sendWhatWaits();
      if (frame.type === "reset" || (first && frame.type === "ready")) this.#listener.onDoubt();
      if (frame.type === "message") {
        const { id, conversationId } = frame.message;
        this.outbox.remove(id);
        void this.drafts.clearIfSent(frame.message);
        // When a suspension ends, a message can overtake the news that its thread is back.
        if (!this.replica.chats.conversations?.[conversationId]) this.#refreshInbox();
      }
      this.#listener.onFrame(frame);
    }
  }
}

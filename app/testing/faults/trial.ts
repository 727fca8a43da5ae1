import {
  chatLimits,
  chatRoutes,
  conversationIdOf,
  type Message,
  type Reaction,
  reaction,
} from "@orbit/contract/api/chat";
import { photoRoutes } from "@orbit/contract/api/photos";
import { expect, vi } from "vitest";
import { connect, join, type Member, signIn } from "../../../e2e/support/members.ts";
import { portrait } from "../../../e2e/support/photos.ts";
import { Server } from "../../../e2e/support/server.ts";
import { isTransient } from "../../src/data/api.ts";
import { type CallFault, Device, type World } from "./device.ts";

const CALL_FAULTS: CallFault[] = ["request lost", "reply lost after commit", "echo before reply"];
const MOST_QUEUED = 80;
/** Keeps a long run within a member's limit of photos. */
const MOST_PHOTOS = 300;

/** What the people have done to a message, as far as the server has acknowledged it. */
export interface Expected {
  text: string;
  photo: string | null;
  replyTo: string | undefined;
  unsent: boolean;
  reactions: Record<string, Reaction | null>;
}

export function until(check: () => unknown): Promise<unknown> {
  return vi.waitFor(check, { timeout: 90_000, interval: 10 });
}

/** A person who is told that something failed taps it again. */
export function insist<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  return call().catch((error) => (isTransient(error) ? insist(call) : Promise.reject(error)));
}

/** The Park–Miller generator. */
function seeded(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Three people on five devices, chatting at random through a real server, with a record of it. */
export class Trial implements World, AsyncDisposable {
  readonly server = new Server();
  readonly devices: Device[] = [];
  /** A sign-in for each person that no fault touches, to ask the server for the truth. */
  readonly people: Member[] = [];
  readonly expected = new Map<string, Expected>();
  /** How far each person has tried to read, by their id and the conversation's. */
  readonly readAtMost = new Map<string, number>();
  /** Under the same keys. */
  readonly muted = new Map<string, boolean>();
  readonly #unsends = new Map<string, number>();
  readonly counts: Record<string, number> = {};
  readonly random: () => number;
  readonly #networkRandom: () => number;

  constructor(seed: number) {
    this.random = seeded(seed);
    this.#networkRandom = seeded(seed + 1);
  }

  get serverUrl(): string {
    return this.server.url;
  }

  async start(): Promise<this> {
    await this.server.start();
    for (const [name, deviceCount] of Object.entries({ Ana: 2, Ben: 2, Cy: 1 })) {
      const person = await join(this.server, name);
      for (const other of this.people) await connect(person, other);
      await person.call(chatRoutes.saveSettings, { body: { typing: true, receipts: true } });
      this.people.push(person);
      for (let count = 0; count < deviceCount; count++)
        this.devices.push(await new Device(this, await signIn(this.server, person.phone)).start());
    }
    await until(() => expect(this.devices.every((device) => device.connections > 0)).toBe(true));
    return this;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.random() * items.length)]!;
  }

  pickFault(): CallFault | undefined {
    return CALL_FAULTS[Math.floor(this.#networkRandom() * 30)];
  }

  count(what: string): void {
    this.counts[what] = (this.counts[what] ?? 0) + 1;
  }

  conversationsOf({ id }: Member): string[] {
    return this.people.flatMap((other) => (other.id === id ? [] : conversationIdOf(id, other.id)));
  }

  async write(device: Device, photo?: string): Promise<void> {
    const id = this.pick(this.conversationsOf(device.member));
    const replyTo = this.random() < 0.1 ? device.sync.replica.chats.threads[id]?.at(-1) : undefined;
    const text = `Message ${this.expected.size} 🛰️`;
    const messageId = await device.write(id, { text, photo, replyTo: replyTo?.id });
    this.expected.set(messageId, {
      text,
      photo: photo ?? null,
      replyTo: replyTo?.id,
      unsent: false,
      reactions: {},
    });
  }

  /** Someone writes a message, and now and then also reads, reacts, unsends, mutes or opens a chat. */
  async step(): Promise<void> {
    const device = this.pick(this.devices);
    const { outbox, replica, calls } = device.sync;
    await until(() => expect(outbox.messages.length).toBeLessThan(MOST_QUEUED));
    await this.write(device, await this.#maybePhoto(device));

    const id = this.pick(this.conversationsOf(device.member));
    const recent: Message | undefined = this.pick(replica.chats.threads[id]?.slice(-10) ?? []);
    const [roll, emoji] = [this.random(), this.pick([...reaction.options, null])];
    const expected = recent && this.expected.get(recent.id);
    if (!recent || !expected) return;
    const key = device.member.id + id;
    if (roll < 0.05) {
      this.readAtMost.set(key, Math.max(recent.seq, this.readAtMost.get(key) ?? 0));
      calls.markRead(id, recent.seq);
    } else if (roll < 0.09 && !expected.unsent) {
      await insist(() => calls.react(recent, emoji));
      expected.reactions[device.member.id] = emoji;
      this.count("reaction");
    } else if (roll < 0.13 && recent.senderId === device.member.id) {
      const unsends = this.#unsends.get(key) ?? 0;
      if (unsends >= chatLimits.unsentHeld) return;
      this.#unsends.set(key, unsends + 1);
      await insist(() => calls.unsend(recent));
      Object.assign(expected, {
        text: "",
        photo: null,
        replyTo: undefined,
        unsent: true,
        reactions: {},
      });
      this.count("unsend");
    } else if (roll > 0.93 && roll < 0.99) {
      const muted = !this.muted.get(key);
      await insist(() => calls.choose(id, { muted }));
      this.muted.set(key, muted);
      this.count("mute");
    } else if (roll > 0.99) calls.loadNewest(id).catch(() => {});
  }

  async #maybePhoto({ api }: Device): Promise<string | undefined> {
    if (this.random() > 0.05 || (this.counts.photo ?? 0) >= MOST_PHOTOS) return;
    const file = await portrait(this.expected.size);
    this.count("photo");
    return (await insist(() => api(photoRoutes.upload, { file }))).handle;
  }

  async [Symbol.asyncDispose](): Promise<void> {
    for (const device of this.devices) device[Symbol.dispose]();
    await this.server[Symbol.asyncDispose]();
  }
}

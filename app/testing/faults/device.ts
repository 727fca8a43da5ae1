import { randomUUID } from "node:crypto";
import { setImmediate, setTimeout as sleep } from "node:timers/promises";
import type { NewMessage } from "@orbit/contract/api/chat";
import type { Client } from "@orbit/contract/client";
import type { Member } from "../../../e2e/support/members.ts";
import { createApi } from "../../src/data/api.ts";
import { Sync } from "../../src/data/sync/sync.ts";
import type { KeyValueStore } from "../../src/device/key-value.ts";
import { Link } from "./link.ts";

const timing = {
  pingEveryMs: 1000,
  answerWithinMs: 2000,
  firstRetryMs: 5,
  longestRetryMs: 200,
  saveEveryMs: 50,
};

export type CallFault = "request lost" | "reply lost after commit" | "echo before reply";

export interface World {
  serverUrl: string;
  /** What befalls the next write, if anything. */
  pickFault(): CallFault | undefined;
  count(fault: string): void;
}

/** The app's real sync on a phone whose disk, process and network the test controls. */
export class Device implements Disposable {
  readonly link = new Link();
  readonly disk = new Map<string, string>();
  /** The ids that it has put on its disk, in order, by conversation. */
  readonly written = new Map<string, string[]>();
  member: Member;
  sync!: Sync;
  /** The app's client, on which calls meet this device's faults. */
  api!: Client;
  /** How many typing signals it has been sent. */
  typings = 0;
  /** How often its socket has caught up, and how often the server has refused it. */
  connections = 0;
  refusals = 0;
  readonly #world: World;
  /** An echo can take a message off the disk while its repeat over HTTP is on its way. */
  readonly #everSaved = new Set<string>();
  readonly #echoes = new Map<string, () => void>();
  #process = { alive: false };
  #socketUrl = "";

  constructor(world: World, member: Member) {
    this.#world = world;
    this.member = member;
    this.link.losesAnswer = (): boolean => {
      const lost = world.pickFault() === "reply lost after commit";
      if (lost) world.count("answer lost on the socket");
      return lost;
    };
  }

  async start(): Promise<this> {
    const process = { alive: true };
    this.#process = process;
    this.#socketUrl ||= await this.link.open(this.#world.serverUrl);
    const { token, id: userId } = this.member;
    const api = createApi({
      serverUrl: this.#world.serverUrl,
      token,
      fetch: (url, init) => this.#fetch(url, init, process),
      onRefusal: ({ code }) => void (code === "unauthorized" && this.refusals++),
    });
    this.api = api;
    const storage = this.#storage(process);
    const account = { token, userId, api, storage, serverUrl: this.#socketUrl };
    this.sync = new Sync(
      account,
      {
        onDoubt: () => {},
        onFrame: (frame) => {
          if (frame.type === "ready") this.connections++;
          if (frame.type === "typing") this.typings++;
          if (frame.type === "message") this.#echoes.get(frame.message.id)?.();
        },
      },
      timing,
    );
    await this.sync.resume();
    return this;
  }

  /** Ends the process with no warning: a write that has not reached the disk never does. */
  kill(): void {
    this.#process.alive = false;
    this.link.cut();
    this.sync.close();
  }

  setOnline(online: boolean): void {
    this.link.up = online;
    if (online) void this.sync.resume();
    else this.link.cut();
  }

  async write(conversationId: string, body: NewMessage): Promise<string> {
    const id = randomUUID();
    await this.sync.outbox.add({ id, conversationId, body });
    if (!this.written.get(conversationId)?.push(id)) this.written.set(conversationId, [id]);
    return id;
  }

  [Symbol.dispose](): void {
    this.kill();
    this.link[Symbol.dispose]();
  }

  #storage(process: { alive: boolean }): KeyValueStore {
    const later = async <Result>(act: () => Result): Promise<Result> => {
      await setImmediate();
      if (!process.alive) throw new Error("The app was killed");
      return act();
    };
    return {
      get: (key) => later(() => this.disk.get(key) ?? null),
      set: (key, value) =>
        later(() => {
          this.disk.set(key, value);
          this.#everSaved.add(key);
        }),
      remove: (key) => later(() => void this.disk.delete(key)),
      keys: () => later(() => [...this.disk.keys()].sort()),
    };
  }

  async #fetch(url: string, init: RequestInit, process: { alive: boolean }): Promise<Response> {
    if (!this.link.up || !process.alive) throw new TypeError("No network");
    const sentId = init.method === "PUT" ? /messages\/([\w-]+)$/.exec(url)?.[1] : undefined;
    if (sentId && !this.#everSaved.has(`outbox/${sentId}`))
      this.#world.count("sent before it was saved");

    const fault = init.method === "GET" ? undefined : this.#world.pickFault();
    if (fault === "request lost") return this.#fail(fault);
    const echo =
      fault === "echo before reply" && sentId
        ? new Promise<boolean>((resolve) => this.#echoes.set(sentId, () => resolve(true)))
        : undefined;
    const response = await fetch(url, init);
    if (fault === "reply lost after commit" && response.ok) {
      await response.text();
      return this.#fail(fault);
    }
    if (echo && (await Promise.race([echo, sleep(300)]))) this.#world.count("echo before reply");
    return response;
  }

  #fail(fault: CallFault): never {
    this.#world.count(fault);
    throw new TypeError(fault);
  }
}

import type { Writable } from "node:stream";
import {
  type AnswerFrame,
  type CallFrame,
  clientFrame,
  closeCodes,
  helloFrame,
  realtimeLimits,
  type ServerFrame,
} from "@orbit/contract/events";
import { MINUTE } from "@orbit/contract/time";
import type { RawData, WebSocket } from "ws";
import { type Connection, closeCodeFor, type Hub, type Subscriber } from "./hub.ts";
import type { AnswerCall } from "./socket-calls.ts";

function parseJson(data: RawData): unknown {
  try {
    return JSON.parse(String(data));
  } catch {
    return undefined;
  }
}

/** One client's socket. It is cut off if it floods, goes silent or stops reading. */
export class Socket implements Connection {
  readonly #ws: WebSocket;
  readonly #stream: Writable;
  readonly #hub: Hub;
  readonly #answer: AnswerCall;
  #subscriber: Promise<Subscriber | undefined> | undefined;
  #deadline = Date.now() + realtimeLimits.helloWithinMs;
  #openCalls = 0;
  #minute = 0;
  #framesThisMinute = 0;

  constructor(ws: WebSocket, stream: Writable, hub: Hub, answer: AnswerCall) {
    this.#stream = stream;
    this.#answer = answer;
    this.#ws = ws;
    this.#hub = hub;
  }

  get open(): boolean {
    return this.#ws.readyState === this.#ws.OPEN;
  }

  send(frame: ServerFrame | AnswerFrame): void {
    if (this.#ws.bufferedAmount > realtimeLimits.backlogBytes) this.#ws.terminate();
    if (!this.open) return;
    if (this.#stream.writableCorked === 0) {
      // An answer and the events of the same commit then leave in one system call.
      this.#stream.cork();
      process.nextTick(() => this.#stream.uncork());
    }
    this.#ws.send(JSON.stringify(frame));
  }

  flushed(): Promise<void> {
    // A ping would be answered, and a long catch-up would then count as a flood.
    return new Promise((resolve) => this.#ws.pong(undefined, false, () => resolve()));
  }

  close(code: number): void {
    this.#ws.close(code);
  }

  /** Any frame shows that the client is there, and counts toward its limit. */
  heard(): void {
    const now = Date.now();
    if (this.#subscriber) this.#deadline = now + realtimeLimits.silenceMs;
    const minute = Math.floor(now / MINUTE);
    this.#framesThisMinute = minute === this.#minute ? this.#framesThisMinute + 1 : 1;
    this.#minute = minute;
    if (this.#framesThisMinute > 2 * realtimeLimits.framesPerMinute) this.#ws.terminate();
    else if (this.#framesThisMinute > realtimeLimits.framesPerMinute)
      this.close(closeCodes.tooMuch);
  }

  received(data: RawData): void {
    const json = parseJson(data);
    const frame = this.#subscriber && clientFrame.safeParse(json).data;
    if (frame?.type === "call") return void this.#call(frame);
    const hello = this.#subscriber ? undefined : helloFrame.safeParse(json).data;
    if (hello) {
      this.#subscriber = this.#hub
        .join(this, hello.token, hello.after ?? undefined)
        .catch((error: unknown) => {
          this.close(closeCodeFor(error));
          return undefined;
        });
    } else if (frame) this.send({ type: "pong" });
    else this.close(closeCodes.badFrame);
    this.heard();
  }

  async #call(frame: CallFrame): Promise<void> {
    if (!this.open) return this.heard();
    if (++this.#openCalls > realtimeLimits.openCalls) return this.close(closeCodes.tooMuch);
    const subscriber = await this.#subscriber;
    if (subscriber) this.send(await this.#answer(subscriber.caller, frame));
    this.#openCalls--;
  }

  checkAlive(now: number): void {
    if (now > this.#deadline) this.#ws.terminate();
    else if (this.#subscriber && now > this.#deadline - realtimeLimits.silenceMs / 2)
      this.#ws.ping();
  }

  async closed(): Promise<void> {
    const subscriber = await this.#subscriber;
    if (subscriber) this.#hub.leave(subscriber);
  }
}

import type { RawInput } from "@orbit/contract/client";
import {
  type AnswerFrame,
  closeCodes,
  realtimeLimits,
  realtimePath,
  type ServerFrame,
} from "@orbit/contract/events";
import { apiPrefix, type Reply, type Route } from "@orbit/contract/route";
import { backoff, type Timer, type Timing } from "./timing.ts";

interface SocketOptions {
  serverUrl: string;
  timing: Timing;
  hello(): { token: string; after: number | null };
  onFrame(frame: ServerFrame): void;
  /** The token is no longer good, or the account is suspended. */
  onRefused(): void;
}

const MAX_BYTES_PER_UNIT = 3;
const REFUSALS: (number | undefined)[] = [closeCodes.unauthorized, closeCodes.suspended];

/** Keeps one WebSocket alive. It uses timers and never the clock, which a device may have wrong. */
export class Socket {
  readonly #options: SocketOptions;
  #ws: WebSocket | undefined;
  #failures = 0;
  #live = false;
  #lastCallId = 0;
  readonly #calls = new Map<number, (reply: unknown) => void>();
  /** Whichever comes next: a ping, the deadline for an answer, or another try. */
  #timer: Timer | undefined;

  constructor(options: SocketOptions) {
    this.#options = options;
  }

  /** Connects now. An open socket is tested instead, as the network under it may have changed. */
  open(): void {
    this.#failures = 0;
    if (!this.#ws) this.#connect();
    else if (this.#ws.readyState === WebSocket.OPEN) this.#ping();
  }

  close(): void {
    const ws = this.#ws;
    this.#ws = undefined;
    clearTimeout(this.#timer);
    ws?.close();
    this.#live = false;
    for (const answer of this.#calls.values()) answer(undefined);
    this.#calls.clear();
  }

  /** The route's reply, or undefined if the socket gave none for any reason. HTTP then has the last word. */
  call<R extends Route>(route: R, { params, body }: RawInput): Promise<Reply<R> | undefined> {
    const id = ++this.#lastCallId;
    const frame = JSON.stringify({ type: "call", id, name: route.socketName, params, body });
    const fits = frame.length * MAX_BYTES_PER_UNIT <= realtimeLimits.frameBytes;
    if (!this.#live || !fits || this.#calls.size >= realtimeLimits.openCalls)
      return Promise.resolve(undefined);
    return new Promise((resolve) => {
      if (this.#calls.size === 0)
        this.#after(this.#options.timing.answerWithinMs, () => this.#retry());
      this.#calls.set(id, resolve as (reply: unknown) => void);
      this.#ws?.send(frame);
    });
  }

  #after(ms: number, next: () => void): void {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(next, ms);
  }

  #connect(): void {
    const { serverUrl, timing, hello, onFrame, onRefused } = this.#options;
    const ws = new WebSocket(serverUrl.replace(/^http/, "ws") + apiPrefix + realtimePath);
    this.#ws = ws;
    this.#after(timing.answerWithinMs, () => this.#retry());
    // Android ignores closing a socket that has yet to open.
    ws.onopen = () => (ws === this.#ws ? ws.send(JSON.stringify(hello())) : ws.close());
    ws.onmessage = ({ data }) => {
      if (ws !== this.#ws) return;
      const frame: ServerFrame | AnswerFrame = JSON.parse(data);
      if (frame.type === "ready") {
        this.#failures = 0;
        this.#live = true;
      }
      this.#after(timing.pingEveryMs, () => this.#ping());
      if (frame.type !== "answer") return onFrame(frame);
      this.#calls.get(frame.id)?.(frame.reply);
      this.#calls.delete(frame.id);
    };
    ws.onclose = ({ code }) => {
      if (ws !== this.#ws) return;
      this.#retry();
      if (REFUSALS.includes(code)) onRefused();
    };
  }

  #ping(): void {
    this.#after(this.#options.timing.answerWithinMs, () => this.#retry());
    this.#ws?.send(JSON.stringify({ type: "ping" }));
  }

  #retry(): void {
    this.close();
    this.#after(backoff(this.#failures++, this.#options.timing), () => this.#connect());
  }
}

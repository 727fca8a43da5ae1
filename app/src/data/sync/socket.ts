import { closeCodes, realtimePath, type ServerFrame } from "@orbit/contract/events";
import { apiPrefix } from "@orbit/contract/route";
import { backoff, type Timer, type Timing } from "./timing.ts";

interface SocketOptions {
  serverUrl: string;
  timing: Timing;
  hello(): { token: string; after: number | null };
  onFrame(frame: ServerFrame): void;
  /** The token is no longer good, or the account is suspended. */
  onRefused(): void;
}

const REFUSALS: (number | undefined)[] = [closeCodes.unauthorized, closeCodes.suspended];

/** Keeps one WebSocket alive. It uses timers and never the clock, which a device may have wrong. */
export class Socket {
  readonly #options: SocketOptions;
  #ws: WebSocket | undefined;
  #failures = 0;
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
    ws.onopen = () => ws.send(JSON.stringify(hello()));
    ws.onmessage = ({ data }) => {
      if (ws !== this.#ws) return;
      const frame: ServerFrame = JSON.parse(data);
      if (frame.type === "ready") this.#failures = 0;
      this.#after(timing.pingEveryMs, () => this.#ping());
      onFrame(frame);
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

import type { Server } from "node:http";
import {
  closeCodes,
  helloFrame,
  pingFrame,
  realtimeLimits,
  realtimePath,
  type ServerFrame,
} from "@orbit/contract/events";
import { apiPrefix } from "@orbit/contract/route";
import { MINUTE, SECOND } from "@orbit/contract/time";
import { type RawData, type WebSocket, WebSocketServer } from "ws";
import { type Connection, closeCodeFor, type Hub, type Subscriber } from "./hub.ts";

function parseJson(data: RawData): unknown {
  try {
    return JSON.parse(String(data));
  } catch {
    return undefined;
  }
}

/** One client's socket. It is cut off if it floods, goes silent or stops reading. */
class Socket implements Connection {
  readonly #ws: WebSocket;
  readonly #hub: Hub;
  #subscriber: Promise<Subscriber | undefined> | undefined;
  #deadline = Date.now() + realtimeLimits.helloWithinMs;
  #minute = 0;
  #framesThisMinute = 0;

  constructor(ws: WebSocket, hub: Hub) {
    this.#ws = ws;
    this.#hub = hub;
  }

  get open(): boolean {
    return this.#ws.readyState === this.#ws.OPEN;
  }

  send(frame: ServerFrame): void {
    if (this.#ws.bufferedAmount > realtimeLimits.backlogBytes) this.#ws.terminate();
    else if (this.open) this.#ws.send(JSON.stringify(frame));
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
    const frame = parseJson(data);
    const hello = this.#subscriber ? undefined : helloFrame.safeParse(frame).data;
    if (hello) {
      this.#subscriber = this.#hub
        .join(this, hello.token, hello.after ?? undefined)
        .catch((error: unknown) => {
          this.close(closeCodeFor(error));
          return undefined;
        });
    } else if (this.#subscriber && pingFrame.safeParse(frame).success) this.send({ type: "pong" });
    else this.close(closeCodes.badFrame);
    this.heard();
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

export function serveSockets(server: Server, hub: Hub): Disposable {
  const sockets = new Set<Socket>();
  const options = {
    noServer: true,
    path: apiPrefix + realtimePath,
    maxPayload: realtimeLimits.frameBytes,
    clientTracking: false,
    closeTimeout: 2 * SECOND,
  };
  const upgrades = new WebSocketServer(options);

  function accept(ws: WebSocket): void {
    const socket = new Socket(ws, hub);
    const heard = (): void => socket.heard();
    sockets.add(socket);
    ws.on("message", (data) => socket.received(data))
      .on("ping", heard)
      .on("pong", heard);
    // A protocol fault is the client's, and `ws` closes the socket itself.
    ws.on("error", heard);
    ws.on("close", () => {
      sockets.delete(socket);
      void socket.closed();
    });
  }
  server.on("upgrade", (request, stream, head) =>
    upgrades.handleUpgrade(request, stream, head, accept),
  );

  const sweep = setInterval(() => {
    const now = Date.now();
    for (const socket of sockets) socket.checkAlive(now);
  }, 5 * SECOND);

  return {
    [Symbol.dispose](): void {
      clearInterval(sweep);
      upgrades.close();
      for (const socket of sockets) socket.close(closeCodes.goingAway);
    },
  };
}

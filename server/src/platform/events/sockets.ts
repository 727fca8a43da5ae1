import type { IncomingMessage, Server } from "node:http";
import { closeCodes, realtimeLimits, realtimePath } from "@orbit/contract/events";
import { apiPrefix } from "@orbit/contract/route";
import { SECOND } from "@orbit/contract/time";
import { type WebSocket, WebSocketServer } from "ws";
import type { Context } from "../context.ts";
import type { Hub } from "./hub.ts";
import { Socket } from "./socket.ts";
import { createSocketCalls } from "./socket-calls.ts";

export function serveSockets(server: Server, context: Context, hub: Hub): Disposable {
  const answer = createSocketCalls(context);
  const sockets = new Set<Socket>();
  const options = {
    noServer: true,
    path: apiPrefix + realtimePath,
    maxPayload: realtimeLimits.frameBytes,
    clientTracking: false,
    closeTimeout: 2 * SECOND,
  };
  const upgrades = new WebSocketServer(options);

  function accept(ws: WebSocket, { socket: stream }: IncomingMessage): void {
    const socket = new Socket(ws, stream, hub, answer);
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

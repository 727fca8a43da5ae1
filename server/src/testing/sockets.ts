import { once } from "node:events";
import { realtimePath, type ServerFrame } from "@orbit/contract/events";
import { apiPrefix } from "@orbit/contract/route";
import { vi } from "vitest";
import { WebSocket } from "ws";

export interface TestSocket {
  readonly ws: WebSocket;
  readonly frames: ServerFrame[];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  /** Waits for the first frame of this type that it has not returned yet. */
  next<Type extends ServerFrame["type"]>(type: Type): Promise<Extract<ServerFrame, { type: Type }>>;
}

/** Opens a socket and sends its first frame. */
export async function openSocket(serverUrl: string, hello: unknown): Promise<TestSocket> {
  const ws = new WebSocket(serverUrl.replace("http", "ws") + apiPrefix + realtimePath);
  const frames: ServerFrame[] = [];
  const returned = new Set<ServerFrame>();
  ws.on("message", (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => ws.on("close", resolve).on("error", () => {}));
  await once(ws, "open");
  ws.send(JSON.stringify(hello));
  return {
    ws,
    frames,
    closed,
    next: <Type extends ServerFrame["type"]>(type: Type) =>
      vi.waitFor(
        () => {
          const frame = frames.find(
            (candidate) => candidate.type === type && !returned.has(candidate),
          );
          if (!frame) throw new Error(`No ${type} frame among ${JSON.stringify(frames)}`);
          returned.add(frame);
          return frame as Extract<ServerFrame, { type: Type }>;
        },
        { timeout: 10_000, interval: 5 },
      ),
  };
}

/** A member's socket, once it has caught up from `after`. */
export async function listen(
  member: { token: string; server: { url: string } },
  after?: number,
): Promise<TestSocket> {
  const socket = await openSocket(member.server.url, { token: member.token, after });
  await socket.next("ready");
  return socket;
}

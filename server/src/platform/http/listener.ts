import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { SECOND } from "@orbit/contract/time";
import type { Hono } from "hono";
import { OperatorError } from "../operator-error.ts";
import type { Settings } from "../settings.ts";

/** Under the 30 seconds after which container platforms kill a process. */
const DRAIN_MS = 20 * SECOND;
/** Longer than a proxy keeps an idle connection, so that it never reuses one that is closing. */
const KEEP_ALIVE_MS = 125 * SECOND;

export interface Listener extends AsyncDisposable {
  readonly server: Server;
  readonly url: string;
}

function securityHeaders({ ORBIT_PUBLIC_URL }: Settings): Map<string, string> {
  const headers = new Map([
    ["x-content-type-options", "nosniff"],
    // An invitation's code is in its address.
    ["referrer-policy", "no-referrer"],
    ["cross-origin-resource-policy", "same-origin"],
  ]);
  if (ORBIT_PUBLIC_URL?.startsWith("https:")) {
    headers.set("strict-transport-security", "max-age=31536000");
  }
  return headers;
}

function explain(error: NodeJS.ErrnoException, { ORBIT_HOST, ORBIT_PORT }: Settings): string {
  if (error.code === "EADDRINUSE")
    return `Port ${ORBIT_PORT} is in use. Choose another with --port.`;
  if (error.code === "EACCES")
    return `This user may not use port ${ORBIT_PORT}. Choose another with --port.`;
  return `Cannot listen on ${ORBIT_HOST} (${error.code}). Give --host an address of this machine.`;
}

/** Stops taking connections, and gives the requests in flight time to finish. */
async function drain(server: Server): Promise<void> {
  using _sweep = setInterval(() => server.closeIdleConnections(), 50);
  using _deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await server[Symbol.asyncDispose]();
}

export async function listen(app: Hono, settings: Settings): Promise<Listener> {
  const answer = getRequestListener(app.fetch);
  const headers = securityHeaders(settings);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    response.setHeaders(headers);
    if (!server.listening) response.setHeader("connection", "close");
    void answer(request, response);
  });
  await once(server.listen(settings.ORBIT_PORT, settings.ORBIT_HOST), "listening").catch(
    (cause) => {
      throw new OperatorError(explain(cause, settings), { cause });
    },
  );
  const { address, family, port } = server.address() as AddressInfo;
  const url = `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;
  return { server, url, [Symbol.asyncDispose]: () => drain(server) };
}

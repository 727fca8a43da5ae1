import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { type RunningServer, type ServerOptions, startServer } from "../server.ts";

const isBundled = import.meta.url.endsWith(".js");
const webRoot = fileURLToPath(
  new URL(isBundled ? "../web" : "../../../app/dist/web", import.meta.url),
);

/** Serves the API and the web app until a signal asks it to stop, and then drains. */
export async function runServer(
  options: ServerOptions,
  announce: (server: RunningServer) => void,
): Promise<void> {
  await using server = await startServer({ ...(existsSync(webRoot) && { webRoot }), ...options });
  const stopping = Promise.withResolvers<NodeJS.Signals>();
  // Ctrl-C arrives from the terminal, npm and the launcher alike, so a repeat means nothing more.
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, stopping.resolve);
  announce(server);
  server.context.log.info({ signal: await stopping.promise }, "stopping");
}

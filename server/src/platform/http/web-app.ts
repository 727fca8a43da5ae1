import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

/** The app's web build. Any other path is one of its screens, so it gets the page itself. */
export function createWebApp(root: string): Hono {
  return new Hono().get("*", serveStatic({ root }), serveStatic({ root, path: "index.html" }));
}

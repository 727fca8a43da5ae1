import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

/** Files under these have a hash of their content in their name. */
const HASHED = /^\/(_expo\/static|assets)\//;

const POLICY = [
  "default-src 'self'",
  // Photos are fetched with the member's token, and shown or resized from memory.
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  // React Native for Web writes its style sheets at run time.
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join("; ");

/** The app's web build. Any other path is one of its screens, so it gets the page itself. */
export function createWebApp(root: string): Hono {
  return new Hono().get(
    "*",
    (exchange, next) => {
      const lasts = HASHED.test(exchange.req.path);
      exchange.header("cache-control", lasts ? "public, max-age=31536000, immutable" : "no-cache");
      exchange.header("content-security-policy", POLICY);
      exchange.header("cross-origin-opener-policy", "same-origin");
      return next();
    },
    serveStatic({ root, precompressed: true }),
    async (exchange, next) =>
      HASHED.test(exchange.req.path)
        ? exchange.text("Not found", 404, { "cache-control": "no-store" })
        : next(),
    serveStatic({ root, path: "index.html", precompressed: true }),
  );
}

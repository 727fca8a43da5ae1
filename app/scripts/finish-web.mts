// The steps after `expo export`: the service worker, and compressed copies for the server to send.
import { glob, readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { generateSW } from "workbox-build";

const build = "dist/web";

const { warnings } = await generateSW({
  swDest: `${build}/sw.js`,
  globDirectory: build,
  globPatterns: ["index.html", "favicon.svg", "_expo/**/*.{js,css}", "assets/**/*.ttf"],
  globIgnores: [],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: "/index.html",
  // The API, and anything that names a file, is no screen of the app.
  navigateFallbackDenylist: [/^\/v1\//, /^\/(health|ready|metrics)/, /^[^?]*\.\w+(\?|$)/],
  // A new build takes over at once, and is what the next page load gets.
  skipWaiting: true,
  clientsClaim: true,
  importScripts: ["/sw-notifications.js"],
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));

for await (const path of glob(`${build}/{_expo,assets}/**/*.{js,css,ttf}`)) {
  const bytes = await readFile(path);
  const [zipped, brotli] = await Promise.all([
    promisify(gzip)(bytes, { level: 9 }),
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  ]);
  await Promise.all([writeFile(`${path}.gz`, zipped), writeFile(`${path}.br`, brotli)]);
}

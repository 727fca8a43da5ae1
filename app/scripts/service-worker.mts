import { generateSW } from "workbox-build";

/** Adds the worker that keeps a web build, and never an API reply, for use with no network. */
export async function writeServiceWorker(build: string): Promise<void> {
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
    runtimeCaching: [
      {
        urlPattern: /\/_expo\/static\//,
        handler: "CacheFirst",
        options: { cacheName: "last-build" },
      },
    ],
    importScripts: ["/sw-notifications.js", "/sw-last-build.js"],
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

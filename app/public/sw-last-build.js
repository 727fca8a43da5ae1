// Part of the service worker. A page that is open when a new build takes over still asks for its own
// build's lazy scripts, which the server no longer has.

self.addEventListener("install", (event) => event.waitUntil(keepLastBuild()));

async function keepLastBuild() {
  await caches.delete("last-build");
  const names = await caches.keys();
  const kept = await caches.open("last-build");
  for (const name of names) {
    const cache = await caches.open(name);
    for (const request of await cache.keys())
      if (request.url.includes("/_expo/static/"))
        await kept.put(request, await cache.match(request));
  }
}

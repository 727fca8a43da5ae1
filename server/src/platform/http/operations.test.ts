import { mkdirSync, mkdtempDisposableSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { expect, test } from "vitest";
import { startTestServer } from "#testing/test-server";

const token = "a-token-for-prometheus";

test("health and readiness are public", async () => {
  const { url } = await startTestServer();
  for (const path of ["/healthz", "/readyz"]) expect((await fetch(url + path)).status).toBe(200);
});

test("metrics do not exist until the operator sets a token", async () => {
  const { url } = await startTestServer();
  expect((await fetch(`${url}/metrics`)).status).toBe(404);
});

test("metrics need that token, and name routes but no member", async () => {
  const server = await startTestServer({ environment: { ORBIT_METRICS_TOKEN: token } });
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  await ana.call(profileRoutes.person, { params: { id: ben.id } }).catch(() => {});
  const read = (bearer: string) =>
    fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${bearer}` } });

  expect((await fetch(`${server.url}/metrics`)).status).toBe(401);
  expect((await read(ana.token)).status).toBe(401);
  const metrics = await (await read(token)).text();
  expect(metrics).toContain('_count{method="GET",route="/v1/people/:id",status="404"} 1');
  expect(metrics).toMatch(/^orbit_event_cursor \d+$/m);
  expect(metrics).not.toContain(ben.id);
});

test("browsers are held to HTTPS only when the public address uses it", async () => {
  const plain = await startTestServer();
  const secure = await startTestServer({
    environment: { ORBIT_PUBLIC_URL: "https://orbit.example" },
  });
  const headersOf = async ({ url }: { url: string }) => (await fetch(`${url}/v1/me`)).headers;
  expect((await headersOf(plain)).get("strict-transport-security")).toBeNull();
  expect(Object.fromEntries(await headersOf(secure))).toMatchObject({
    "strict-transport-security": "max-age=31536000",
    "x-content-type-options": "nosniff",
    "referrer-policy": "no-referrer",
  });
});

test("hashed files are compressed and kept for a year, and the page is always checked", async () => {
  using folder = mkdtempDisposableSync(join(tmpdir(), "orbit-test-"));
  const webRoot = folder.path;
  mkdirSync(join(webRoot, "_expo/static"), { recursive: true });
  writeFileSync(join(webRoot, "index.html"), "the page");
  writeFileSync(join(webRoot, "_expo/static/app-1.js"), "the script");
  writeFileSync(join(webRoot, "_expo/static/app-1.js.br"), brotliCompressSync("the script"));
  const { url } = await startTestServer({ webRoot });

  const script = await fetch(`${url}/_expo/static/app-1.js`, {
    headers: { "accept-encoding": "br" },
  });
  expect(script.headers.get("content-encoding")).toBe("br");
  expect(script.headers.get("cache-control")).toContain("immutable");
  expect(await script.text()).toBe("the script");

  const screen = await fetch(`${url}/people/someone`);
  expect(screen.headers.get("cache-control")).toBe("no-cache");
  expect(screen.headers.get("content-security-policy")).toContain("default-src 'self'");
  expect(await screen.text()).toBe("the page");

  const gone = await fetch(`${url}/_expo/static/app-0.js`);
  expect([gone.status, gone.headers.get("cache-control")]).toEqual([404, "no-store"]);
});

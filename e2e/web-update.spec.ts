import { once } from "node:events";
import { cp, glob, readFile, rename, rm, writeFile } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import { basename, join } from "node:path";
import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { proxy } from "hono/proxy";
import { writeServiceWorker } from "../app/scripts/service-worker.mts";
import { createWebApp } from "../server/src/platform/http/web-app.ts";
import { field, press } from "./support/sign-in.ts";
import { expect, test } from "./support/test.ts";

const NEW_HASH = "f".repeat(32);
const renamed = (text: string) => text.replaceAll(/-[0-9a-f]{32}\.js/g, `-${NEW_HASH}.js`);
const filesIn = (build: string, pattern: string) => Array.fromAsync(glob(join(build, pattern)));

/** As an upgrade does, this gives every script a new name and leaves none under its old one. */
async function rebuild(build: string) {
  for (const file of await filesIn(build, "**/*.{br,gz}")) await rm(file);
  for (const file of await filesIn(build, "{index.html,_expo/**/*.js}")) {
    await writeFile(file, renamed(await readFile(file, "utf8")));
    await rename(file, renamed(file));
  }
  await writeServiceWorker(build);
}

test("a new build takes over, works offline, and breaks no page that is open", async ({
  newContext,
  server,
}) => {
  const build = test.info().outputPath("web");
  await cp(join(import.meta.dirname, "../app/dist/web"), build, { recursive: true });
  const site = new Hono()
    .all("/v1/*", ({ req }) => proxy(server.url + req.path, req))
    .route("/", createWebApp(build));
  const front = serve({ fetch: site.fetch, hostname: "127.0.0.1", port: 0 });
  await once(front, "listening");
  await using _front = front;
  const baseURL = `http://127.0.0.1:${(front.address() as AddressInfo).port}`;
  await using context = await newContext({ baseURL, serviceWorkers: "allow" });
  const page = await context.newPage();
  await page.goto("/sign-in/phone");
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);

  await rebuild(build);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await page.waitForFunction((old) => {
    const { controller } = navigator.serviceWorker;
    return controller !== old && controller?.state === "activated";
  }, oldWorker);

  // Reading a number takes a script that is loaded only now.
  await field(page, "Phone number").fill("911");
  await press(page, "Send code");
  await expect(page.getByText("That isn't a phone number")).toBeVisible();

  await context.setOffline(true);
  await page.reload();
  await expect(field(page, "Phone number")).toBeVisible();
  await expect(page.locator(`script[src*="${NEW_HASH}"]`)).not.toHaveCount(0);
  const [lazyScript] = await filesIn(build, "_expo/**/number-rules-*.js");
  await page.addScriptTag({ url: `/_expo/static/js/web/${basename(lazyScript!)}` });
});

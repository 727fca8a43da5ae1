// `npm run screenshots`: every screen in every state, light and dark, at three widths, on one page.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { type BrowserContext, chromium } from "@playwright/test";
import configuration from "../../playwright.config.ts";
import { People } from "../support/people.ts";
import { Server } from "../support/server.ts";
import { type Screen, screensOf } from "./screens.ts";

const { values: wanted } = parseArgs({
  options: {
    out: { type: "string", default: "test-results/screens" },
    screens: { type: "string" },
    states: { type: "string", default: "loaded,loading,empty,error,offline" },
    widths: { type: "string", default: "320,412,1280" },
  },
});

/** Every call but those that the app needs to know who is signed in. */
const SCREEN_CALLS = /\/v1\/(?!me$|config$)/;

await using demo = await Server.start({ command: "demo" });
await using browser = await chromium.launch(configuration.use?.launchOptions);
mkdirSync(wanted.out, { recursive: true });

async function take(screen: Screen, state: string): Promise<string[]> {
  if (state === "empty" && !screen.emptyAs) return [];
  await using contexts = new AsyncDisposableStack();
  const people = new People(demo, async (options): Promise<BrowserContext> => {
    const context = contexts.use(
      await browser.newContext({
        ...options,
        locale: "en-US",
        reducedMotion: "reduce",
        serviceWorkers: "block",
      }),
    );
    if (state === "loading") await context.route(SCREEN_CALLS, () => {});
    if (state === "error")
      await context.route(SCREEN_CALLS, (route) => route.fulfill({ status: 500 }));
    return context;
  });
  const member = state === "empty" ? screen.emptyAs : screen.as;
  const page = await (member
    ? people.withBrowser(member).open(screen.path)
    : people.visit(screen.path));
  // An error shows only after the app's own retries.
  await page.waitForTimeout(state === "error" ? 8000 : 1500);
  if (state === "offline") await page.context().setOffline(true);

  const files = [];
  for (const width of wanted.widths.split(",").map(Number)) {
    await page.setViewportSize({ width, height: width < 400 ? 640 : 860 });
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(400);
      const file = `${screen.name}-${state}-${width}-${colorScheme}.png`;
      await page.screenshot({ path: join(wanted.out, file) });
      files.push(file);
    }
  }
  return files;
}

let html =
  '<!doctype html><meta charset="utf-8"><title>Screens</title><body style="font-family: sans-serif; background: #888">';
for (const screen of await screensOf(demo)) {
  if (wanted.screens && !wanted.screens.split(",").includes(screen.name)) continue;
  console.error(screen.name);
  const rows = await Promise.all(wanted.states.split(",").map((state) => take(screen, state)));
  const images = rows.map((files) =>
    files
      .map(
        (file) => `<img src="${file}" alt="${file}" title="${file}" height="400" loading="lazy">`,
      )
      .join(" "),
  );
  html += `<h2>${screen.name}</h2>${images.map((row) => `<p>${row}</p>`).join("")}`;
}
writeFileSync(join(wanted.out, "index.html"), html);
console.log(join(wanted.out, "index.html"));

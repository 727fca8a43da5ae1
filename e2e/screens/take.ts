// `npm run screenshots`: every screen in every state, light and dark, at three widths, on one page.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { chromium, type Page } from "@playwright/test";
import configuration from "../../playwright.config.ts";
import { controlOf, perform, type Step, wordsOf } from "../accessibility/steps.ts";
import { OPENS } from "../accessibility/stops.ts";
import { People } from "../support/people.ts";
import { Server } from "../support/server.ts";
import { emptiesOf } from "./empties.ts";
import { extremesOf } from "./extremes.ts";
import { type Screen, screensOf } from "./screens.ts";
import { STATES, watchCalls } from "./states.ts";

const { values: wanted } = parseArgs({
  options: {
    out: { type: "string", default: "test-results/screens" },
    screens: { type: "string" },
    states: { type: "string" },
    widths: { type: "string", default: "320,412,1280" },
    height: { type: "string" },
  },
});

function chosen(option: "screens" | "states", known: string[]): string[] {
  const names = wanted[option]?.split(",") ?? known;
  const unknown = names.filter((name) => !known.includes(name));
  if (unknown.length > 0) throw new Error(`--${option} takes ${known.join(", ")}, not ${unknown}`);
  return names;
}

const states = chosen("states", Object.keys(STATES));
await using servers = new AsyncDisposableStack();
await using browser = await chromium.launch(configuration.use?.launchOptions);
mkdirSync(wanted.out, { recursive: true });

type Scene = Screen & { people: People };

/** Each set of screens has its own server, so that none shows in another's moderation queue. */
async function stage(list: typeof screensOf, command?: "demo"): Promise<Scene[]> {
  const server = servers.use(await Server.start({ command }));
  const people = new People(server, (options) =>
    browser.newContext({
      ...options,
      viewport: { width: 412, height: 860 },
      locale: "en-US",
      reducedMotion: "reduce",
      serviceWorkers: "block",
    }),
  );
  return (await list(server)).map((screen) => ({ ...screen, people }));
}

const usual = await stage(screensOf, "demo");
const special: Record<string, Scene[]> = {
  empty: [
    ...usual.flatMap((scene) => (scene.emptyAs ? { ...scene, as: scene.emptyAs } : [])),
    ...(states.includes("empty") ? await stage(emptiesOf) : []),
  ],
  extreme: states.includes("extreme") ? await stage(extremesOf) : [],
};

/** Gives the pictures as a part of the page. */
async function photograph(page: Page, title: string): Promise<string> {
  let images = "";
  for (const width of wanted.widths.split(",").map(Number)) {
    const height = Number(wanted.height ?? (width < 400 ? 640 : 860));
    await page.setViewportSize({ width, height });
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(400);
      const file = `${title}-${width}-${colorScheme}.png`;
      await page.screenshot({ path: join(wanted.out, file) });
      images += `<a href="${file}"><img src="${file}" alt="${file}" height="400" loading="lazy"></a> `;
    }
  }
  return `<h3>${title}</h3><p>${images}</p>`;
}

/** Given `steps`, it takes a picture after each of them, in place of one of the screen. */
async function take(name: string, state: string, steps?: Step[]): Promise<string> {
  const scene = (special[state] ?? usual).find((one) => one.name === name);
  if (!scene) return "";
  const { people, as, path } = scene;
  const page = await (as
    ? people.withBrowser(as).open("about:blank")
    : people.visit("about:blank"));
  await using _context = page.context();
  const answered = watchCalls(page);
  await scene.beforeLoad?.(page);
  await STATES[state]?.beforeLoad?.(page);
  await page.goto(path);
  await page.getByRole("main").first().waitFor();
  await answered();
  await STATES[state]?.afterLoad?.(page);
  if (!steps) return await photograph(page, `${name}-${state}`);

  let pictures = "";
  let title = `${name}-${state}`;
  for (const step of steps) {
    await perform(step, controlOf(page, step));
    await answered();
    title += `-${wordsOf(step).toLowerCase().replaceAll(/\W/g, "-")}`;
    pictures += await photograph(page, title);
  }
  return pictures;
}

const names = new Set([usual, ...Object.values(special)].flat().map(({ name }) => name));
let html =
  '<!doctype html><meta charset="utf-8"><title>Screens</title><body style="font-family: sans-serif; background: #aaa">';
for (const name of chosen("screens", [...names])) {
  console.error(name);
  const rows = await Promise.all(
    states.flatMap((state) =>
      state === "opened"
        ? (OPENS[name] ?? []).map((steps) => take(name, state, steps))
        : take(name, state),
    ),
  );
  html += `<h2>${name}</h2>${rows.join("")}`;
}
writeFileSync(join(wanted.out, "index.html"), html);
console.log(join(wanted.out, "index.html"));

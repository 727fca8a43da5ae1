import type { BrowserContextOptions, JSHandle, Locator, Page } from "@playwright/test";
import { PSEUDO_LOCALE, pseudoTranslate } from "../../app/src/i18n/pseudo.ts";
import { type Screen, screensOf } from "../screens/screens.ts";
import { STATES } from "../screens/states.ts";
import type { Server } from "../support/server.ts";
import { expect, test } from "../support/test.ts";
import { controlOf, perform, wordsOf } from "./steps.ts";
import { OPENS } from "./stops.ts";

/** The screens are shared among this many tests, so that workers can take them side by side. */
const PARTS = 4;

interface Tour {
  options: BrowserContextOptions;
  /** Called before a page loads. Gives the check to run on each thing that the page shows. */
  inspector(page: Page): (stop: string) => Promise<void>;
}

async function everyScreen(demo: Server): Promise<(Screen & { state?: string })[]> {
  const screens = await screensOf(demo);
  const empty = screens
    .filter(({ emptyAs }) => emptyAs)
    .map(({ name, path, emptyAs }) => ({ name: `${name}-empty`, path, as: emptyAs }));
  const troubled = ["error", "offline"].flatMap((state) =>
    screens
      .filter(({ name }) => ["orbit", "stranger"].includes(name))
      .map((screen) => ({ ...screen, name: `${screen.name}-${state}`, state })),
  );
  return [...screens, ...empty, ...troubled];
}

/** Takes each run of steps, and sees that a sheet takes focus and gives it back. */
async function openEach(
  page: Page,
  screen: string,
  locale: unknown,
  check: (stop: string) => unknown,
) {
  const translate = locale === PSEUDO_LOCALE ? pseudoTranslate : undefined;
  // Of a dialog and the sheet beneath it, only the dialog has the role.
  const layers = page.locator("[aria-modal=true]");

  for (const run of OPENS[screen] ?? []) {
    /** The control that opened each layer. A sheet that comes up by itself has none. */
    const openers: JSHandle[] = [];
    let stop = screen;
    for (const step of run) {
      const control = controlOf(page, step, translate);
      await expect(control).toBeEnabled();
      openers[await layers.count()] = await control.evaluateHandle((self) => self);
      await perform(step, control);
      stop += ` › ${wordsOf(step)}`;
      await check(stop);
    }
    const beneath = (await layers.count()) - 1;
    if (beneath < 0) continue;
    await expectFocusHeld(page, page.getByRole("dialog"));
    await page.keyboard.press("Escape");
    await expect(layers).toHaveCount(beneath);
    const opener = openers[beneath];
    if (!opener) continue;
    await expect.soft
      .poll(() => opener.evaluate((self) => self === document.activeElement), {
        message: `focus returns from ${stop}`,
      })
      .toBe(true);
  }
}

async function expectFocusHeld(page: Page, dialog: Locator): Promise<void> {
  const focused = dialog.locator(":focus");
  await expect(focused).toHaveCount(1);
  const stops = await dialog.locator("[tabindex='0'], button, input, textarea").count();
  for (const key of ["Shift+Tab", "Shift+Tab", ...Array(stops + 2).fill("Tab")]) {
    await page.keyboard.press(key);
    await expect(focused).toHaveCount(1);
  }
}

/** Runs in the page. A spinner at the far end of a list waits to be scrolled to, and does not count. */
async function spinnersInView(): Promise<number> {
  await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
  return [...document.querySelectorAll("[role=progressbar]:not([aria-valuenow])")].filter(
    (spinner) =>
      spinner.checkVisibility({ visibilityProperty: true }) &&
      spinner.getBoundingClientRect().top < innerHeight,
  ).length;
}

/** Waits until the page has what it asked the server for, and has drawn it. */
function watchLoading(page: Page): () => Promise<void> {
  const waiting = new Set<unknown>();
  page.on("request", (request) => waiting.add(request));
  page.on("requestfinished", (request) => waiting.delete(request));
  page.on("requestfailed", (request) => waiting.delete(request));
  return async () => {
    await expect(page.getByRole("main").first()).toBeVisible();
    await expect
      .poll(
        async () => (await page.evaluate(spinnersInView)) + waiting.size,
        "things still loading",
      )
      .toBe(0);
  };
}

/** Declares the tests that take an inspector through every screen, sheet and dialog of the demo. */
export function tour(title: string, { options, inspector }: Tour): void {
  for (let part = 0; part < PARTS; part++) {
    test(`${title} (${part + 1} of ${PARTS})`, async ({ privateServer }) => {
      test.slow();
      const { server, people } = await privateServer({ command: "demo" });
      const screens = await everyScreen(server);
      expect(screens.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(OPENS)));
      const context = { reducedMotion: "reduce", ...options } as const;

      const share = screens.filter((_, index) => index % PARTS === part);
      for (const { name, path, as, beforeLoad, state = "loaded" } of share) {
        await test.step(name, async () => {
          const page = await (as
            ? people.withBrowser(as).open("about:blank", context)
            : people.visit("about:blank", context));
          const inspect = inspector(page);
          const loaded = watchLoading(page);
          const check = (stop: string) => loaded().then(() => inspect(stop));
          await beforeLoad?.(page);
          await STATES[state]?.beforeLoad?.(page);
          await page.goto(path);
          await loaded();
          await STATES[state]?.afterLoad?.(page);
          await check(name);
          await openEach(page, name, options.locale, check);
          await page.context().close();
        });
      }
    });
  }
}

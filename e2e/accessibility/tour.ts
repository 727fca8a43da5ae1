import type { BrowserContextOptions, Locator, Page } from "@playwright/test";
import { PSEUDO_LOCALE, pseudoTranslate } from "../../app/src/i18n/pseudo.ts";
import { type Screen, screensOf } from "../screens/screens.ts";
import { STATES } from "../screens/states.ts";
import type { Server } from "../support/server.ts";
import { expect, test } from "../support/test.ts";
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

/** Presses each run of controls by keyboard, and sees that a sheet takes focus and gives it back. */
async function openEach(
  page: Page,
  screen: string,
  locale: unknown,
  check: (stop: string) => unknown,
) {
  const translate = (words: string) => (locale === PSEUDO_LOCALE ? pseudoTranslate(words) : words);
  const dialog = page.getByRole("dialog");
  function control(words: string): Locator {
    const name = new RegExp(`^\u2068?(${words}|${translate(words)})`);
    return page.getByRole("button", { name }).or(page.getByRole("tab", { name })).last();
  }

  for (const run of OPENS[screen] ?? []) {
    let opener = await page.evaluateHandle(() => document.activeElement);
    for (const words of run) {
      if (!(await dialog.count())) opener = await control(words).evaluateHandle((self) => self);
      await expect(control(words)).toBeEnabled();
      await control(words).press("Enter");
      await check(`${screen} › ${words}`);
    }
    if (!(await dialog.count())) continue;
    await expectFocusHeld(page, dialog);
    await page.keyboard.press("Escape");
    await expect(dialog).toHaveCount(0);
    await expect.soft
      .poll(() => opener.evaluate((self) => self === document.activeElement), {
        message: `focus returns from ${screen} › ${run.join(" › ")}`,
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
      for (const { name, path, as, state = "loaded" } of share) {
        await test.step(name, async () => {
          const page = await (as
            ? people.withBrowser(as).open("about:blank", context)
            : people.visit("about:blank", context));
          const inspect = inspector(page);
          const loaded = watchLoading(page);
          const check = (stop: string) => loaded().then(() => inspect(stop));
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

import type { Page } from "@playwright/test";
import { composerIn, pair, say } from "../support/chat-screen.ts";
import { goLive } from "../support/live.ts";
import { button, cards } from "../support/orbit.ts";
import { press } from "../support/sign-in.ts";
import { expect, test } from "../support/test.ts";

test("a new message is announced, in its chat and on any other screen", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  const page = await ana.open(chat);
  await goLive(page);
  await expect(composerIn(page)).toBeVisible();
  await say(ben, ana, "Lunch?");
  await expect(page.getByRole("status", { name: "New messages" })).toHaveText("Ben: Lunch?");

  await press(page, "Back");
  await expect(page.getByRole("tab", { name: "Orbit" })).toBeVisible();
  await say(ben, ana, "At one");
  await expect(page.locator("[aria-live=polite]", { hasText: "At one" })).toContainText("Ben");
});

/** Runs in the page, and keeps the name of each animation, transition and smooth scroll that starts. */
function recordMotion(): void {
  const moved: string[] = [];
  Object.assign(window, { moved });
  addEventListener("animationstart", () => moved.push("animation"), true);
  addEventListener("transitionrun", ({ propertyName }) => moved.push(propertyName), true);
  const { scroll } = Element.prototype;
  Element.prototype.scroll = function (this: Element, options: ScrollToOptions) {
    if (options.behavior === "smooth") moved.push("scroll");
    Reflect.apply(scroll, this, [options]);
  } as typeof scroll;
}

const motionIn = (page: Page) => page.evaluate<string[]>("[...new Set(moved)].sort()");

for (const [reducedMotion, expected] of [
  ["no-preference", expect.arrayContaining(["animation", "opacity", "scroll", "transform"])],
  ["reduce", []],
] as const) {
  test(`photos, sheets, spinners and toasts follow the motion setting "${reducedMotion}"`, async ({
    people,
  }) => {
    const { ana } = await pair(people);
    const page = await ana.open("about:blank", { reducedMotion });
    await page.addInitScript(recordMotion);
    await page.goto("/");

    await cards(page, "Ben").click();
    await press(page, "Next photo");
    await expect(page.getByRole("img", { name: "Photo 2 of 4" })).toBeInViewport({ ratio: 0.9 });
    await press(page, "More options for Ben");
    await press(page, "Block");
    await button(page.getByRole("dialog", { name: "Block Ben?" }), "Block").click();
    await expect(page.getByText("Blocked Ben")).toBeVisible();

    const refresh = Promise.withResolvers<void>();
    await page.route("**/v1/orbit*", (route) => refresh.promise.then(() => route.continue()));
    await press(page, "Refresh");
    await expect(button(page, "Refresh").getByRole("progressbar")).toBeVisible();
    refresh.resolve();

    await expect.poll(() => motionIn(page)).toEqual(expected);
  });
}

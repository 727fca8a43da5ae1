import type { Locator } from "@playwright/test";
import { composerIn, pair } from "./support/chat-screen.ts";
import { addNotch, NOTCH } from "./support/notch.ts";
import { button } from "./support/orbit.ts";
import { expect, test } from "./support/test.ts";

async function expectClear(control: Locator): Promise<void> {
  const { height } = control.page().viewportSize()!;
  await expect(async () => {
    const box = (await control.boundingBox())!;
    expect(box.y).toBeGreaterThanOrEqual(NOTCH.top);
    expect(box.y + box.height).toBeLessThanOrEqual(height - NOTCH.bottom);
  }).toPass({ timeout: 20_000 });
}

test("headers, tabs, sheets and the composer clear the notch and the home bar", async ({
  people,
}) => {
  const { ana, chat } = await pair(people);
  const page = await ana.open("about:blank");
  await addNotch(page);
  await page.goto("/");
  await expectClear(button(page, "Filter"));
  await expectClear(page.getByRole("tab", { name: "Orbit" }));
  await button(page, "Filter").click();
  await expectClear(button(page, "Show everyone"));

  await page.goto(chat);
  await expectClear(button(page, "Back"));
  await expectClear(composerIn(page));
});

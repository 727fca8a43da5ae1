import type { Locator, Page } from "@playwright/test";
import sharp from "sharp";
import { expect } from "../support/test.ts";

const MOST_STOPS = 80;
const RING_MARGIN = 6;

/** The share of the focused control's outline that shows on screen. A text box shows its caret instead. */
async function ringShown(page: Page): Promise<number> {
  const control = await page.locator(":focus").elementHandle();
  const { x, y, width, height } = (await control!.boundingBox())!;
  const clip = {
    x: x - RING_MARGIN,
    y: y - RING_MARGIN,
    width: width + 2 * RING_MARGIN,
    height: height + 2 * RING_MARGIN,
  };
  async function pixels(outlineStyle: string): Promise<Buffer> {
    await control!.evaluate((self, value) => {
      for (const wearer of [self, self.parentElement!]) wearer.style.outlineStyle = value;
    }, outlineStyle);
    return sharp(await page.screenshot({ clip }))
      .greyscale()
      .raw()
      .toBuffer();
  }
  const [bare, ringed] = [await pixels("none"), await pixels("")];
  const changed = ringed.filter((shade, index) => Math.abs(shade - bare[index]!) > 48).length;
  return changed / (4 * (width + height));
}

/** A person with no pointer. Each control that Tab stops at must show a focus ring. */
export class Keyboard {
  readonly #page: Page;
  readonly #ringed = new Set<string>();

  constructor(page: Page) {
    this.#page = page;
  }

  async tab(key: "Tab" | "Shift+Tab" = "Tab"): Promise<void> {
    await this.#page.keyboard.press(key);
    const name = await this.#page.evaluate(() => {
      const control = document.querySelector(":focus:not(input, textarea)");
      return control && `${control.role}: ${control.ariaLabel ?? control.textContent.slice(0, 40)}`;
    });
    if (!name || this.#ringed.has(name)) return;
    this.#ringed.add(name);
    await expect.soft.poll(() => ringShown(this.#page), `ring of ${name}`).toBeGreaterThan(0.25);
  }

  async reach(control: Locator): Promise<void> {
    await expect(control).toBeEnabled();
    for (let stops = 0; stops < MOST_STOPS; stops++) {
      const key = await control.evaluate((self) => {
        const place = self.compareDocumentPosition(document.activeElement!);
        return place && (place === Node.DOCUMENT_POSITION_FOLLOWING ? "Shift+Tab" : "Tab");
      });
      if (!key) return;
      await this.tab(key);
    }
    throw new Error(`Tab never reached ${control}`);
  }

  async press(control: Locator, key = "Enter"): Promise<void> {
    await this.reach(control);
    await this.#page.keyboard.press(key);
  }

  async type(box: Locator, text: string): Promise<void> {
    await this.reach(box);
    await this.#page.keyboard.type(text);
  }
}

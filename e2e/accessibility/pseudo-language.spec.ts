import type { Page } from "@playwright/test";
import { PSEUDO_LOCALE } from "../../app/src/i18n/pseudo.ts";
import { expect } from "../support/test.ts";
import { TYPED } from "./stops.ts";
import { tour } from "./tour.ts";

/** The fields of a reply that a member or the operator wrote, which no translation touches. */
const WRITTEN =
  /(name|Name|Country)$|^(bio|status|activities|interests|pronouns|city|hometown|jobTitle|text|notes?|heading|paragraphs|email)$/;
/** The word that confirms a deletion is the API's, and the same in every language. */
const FIXED = ["DELETE"];

function writtenIn(value: unknown, key = ""): string[] {
  if (typeof value === "string") return WRITTEN.test(key) ? [value] : [];
  if (Array.isArray(value)) return value.flatMap((item) => writtenIn(item, key));
  return Object.entries(value ?? {}).flatMap(([name, item]) => writtenIn(item, name));
}

/** Each run of Latin text that is shown or spoken. `t` puts what it inserts between isolating marks. */
async function latinText(page: Page): Promise<string[]> {
  const texts = await page
    .locator("body *")
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .flatMap((element) => [
          ...["aria-label", "placeholder", "alt", "title"].map((name) =>
            element.getAttribute(name),
          ),
          ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : null)),
        ]),
    );
  return [await page.title(), ...texts]
    .flatMap((text) => text?.split(/[\u2068\u2069…]| · /) ?? [])
    .filter((text) => /[a-z]/i.test(text) && !text.startsWith("http"));
}

/** Text and controls that pass the side of the window or of what holds them, or are cut short by it. */
function overflowing(page: Page): Promise<string[]> {
  return page.locator("body *").evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .flatMap((element) => {
        const hasText = [...element.childNodes].some((node) => node instanceof Text);
        if (!hasText && !element.matches("[tabindex='0'], button, input, textarea")) return [];
        const { left, right } = element.getBoundingClientRect();
        const control = element.parentElement?.closest("button, [role=tab]");
        const frame = (control ?? document.body).getBoundingClientRect();
        const shortened = getComputedStyle(element).textOverflow === "ellipsis";
        const spills = hasText && !shortened && element.scrollWidth > element.clientWidth + 1;
        return left < frame.left - 1 || right > frame.right + 1 || spills
          ? `${element.ariaLabel ?? element.textContent}: ${left} to ${right}`
          : [];
      }),
  );
}

tour("in long, right-to-left text, nothing escapes translation or overflows at 320 points", {
  options: { locale: PSEUDO_LOCALE, viewport: { width: 320, height: 640 } },
  inspector(page) {
    const written = [...FIXED, ...TYPED];
    page.on("response", async (response) => {
      if (!response.headers()["content-type"]?.includes("json")) return;
      written.push(...writtenIn(await response.json().catch(() => null)));
    });
    const escaped = async () =>
      (await latinText(page)).filter((text) => !written.some((own) => own.startsWith(text)));

    return async (stop) => {
      await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
      await expect.soft.poll(escaped, `English in ${stop}`).toEqual([]);
      await expect.soft.poll(() => overflowing(page), `overflow in ${stop}`).toEqual([]);
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: `${process.env.SCREENSHOTS}/pseudo ${stop}.png` });
    };
  },
});

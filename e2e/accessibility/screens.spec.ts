import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { palettes } from "../../app/src/ui/tokens.ts";
import { expect } from "../support/test.ts";
import { tour } from "./tour.ts";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const CONTROLS = `button, input, textarea, a[href],
  [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]`;

/** Runs in the page. axe takes what is below the fold for hidden if a frame around its list clips. */
function unclipLists(): void {
  for (const list of document.querySelectorAll("div")) {
    if (getComputedStyle(list).overflowY !== "auto") continue;
    for (let frame = list.parentElement; frame; frame = frame.parentElement)
      if (getComputedStyle(frame).overflow === "hidden") frame.style.overflow = "visible";
  }
}

async function violations(page: Page): Promise<string[]> {
  await page.evaluate(unclipLists);
  // The default mode opens a second page for each run, which only pages with frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.withTags(WCAG_22_AA).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** A link within a sentence is as tall as its line, which WCAG allows. */
function smallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROLS).evaluateAll((controls) =>
    controls.flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const counts =
        control.checkVisibility({ visibilityProperty: true }) &&
        getComputedStyle(control).display !== "inline";
      return counts && Math.round(Math.min(width, height)) < 44
        ? `${control.ariaLabel ?? control.textContent}: ${width} by ${height}`
        : [];
    }),
  );
}

async function useScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  const channels = Buffer.from(palettes[colorScheme].background.slice(1), "hex").join(", ");
  await expect(page.getByRole("main").last()).toHaveCSS("background-color", `rgb(${channels})`);
}

tour("every screen and sheet meets WCAG 2.2 AA, light and dark, with 44-point targets", {
  options: { viewport: { width: 320, height: 900 } },
  inspector: (page) => async (stop) => {
    await expect.soft.poll(() => smallTargets(page), `targets of ${stop}`).toEqual([]);
    for (const scheme of ["light", "dark"] as const) {
      await useScheme(page, scheme);
      await expect.soft.poll(() => violations(page), `${stop}, ${scheme}`).toEqual([]);
    }
  },
});

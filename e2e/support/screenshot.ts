import { join } from "node:path";
import type { Page } from "@playwright/test";

/** Saves `NAME-light.png` and `NAME-dark.png` in the folder that `SCREENSHOTS` names, if it is set. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    // Lets photos fade in and sheets settle.
    await page.waitForTimeout(500);
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }
}

import type { Page } from "@playwright/test";

export const NOTCH = { top: 47, bottom: 34 };

/** Gives the page a phone's notch and home bar, from its next load. */
export async function addNotch(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: NOTCH });
}

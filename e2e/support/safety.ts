import { type ReportInput, safetyRoutes } from "@orbit/contract/api/safety";
import type { Locator, Page } from "@playwright/test";
import type { Member } from "./members.ts";
import { button } from "./orbit.ts";

export function dialog(page: Page, title: string): Locator {
  return page.getByRole("dialog", { name: title });
}

export async function openSetting(page: Page, name: string): Promise<void> {
  await page.goto(new URL("/settings", page.url()).href);
  await button(page, name).click();
}

/** Files a report through the API, and gives the `params` that name it. */
export function report(
  reporter: Member,
  target: Member,
  details: Partial<ReportInput> = {},
): Promise<{ id: string }> {
  const body = { targetId: target.id, reason: "spam", ...details } as const;
  return reporter.call(safetyRoutes.report, { body });
}

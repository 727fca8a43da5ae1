import type { Locator, Page } from "@playwright/test";

/** The grid's cards, whose names read "Ben, 31, Lisbon, Connected". */
export function cards(page: Page, firstName = "[^,]+"): Locator {
  return page.getByRole("button", { name: new RegExp(`^${firstName}, \\d+, `) });
}

/** The cards' first names in reading order, which a list that reuses its cells does not keep in the page. */
export function namesOnGrid(page: Page): Promise<string[]> {
  return cards(page).evaluateAll((elements) =>
    elements
      .map((element) => ({ box: element.getBoundingClientRect(), label: element.ariaLabel ?? "" }))
      .sort((one, other) => one.box.top - other.box.top || one.box.left - other.box.left)
      .map(({ label }) => label.split(",")[0] ?? ""),
  );
}

export function button(within: Page | Locator, name: string): Locator {
  return within.getByRole("button", { name, exact: true });
}

/** A row of the Requests tab or of Sent requests. */
export function row(page: Page, title: string): Locator {
  return page.getByRole("group", { name: title, exact: true });
}

export async function openTab(page: Page, name: "Orbit" | "Inbox"): Promise<void> {
  await page.getByRole("tab", { name: new RegExp(`^${name}`) }).click();
}

export async function openInbox(page: Page, tab: "Requests" | "Messages"): Promise<void> {
  await openTab(page, "Inbox");
  await page.getByRole("tab", { name: new RegExp(`^${tab}`) }).click();
}

export async function chooseFromMenu(page: Page, firstName: string, item: string): Promise<void> {
  await button(page, `More options for ${firstName}`).click();
  await page.getByRole("button", { name: item }).click();
}

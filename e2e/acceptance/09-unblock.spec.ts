import { safetyRoutes } from "@orbit/contract/api/safety";
import { pair } from "../support/chat-screen.ts";
import { button, cards, openTab } from "../support/orbit.ts";
import { expect, screenshot, shareContacts, test } from "../support/test.ts";

test("9. an unblocked contact is back in the orbit, and not connected", async ({ people }) => {
  const { ana, ben } = await pair(people);
  await shareContacts(ana, ben);
  await ana.call(safetyRoutes.block, { params: { personId: ben.id } });
  const page = await ana.open();
  await expect(page.getByText("Your orbit is empty")).toBeVisible();

  await page.getByRole("tab").last().click();
  await button(page, "Settings").click();
  await button(page, "Blocked").click();
  await expect(button(page, "Unblock Ben")).toBeVisible();
  await screenshot(page, "blocked");
  await button(page, "Unblock Ben").click();
  await expect(page.getByText("Nobody is blocked")).toBeVisible();

  await button(page, "Back").click();
  await expect(page).toHaveURL(/settings$/);
  await button(page, "Back").click();
  await openTab(page, "Orbit");
  await expect(cards(page, "Ben")).toHaveAccessibleName(/In your contacts$/);
  await cards(page, "Ben").click();
  await expect(button(page, "Request")).toBeEnabled();
  await expect(button(page, "Message")).toBeHidden();
});

import { DAY } from "@orbit/contract/time";
import { button, cards, openInbox } from "../support/orbit.ts";
import { expect, request, screenshot, test } from "../support/test.ts";

test("7. after a decline, Request is disabled and says until when", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await request(ana, ben);
  const bens = await ben.open();
  await openInbox(bens, "Requests");
  const before = Date.now();
  await button(bens, "Decline Ana's request").click();
  await expect(bens.getByText("No requests")).toBeVisible();

  // Midnight may pass during the decline.
  const format = new Intl.DateTimeFormat("en-US", {
    dateStyle: "long",
    timeZone: "America/New_York",
  });
  const dates = [before, Date.now()].map((time) => format.format(time + 30 * DAY));
  const anas = await ana.open();
  await cards(anas, "Ben").click();
  await expect(button(anas, "Request")).toBeDisabled();
  await expect(
    anas.getByText(new RegExp(`You can ask again on (${dates.join("|")})`)),
  ).toBeVisible();
  await screenshot(anas, "person-cooldown");
});

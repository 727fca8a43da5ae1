import { button, cards, namesOnGrid, openInbox } from "../support/orbit.ts";
import { connect, expect, shareContacts, test } from "../support/test.ts";

test("4. connecting brings the other person's connections into the orbit", async ({ people }) => {
  const [ana, ben, cy] = [
    await people.join("Ana"),
    await people.join("Ben"),
    await people.join("Cy"),
  ];
  await connect(ben, cy);
  await shareContacts(ana, ben);
  const [anas, bens] = [await ana.open(), await ben.open()];
  await expect.poll(() => namesOnGrid(anas)).toEqual(["Ben"]);

  await cards(anas, "Ben").click();
  await button(anas, "Request").click();
  await button(anas, "Back").click();
  await openInbox(bens, "Requests");
  await button(bens, "Accept Ana's request").click();

  await expect(cards(anas, "Cy")).toContainText("Via 1 connection");
  await expect(cards(anas, "Ben")).toContainText("Connected");
});

import { cards, namesOnGrid } from "../support/orbit.ts";
import { connect, expect, request, shareContacts, test } from "../support/test.ts";

test("5. the grid goes connection, requester, contact, second degree", async ({ people }) => {
  // They join in an order that neither age of account nor name would put right.
  const ana = await people.join("Ana");
  const contact = await people.join("Zed");
  const connection = await people.join("Mo");
  const secondDegree = await people.join("Bea");
  const requester = await people.join("Cal");
  await connect(ana, connection);
  await connect(connection, secondDegree);
  await request(requester, ana);
  await shareContacts(ana, contact);

  const page = await ana.open();
  await expect.poll(() => namesOnGrid(page)).toEqual(["Mo", "Cal", "Zed", "Bea"]);
  await expect(cards(page, "Mo")).toContainText("Connected");
  await expect(cards(page, "Cal")).toContainText("Requested you");
  await expect(cards(page, "Zed")).toContainText("In your contacts");
  await expect(cards(page, "Bea")).toContainText("Via 1 connection");
});

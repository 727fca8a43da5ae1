import { introductionRoutes } from "@orbit/contract/api/introductions";
import { button, cards, chooseFromMenu, openTab, row } from "./support/orbit.ts";
import { connect, expect, screenshot, test } from "./support/test.ts";

/** Ana and Ben are each connected to Cy. */
async function trio(people) {
  const [ana, ben, cy] = [
    await people.join("Ana"),
    await people.join("Ben"),
    await people.join("Cy"),
  ];
  await connect(ana, cy);
  await connect(ben, cy);
  return { ana, ben, cy };
}

test("two people who are introduced connect once both accept", async ({ people }) => {
  const { ana, ben, cy } = await trio(people);
  const cys = await cy.open();
  await cards(cys, "Ana").click();
  await chooseFromMenu(cys, "Ana", "Introduce to someone");
  await expect(button(cys, "Ben")).toBeVisible();
  await screenshot(cys, "introduce");
  await button(cys, "Ben").click();
  await cys.getByRole("textbox", { name: "Note" }).fill("You both need a flatmate in March.");
  await button(cys, "Send introduction").click();
  await expect(button(cys, "Message")).toBeVisible();

  const anas = await ana.open("/inbox");
  await expect(row(anas, "Ben")).toContainText("Introduced by Cy");
  await expect(row(anas, "Ben")).toContainText("You both need a flatmate in March.");
  await screenshot(anas, "requests-introduction");
  await button(anas, "Accept the introduction to Ben").click();
  await expect(anas.getByText("No requests")).toBeVisible();
  await openTab(anas, "Orbit");
  await expect(cards(anas, "Ben")).toContainText("Via 1 connection");

  const bens = await ben.open(`/people/${ana.id}`);
  await expect(bens.getByText("Cy would like you to meet Ana")).toBeVisible();
  await screenshot(bens, "person-introduced");
  await button(bens, "Accept").click();
  await expect(button(bens, "Message")).toBeVisible();
  await expect(cards(anas, "Ben")).toContainText("Connected");
  await cys.goto("/requests/sent");
  await expect(row(cys, "Ana and Ben")).toContainText("they connected");
});

test("a declined introduction looks unanswered to the other two", async ({ people }) => {
  const { ana, ben, cy } = await trio(people);
  const { id } = await cy.call(introductionRoutes.introduce, {
    body: { oneId: ana.id, otherId: ben.id },
  });
  await ana.call(introductionRoutes.accept, { params: { id }, body: {} });
  const bens = await ben.open("/inbox");
  await button(bens, "Decline the introduction to Ana").click();
  await expect(bens.getByText("No requests")).toBeVisible();

  await expect(row(await cy.open("/requests/sent"), "Ana and Ben")).toContainText("Open until");
  const anas = await ana.open("/requests/sent");
  await expect(row(anas, "Ben")).toContainText("Open until");
  await button(anas, "Take back your yes to Ben").click();
  await expect(anas.getByText("Nothing is waiting")).toBeVisible();
});

test("a member asks a mutual connection, who makes the introduction", async ({ people }) => {
  const { ana, ben, cy } = await trio(people);
  const dee = await people.join("Dee");
  await connect(ana, dee);
  await connect(ben, dee);
  const anas = await ana.open(`/people/${ben.id}`);
  await button(anas, "Ask for an introduction").click();
  await anas.getByRole("radio", { name: "Cy" }).click();
  await anas.getByRole("textbox", { name: "Note" }).fill("I hear Ben's team is hiring.");
  await screenshot(anas, "ask");
  await button(anas, "Ask Cy").click();
  await expect(anas.getByText("You asked Cy")).toBeVisible();
  await anas.goto("/requests/sent");
  await expect(row(anas, "Ben")).toContainText("You asked Cy for an introduction");
  await screenshot(anas, "sent");

  const [bens, cys] = [await ben.open("/inbox?tab=requests"), await cy.open("/inbox")];
  await expect(bens.getByText("No requests")).toBeVisible();
  await expect(row(cys, "Ana")).toContainText("I hear Ben's team is hiring.");
  await screenshot(cys, "requests-ask");
  await button(cys, "Introduce Ana and Ben").click();
  await button(cys, "Send introduction").click();
  await expect(cys.getByText("No requests")).toBeVisible();
  await expect(row(bens, "Ana")).toContainText("Introduced by Cy");
  await expect(row(bens, "Ana")).not.toContainText("hiring");
});

import { conversationIdOf } from "@orbit/contract/api/chat";
import { connectionRoutes } from "@orbit/contract/api/connections";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { storedTexts } from "./support/chat-screen.ts";
import {
  button,
  cards,
  chooseFromMenu,
  namesOnGrid,
  openInbox,
  openTab,
  row,
} from "./support/orbit.ts";
import { connect, expect, request, screenshot, test } from "./support/test.ts";

const NOTE = "We met at Cy's birthday, and you recommended that climbing gym!";

/** Ana and Ben are each connected to Cy. */
async function trio(people) {
  const ana = await people.join("Ana", { city: "Lisbon", bio: "Climber, baker, slow reader." });
  const ben = await people.join("Ben", { city: "Porto", jobTitle: "Nurse", interests: ["Jazz"] });
  const cy = await people.join("Cy");
  await connect(cy, ana);
  await connect(cy, ben);
  return { ana, ben, cy };
}

test("a note arrives with the mutual connections, and is cancelled from Sent requests", async ({
  people,
}) => {
  const { ana, ben } = await trio(people);
  const [anas, bens] = [await ana.open(), await ben.open()];
  await cards(anas, "Ben").click();
  await expect(anas.getByText("1 mutual connection")).toBeVisible();
  await screenshot(anas, "person");
  await button(anas, "Add a note").click();
  const note = anas.getByRole("textbox", { name: "Note" });
  await note.fill("x".repeat(201));
  await button(anas, "Send request").click();
  await expect(anas.getByText("Keep this to 200 characters or fewer.")).toBeVisible();
  await note.fill(NOTE);
  await button(anas, "Close").click();
  await button(anas, "Keep writing").click();
  await screenshot(anas, "person-note");
  await button(anas, "Send request").click();
  await expect(button(anas, "Requested")).toBeVisible();
  await screenshot(anas, "person-requested");

  await expect(bens.getByRole("tab", { name: "Inbox, 1 new" })).toBeVisible();
  await openTab(bens, "Inbox");
  await expect(row(bens, "Ana")).toContainText(NOTE);
  await expect(row(bens, "Ana")).toContainText("You both know Cy");
  await expect(row(bens, "Ana")).toContainText(/Just now|min ago/);

  await button(anas, "Back").click();
  await openInbox(anas, "Requests");
  await button(anas, "Sent requests").click();
  await expect(row(anas, "Ben")).toContainText(NOTE);
  await button(anas, "Cancel your request to Ben").click();
  await button(anas, "Cancel request").click();
  await expect(anas.getByText("Nothing is waiting")).toBeVisible();
  await expect(bens.getByText("No requests")).toBeVisible();
  await screenshot(bens, "requests-empty");
});

test("a note outlasts the other person's request, and opens their chat", async ({ people }) => {
  const { ana, ben } = await trio(people);
  const page = await ana.open(`/people/${ben.id}`);
  await button(page, "Add a note").click();
  await page.getByRole("textbox", { name: "Note" }).fill(NOTE);
  await request(ben, ana);
  await expect(page.getByText("Ben has just asked you too")).toBeVisible();
  await screenshot(page, "person-note-crossed");
  await button(page, "Send request").click();
  await expect(button(page, "Message")).toBeVisible();
  await expect.poll(() => storedTexts(ben, conversationIdOf(ana.id, ben.id))).toEqual([NOTE]);
});

test("a note cannot seem to join a request that has already gone", async ({ people }) => {
  const { ana, ben } = await trio(people);
  const page = await ana.open(`/people/${ben.id}`);
  await button(page, "Add a note").click();
  await request(ana, ben);
  await expect(page.getByText("Your request has already been sent.")).toBeVisible();
  await expect(button(page, "Send request")).toBeDisabled();
  await screenshot(page, "person-note-late");
});

test("a request to someone who has left the orbit is still cancelled there", async ({ people }) => {
  const { ana, ben } = await trio(people);
  await request(ana, ben);
  await ben.call(safetyRoutes.block, { params: { personId: ana.id } });
  const page = await ana.open();
  await openInbox(page, "Requests");
  await button(page, "Sent requests").click();
  await expect(row(page, "Ben")).toBeVisible();
  await screenshot(page, "sent-out-of-sight");
  await button(page, "Cancel your request to Ben").click();
  await button(page, "Cancel request").click();
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
});

test("Requested on a profile cancels the request", async ({ people }) => {
  const { ana, ben } = await trio(people);
  await request(ana, ben);
  const page = await ana.open(`/people/${ben.id}`);
  await button(page, "Requested").click();
  await button(page, "Cancel request").click();
  await expect(button(page, "Request")).toBeEnabled();
  expect((await ben.call(connectionRoutes.incoming)).items).toEqual([]);
});

test("a swipe or the menu removes a row, and the profile can still answer it", async ({
  people,
}) => {
  const { ana, ben } = await trio(people);
  await ana.call(connectionRoutes.request, { body: { toId: ben.id, note: NOTE } });
  await request(await people.join("Dee"), ben);
  const page = await ben.open("/inbox", { hasTouch: true });
  await expect(row(page, "Ana")).toBeVisible();
  await screenshot(page, "requests");

  const touch = await page.context().newCDPSession(page);
  async function swipe(distance: number) {
    const y = (await row(page, "Ana").boundingBox()).y + 40;
    await touch.send("Input.dispatchTouchEvent", {
      type: "touchStart",
      touchPoints: [{ x: 300, y }],
    });
    for (let moved = 10; moved <= distance; moved += 10) {
      const touchPoints = [{ x: 300 - moved, y }];
      await touch.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints });
    }
    await screenshot(page, "requests-swipe");
    await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }
  await swipe(60);
  await expect(page.getByText("Remove", { exact: true })).toBeHidden();
  await expect(row(page, "Ana")).toBeInViewport({ ratio: 1 });
  await swipe(200);
  await expect(page.getByText("You can still answer from Ana's profile")).toBeVisible();
  await button(page, "Other ways to answer Dee").click();
  await page.getByRole("button", { name: "Remove from list" }).click();
  await expect(page.getByText("No requests")).toBeVisible();

  await openTab(page, "Orbit");
  await cards(page, "Ana").click();
  await expect(page.getByText(NOTE)).toBeVisible();
  await screenshot(page, "person-incoming");
  await button(page, "Accept").click();
  await expect(button(page, "Message")).toBeVisible();
});

test("a chat-only connection opens neither orbit until its maker undoes it", async ({ people }) => {
  const [ana, friend, mum] = [
    await people.join("Ana"),
    await people.join("Flo"),
    await people.join("Mum"),
  ];
  await connect(ana, friend);
  await request(mum, ana);
  const [anas, mums] = [await ana.open("/inbox"), await mum.open()];
  await button(anas, "Other ways to answer Mum").click();
  await screenshot(anas, "requests-menu");
  await anas.getByRole("button", { name: "Accept as chat-only" }).click();
  await expect(cards(mums, "Ana")).toContainText("Connected");
  expect(await namesOnGrid(mums)).toEqual(["Ana"]);

  await cards(mums, "Ana").click();
  await expect(button(mums, "Message")).toBeVisible();
  await expect(mums.getByText(/chat-only/i)).toBeHidden();
  await button(mums, "Back").click();

  await openTab(anas, "Orbit");
  await cards(anas, "Mum").click();
  await expect(anas.getByText("You made this connection chat-only")).toBeVisible();
  await screenshot(anas, "person-quiet");
  await chooseFromMenu(anas, "Mum", "Undo chat-only");
  await expect(anas.getByText("You made this connection chat-only")).toBeHidden();
  await button(mums, "Refresh").click();
  await expect(cards(mums, "Flo")).toBeVisible();

  await chooseFromMenu(anas, "Mum", "Make chat-only");
  await expect(anas.getByText("You made this connection chat-only")).toBeVisible();
  await button(mums, "Refresh").click();
  await expect(cards(mums, "Flo")).toBeHidden();
});

test("disconnecting takes the thread from both inboxes without a block", async ({ people }) => {
  const { ana, cy } = await trio(people);
  const [anas, cys] = [await ana.open(), await cy.open("/inbox?tab=messages")];
  await expect(cys.getByRole("button", { name: /^Ana/ })).toBeVisible();
  await cards(anas, "Cy").click();
  await button(anas, "More options for Cy").click();
  await screenshot(anas, "person-menu");
  await button(anas, "Disconnect").click();
  await anas
    .getByRole("dialog", { name: /^Disconnect/ })
    .getByRole("button", { name: "Disconnect" })
    .click();

  await expect(anas.getByText("Your orbit is empty")).toBeVisible();
  await expect(cys.getByRole("button", { name: /^Ana/ })).toBeHidden();
  await openTab(cys, "Orbit");
  await expect(cards(cys, "Ana")).toContainText("In your contacts");
});

test("a connection's open profile goes the moment they block the viewer", async ({ people }) => {
  const { ana, ben } = await trio(people);
  await connect(ana, ben);
  const page = await ana.open(`/people/${ben.id}`);
  await expect(page.getByText("Nurse")).toBeVisible();
  await ben.call(safetyRoutes.block, { params: { personId: ana.id } });
  await expect(page.getByText("This profile isn't available")).toBeVisible();
  await expect(page.getByText("Nurse")).toBeHidden();
  await screenshot(page, "person-gone");
  await button(page, "Back to Orbit").click();
  await expect.poll(() => namesOnGrid(page)).toEqual(["Cy"]);
});

test("the second half of a double tap misses the request that slides up", async ({ people }) => {
  const ana = await people.join("Ana");
  for (const name of ["Ben", "Cy"]) await request(await people.join(name), ana);
  const page = await ana.open("/inbox?tab=requests");
  const accept = (name: string) => row(page, name).getByRole("button", { name: /^Accept/ });
  const watched = await accept("Ben").evaluateHandle((element) => {
    const seen = new Set<string>();
    new MutationObserver(() => seen.add(getComputedStyle(element).pointerEvents)).observe(
      document.body,
      { subtree: true, attributes: true },
    );
    return seen;
  });

  await accept("Cy").click();

  await expect.poll(() => watched.evaluate((seen) => seen.has("none"))).toBe(true);
  await accept("Ben").click();
  await expect(page.getByText("No requests")).toBeVisible();
});

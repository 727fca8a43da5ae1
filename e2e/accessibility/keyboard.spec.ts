import { randomUUID } from "node:crypto";
import { chatRoutes } from "@orbit/contract/api/chat";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { photoRoutes } from "@orbit/contract/api/photos";
import { safetyRoutes } from "@orbit/contract/api/safety";
import type { Locator } from "@playwright/test";
import { screensOf } from "../screens/screens.ts";
import { bubble, composerIn, pair, say } from "../support/chat-screen.ts";
import { expectStep, uploadsEnd } from "../support/onboarding.ts";
import { button, cards, namesOnGrid } from "../support/orbit.ts";
import { portrait } from "../support/photos.ts";
import { dialog } from "../support/safety.ts";
import { field } from "../support/sign-in.ts";
import { connect, expect, newNumber, photoFiles, request, test } from "../support/test.ts";
import { Keyboard } from "./keyboard.ts";

test("the whole journey works by keyboard, with the focus always in sight", async ({
  people,
  server,
}) => {
  test.slow();
  const [ben, cy] = [await people.join("Ben"), await people.join("Cy")];
  await connect(ben, cy);
  const phone = newNumber();
  const page = await people.visit("/", { reducedMotion: "reduce" });
  const keys = new Keyboard(page);
  const press = (name: string) => keys.press(button(page, name));
  const tab = (name: string) => keys.press(page.getByRole("tab", { name }));
  const tick = (role: "checkbox" | "radio" | "switch", name: string) =>
    keys.press(page.getByRole(role, { name }), "Space");

  await test.step("sign up", async () => {
    await press("Continue with phone");
    await keys.type(field(page, "Phone number"), phone);
    const code = await server.codeFor(phone, () => page.keyboard.press("Enter"));
    await keys.type(field(page, "Code"), code);
  });

  await test.step("onboarding", async () => {
    const answers = { "First name": "Ana", Month: "6", Day: "15", Year: "1995" };
    for (const [label, text] of Object.entries(answers)) await keys.type(field(page, label), text);
    await press("Continue");
    const chooser = page.waitForEvent("filechooser", { timeout: 0 });
    await press("Add photos");
    await (await chooser).setFiles(await photoFiles(4));
    await expect(button(page, "Edit photo 4")).toBeVisible();
    await uploadsEnd(page);
    await press("Edit photo 2");
    await press("Make main photo");
    await press("Continue");
    await expectStep(page, 3);
    await keys.type(field(page, "About me"), "No mouse");
    await press("Continue");
    await press("Skip for now");
    await tick("checkbox", "I accept the terms of use");
    await press("Finish");
    await expect(page.getByText("Your orbit is empty")).toBeVisible();
  });
  const ana = await people.signIn(phone);

  await test.step("accept, and chat", async () => {
    await request(ben, ana);
    await tab("Inbox");
    await tab("Requests");
    await press("Accept Ben's request");
    await tab("Messages");
    await keys.press(page.getByRole("button", { name: /^Ben, / }));
    await keys.type(composerIn(page), "Hello Ben\n");
    await expect(page.getByText(/· Sent$/)).toBeVisible();
    await say(ben, ana, "Hello Ana");
    await press("Options for “Hello Ana”");
    await press("Reply");
    await expect(composerIn(page)).toBeFocused();
    await page.keyboard.type("Lunch?\n");
    await expect(bubble(page, "Lunch?")).toBeVisible();
    await press("Back");
  });

  await test.step("request, report and block", async () => {
    await tab("Orbit");
    await keys.press(cards(page, "Cy"));
    await press("Request");
    await keys.reach(button(page, "Requested"));
    await press("More options for Cy");
    await press("Report");
    await tick("radio", "Spam");
    await press("Send report");
    await expect(dialog(page, "Report Cy")).toBeHidden();
    await press("More options for Cy");
    await press("Block");
    await keys.press(button(dialog(page, "Block Cy?"), "Block"));
    await expect.poll(() => namesOnGrid(page)).toEqual(["Ben"]);
    expect((await ana.call(safetyRoutes.blocked)).items).toHaveLength(1);
  });

  await test.step("settings", async () => {
    await tab("My profile");
    await press("Settings");
    await press("Who can find you");
    await tick("switch", "Pause my profile");
    await expect(page.getByRole("switch", { name: "Pause my profile" })).toBeChecked();
    await press("Back");
    await press("Sign out");
    await keys.press(button(dialog(page, "Sign out?"), "Sign out"));
    await expect(page).toHaveURL("/welcome");
  });
});

test("a new screen takes the focus, and going back returns it", async ({ people }) => {
  const { ana } = await pair(people);
  const page = await ana.open();
  const keys = new Keyboard(page);

  await keys.press(cards(page, "Ben"));
  await expect(button(page, "Message")).toBeVisible();
  await expect(page.locator("[role=main]:focus-within")).toContainText("Message");

  await keys.press(button(page, "Back"));
  await expect(cards(page, "Ben")).toBeFocused();
});

test("a chat's photo opens by keyboard, and what a long press offers has a button", async ({
  people,
}) => {
  const { ana, ben, id, chat } = await pair(people);
  const { handle: photo } = await ben.call(photoRoutes.upload, { file: await portrait(1) });
  await ben.call(chatRoutes.send, {
    params: { id, uuid: randomUUID() },
    body: { text: "", photo },
  });
  const page = await ana.open(chat, { reducedMotion: "reduce" });
  const keys = new Keyboard(page);
  await expect(composerIn(page)).toBeFocused();

  await keys.press(button(page, "Show the photo from Ben"));
  await keys.press(button(page, "Photo from Ben"));
  await expect(button(dialog(page, "Photo"), "Close")).toBeFocused();
  await keys.tab();
  await keys.press(button(dialog(page, "Photo"), "Close"));
  await keys.press(button(page, "Options for “Photo”"));

  await expect(button(dialog(page, "Message"), "Reply")).toBeVisible();
});

test("a request leaves the list by a button as well as by a swipe", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await request(ben, ana);
  const page = await ana.open("/inbox?tab=requests", { reducedMotion: "reduce" });
  const keys = new Keyboard(page);

  await keys.press(button(page, "Other ways to answer Ben"));
  await keys.press(page.getByRole("button", { name: "Remove from list" }));

  await expect(page.getByText("No requests")).toBeVisible();
});

test("Tab follows the grid's order, down and up again, though its cells are reused", async ({
  privateServer,
}) => {
  const { server, people } = await privateServer({ command: "demo" });
  const maya = (await screensOf(server)).find(({ name }) => name === "orbit")!.as!;
  const { items } = await maya.call(orbitRoutes.list, { query: { limit: 30 } });
  const page = await people.withBrowser(maya).open();
  const grid = items.map(({ firstName }) => cards(page, firstName));
  expect(grid).toHaveLength(30);

  async function walk(key: string, order: Locator[]): Promise<void> {
    for (const card of order.slice(1)) {
      await expect(card).toBeAttached();
      await page.keyboard.press(key);
      await expect(card).toBeFocused();
    }
  }
  await grid[0]!.focus();
  await walk("Tab", grid);
  await walk("Shift+Tab", grid.toReversed());
});

test("pressing Enter twice does not confirm what cannot be undone", async ({ people }) => {
  const { ana, ben } = await pair(people);
  const page = await ana.open(`/people/${ben.id}`);

  await button(page, "More options for Ben").press("Enter");
  await button(page, "Disconnect").press("Enter");

  await expect(button(dialog(page, "Disconnect from Ben?"), "Cancel")).toBeFocused();
});

for (const [hasTouch, next] of [
  [true, "Day"],
  [false, "Month"],
] as const) {
  test(`a full month leaves the caret in ${next} ${hasTouch ? "on a touch screen" : "where there is a Tab key"}`, async ({
    people,
  }) => {
    const page = await (await people.signIn(newNumber())).open("/", { hasTouch });

    await field(page, "Month").pressSequentially("06");

    await expect(field(page, "Month")).toHaveValue("06");
    await expect(field(page, next)).toBeFocused();
  });
}

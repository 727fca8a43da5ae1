import type { Page } from "@playwright/test";
import { chooseContacts, vcards } from "./support/address-book.ts";
import { bubble, write } from "./support/chat-screen.ts";
import { expectStep, finishOnboarding, reachPhotos } from "./support/onboarding.ts";
import { button, cards, openInbox } from "./support/orbit.ts";
import { field, press, signInByPhone } from "./support/sign-in.ts";
import { expect, screenshot, test } from "./support/test.ts";

test("two people sign up, find each other, connect and chat, and a restart loses nothing", async ({
  privateServer,
}) => {
  const { server, people } = await privateServer();
  const numbers = { Ana: "+12025550111", Ben: "+12025550122" };

  async function signIn(name: keyof typeof numbers): Promise<Page> {
    const page = await people.visit();
    await signInByPhone(page, server, numbers[name]);
    return page;
  }

  async function signUp(name: keyof typeof numbers, saved: Record<string, string>): Promise<Page> {
    const page = await signIn(name);
    await reachPhotos(page, name, 4);
    await press(page, "Continue");
    await expectStep(page, 3);
    await press(page, "Continue");
    await chooseContacts(page, "Share contacts", vcards(saved));
    await press(page, "Share 1 contact");
    await press(page, "Continue");
    await field(page, "City").fill("Lisbon");
    await finishOnboarding(page);
    return page;
  }

  const anas = await signUp("Ana", { "Ben from choir": "(202) 555-0122" });
  await screenshot(anas, "journey-alone");
  const bens = await signUp("Ben", { Ana: "202.555.0111" });
  await cards(bens, "Ana").click();
  await press(bens, "Request");
  await expect(button(bens, "Requested")).toBeVisible();

  await openInbox(anas, "Requests");
  await press(anas, "Accept Ben's request");
  await press(bens, "Message");
  await write(bens, "Hello Ana 👋");
  await openInbox(anas, "Messages");
  await anas.getByRole("button", { name: /^Ben/ }).click();
  await expect(bubble(anas, "Hello Ana 👋")).toBeVisible();
  await write(anas, "There you are!");
  await expect(bubble(bens, "There you are!")).toBeVisible();

  await server.restart();

  await write(bens, "Still here?");
  await expect(bubble(anas, "Still here?")).toBeVisible();
  // A browser that has cached nothing shows what the server kept.
  const fresh = await signIn("Ana");
  await expect(cards(fresh, "Ben")).toHaveAccessibleName(/Lisbon, Connected/);
  await expect(cards(fresh, "Ben").locator("img").first()).toHaveJSProperty("complete", true);
  await openInbox(fresh, "Messages");
  await fresh.getByRole("button", { name: /^Ben/ }).first().click();
  for (const text of ["Hello Ana 👋", "There you are!", "Still here?"])
    await expect(bubble(fresh, text)).toBeVisible();
});

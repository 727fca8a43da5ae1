import { profileRoutes } from "@orbit/contract/api/profiles";
import {
  choosePhotos,
  expectStep,
  fillBasics,
  finishOnboarding,
  reachPhotos,
  uploadsEnd,
} from "./support/onboarding.ts";
import { button } from "./support/orbit.ts";
import { field, press } from "./support/sign-in.ts";
import { expect, photoFiles, screenshot, test } from "./support/test.ts";

for (const [locale, timezoneId, typed, reading] of [
  ["en-US", "Pacific/Pago_Pago", ["02", "29", "1996"], "February 29, 1996"],
  ["en-GB", "Pacific/Kiritimati", ["29", "02", "1996"], "29 February 1996"],
  ["en-CA", "America/Toronto", ["1996", "02", "29"], "February 29, 1996"],
] as const) {
  test(`a birth date is typed in the order of ${locale}`, async ({ people }) => {
    const ana = await people.signIn();
    const page = await ana.open("/", { locale, timezoneId });
    await field(page, "First name").fill("Ana");
    for (const part of typed) {
      await page.keyboard.press("Tab");
      await page.keyboard.type(part);
    }
    await expect(page.getByText(reading)).toBeVisible();
    await screenshot(page, `onboarding-1-${locale}`);
    await page.keyboard.press("Enter");
    await choosePhotos(page, "Add photos", await photoFiles(4));
    await press(page, "Continue");

    await expectStep(page, 3);
    expect(await ana.call(profileRoutes.own)).toMatchObject({ birthDate: "1996-02-29" });
  });
}

test("a digit typed the moment its box takes focus is kept", async ({ people }) => {
  const page = await (await people.signIn()).open("/");
  await field(page, "Day").evaluate(async (box) => {
    box.focus();
    document.execCommand("insertText", false, "2");
    await new Promise((resolve) => setTimeout(resolve));
  });
  await page.keyboard.type("9");
  await expect(field(page, "Day")).toHaveValue("29");
});

test("an invisible name, a day that never was and a child's age are refused", async ({
  people,
}) => {
  const page = await (await people.signIn()).open("/", { viewport: { width: 320, height: 640 } });
  await fillBasics(page, "\u200b\u3164");
  await field(page, "Day").fill("31");
  await press(page, "Continue");
  await expect(page.getByRole("alert")).toHaveCount(2);
  await screenshot(page, "onboarding-1-refused");

  await fillBasics(page, "美咲");
  await field(page, "Year").fill(String(new Date().getFullYear() - 16));
  await press(page, "Continue");
  await expect(page.getByRole("alert")).toHaveText(/18/);
  await expectStep(page, 1);
});

test("one photo fails alone, and is retried or replaced from its tile", async ({ people }) => {
  const ana = await people.signIn();
  const page = await ana.open();
  await reachPhotos(page, "Ana", 3);
  await page.route("**/photos", (route) => route.abort(), { times: 1 });
  await choosePhotos(page, "Add photos", await photoFiles(1));
  const notes = { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("%PDF-1.7") };
  await choosePhotos(page, "Add photos", [notes]);
  await press(page, "Continue");
  await expect(page.getByText(/^Retry, replace or remove/)).toBeVisible();
  await expect(page.getByText(/^Photo 5: .*JPEG/)).toBeVisible();
  await screenshot(page, "onboarding-2-failed");

  await press(page, "Retry photo 4");
  await expect(button(page, "Retry photo 4")).toBeHidden();
  await choosePhotos(page, "Replace photo 5", await photoFiles(1));
  await uploadsEnd(page);
  await press(page, "Continue");

  await expectStep(page, 3);
  expect((await ana.call(profileRoutes.own)).photos).toHaveLength(5);
});

test("a sensitive field asks who sees it, and answers outlast a reload", async ({ people }) => {
  const ana = await people.signIn();
  const page = await ana.open();
  await reachPhotos(page, "Ana", 4);
  await press(page, "Continue");
  await field(page, "About me").fill("I bake too much bread.");
  await field(page, "Interests").fill("Jazz, jazz, Old maps");
  await screenshot(page, "onboarding-3");
  await field(page, "Religion").fill("Quaker");
  await press(page, "Continue");
  await expect(page.getByText("Choose who sees this.")).toBeInViewport();
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
  await screenshot(page, "onboarding-3-audience");

  await page.getByRole("radio", { name: "Only me" }).click();
  await press(page, "Continue");
  await expectStep(page, 4);
  await screenshot(page, "onboarding-4");
  await press(page, "Skip for now");
  await field(page, "City").fill("Lisbon");
  await press(page, "Finish");
  await expect(page.getByText("Accept the terms to finish.")).toBeVisible();
  await screenshot(page, "onboarding-5");
  await page.reload();
  await finishOnboarding(page);

  expect(await ana.call(profileRoutes.own)).toMatchObject({
    bio: "I bake too much bread.",
    interests: ["Jazz", "Old maps"],
    city: "Lisbon",
    religion: "Quaker",
    audiences: { religion: "onlyMe" },
  });
});

import { choosePhotos, expectStep, reachPhotos } from "../support/onboarding.ts";
import { press } from "../support/sign-in.ts";
import { expect, photoFiles, screenshot, test } from "../support/test.ts";

test("1. onboarding does not continue with three photos", async ({ people }) => {
  const page = await (await people.signIn()).open();
  await reachPhotos(page, "Ana", 3);

  await press(page, "Continue");

  await expect(page.getByText("Add at least 4 photos")).toBeVisible();
  await expectStep(page, 2);
  await screenshot(page, "onboarding-2-too-few");

  await choosePhotos(page, "Add photos", await photoFiles(1));
  await press(page, "Continue");
  await expectStep(page, 3);
});

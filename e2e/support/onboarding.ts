import { expect, type Page } from "@playwright/test";
import { photoFiles } from "./photos.ts";
import { field, press } from "./sign-in.ts";

type Files = Awaited<ReturnType<typeof photoFiles>>;

export function expectStep(page: Page, step: number): Promise<void> {
  return expect(page.getByRole("progressbar", { name: `Step ${step} of 5` })).toBeVisible();
}

export async function fillBasics(page: Page, firstName: string): Promise<void> {
  const answers = { "First name": firstName, Day: "15", Month: "6", Year: "1995" };
  for (const [label, text] of Object.entries(answers)) await field(page, label).fill(text);
}

/** Presses the button, answers its file chooser, and waits until no upload is under way. */
export async function choosePhotos(page: Page, button: string, files: Files): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await press(page, button);
  await (await chooser).setFiles(files);
  await expect(page.locator("input[type=file]")).toHaveCount(0);
  await uploadsEnd(page);
}

export function uploadsEnd(page: Page): Promise<void> {
  return expect(page.getByRole("progressbar", { name: /^Uploading photo/ })).toHaveCount(0);
}

/** From the first step to the second, with this many photos added. */
export async function reachPhotos(page: Page, firstName: string, count: number): Promise<void> {
  await fillBasics(page, firstName);
  await press(page, "Continue");
  await choosePhotos(page, "Add photos", await photoFiles(count));
}

export async function finishOnboarding(page: Page): Promise<void> {
  await page.getByRole("checkbox", { name: "I accept the terms of use" }).click();
  await press(page, "Finish");
  await expect(page.getByRole("tab", { name: /^Orbit/ })).toBeVisible();
}

import type { Locator, Page } from "@playwright/test";
import { answerFileChooser } from "../support/address-book.ts";

/** A control to press, a field to type in, or a control that asks for a file of contacts. */
export type Step = string | { on: string; type: string } | { on: string; file: string };

export function wordsOf(step: Step): string {
  return typeof step === "string" ? step : step.on;
}

/** The last control whose name starts with the step's words, as they are or translated. */
export function controlOf(page: Page, step: Step, translate = (words: string) => words): Locator {
  const words = wordsOf(step);
  const name = new RegExp(`^\u2068?(${words}|${translate(words)})`);
  if (typeof step !== "string" && "type" in step) return page.getByRole("textbox", { name }).last();
  return page.getByRole("button", { name }).or(page.getByRole("tab", { name })).last();
}

/** Takes the step by keyboard. */
export async function perform(step: Step, control: Locator): Promise<void> {
  const press = () => control.press("Enter");
  if (typeof step === "string") return press();
  if ("type" in step) return control.fill(step.type);
  const page = control.page();
  await answerFileChooser(page, step.file, press);
  // A file is read with no request to wait for, and ends in its contacts or in a problem.
  await page.getByRole("checkbox").or(page.getByRole("main").getByRole("alert")).first().waitFor();
}

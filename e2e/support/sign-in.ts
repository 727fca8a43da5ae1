import type { Page } from "@playwright/test";
import type { Server } from "./server.ts";

export const press = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).click();

export const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

/** Fills in a number or email, and then the code that the server prints for it. */
export async function prove(page: Page, server: Server, address: string, typed = address) {
  await field(page, address.includes("@") ? "Email" : "Phone number").fill(typed);
  const code = await server.codeFor(address, () => press(page, "Send code"));
  await field(page, "Code").fill(code);
}

/** From Welcome. */
export async function signInByPhone(page: Page, server: Server, phone: string) {
  await press(page, "Continue with phone");
  await prove(page, server, phone);
}

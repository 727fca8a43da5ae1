import { randomUUID } from "node:crypto";
import { chatRoutes, conversationIdOf, type Message } from "@orbit/contract/api/chat";
import type { Locator, Page } from "@playwright/test";
import { connect, type Member } from "./members.ts";
import type { People, Person } from "./people.ts";

/** Ana and Ben, connected, and the path of their chat. */
export async function pair(
  people: People,
): Promise<{ ana: Person; ben: Person; id: string; chat: string }> {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  const id = await connect(ana, ben);
  return { ana, ben, id, chat: `/chat/${id}` };
}

/** Sends a message through the API. */
export function say(from: Member, to: Member, text: string): Promise<Message> {
  const params = { id: conversationIdOf(from.id, to.id), uuid: randomUUID() };
  return from.call(chatRoutes.send, { params, body: { text } });
}

/** What the server holds, oldest first. */
export async function storedTexts(member: Member, id: string): Promise<string[]> {
  const { items } = await member.call(chatRoutes.messages, { params: { id } });
  return items.map(({ text }) => text).reverse();
}

export function threadIn(page: Page): Locator {
  return page.getByRole("region", { name: /^Messages with/ });
}

export function bubble(page: Page, text: string): Locator {
  return threadIn(page).getByText(text, { exact: true });
}

export function composerIn(page: Page): Locator {
  return page.getByRole("textbox", { name: "Message" });
}

export async function write(page: Page, text: string): Promise<void> {
  await composerIn(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

/** Picks one of a message's options. */
export async function choose(page: Page, text: string, option: string): Promise<void> {
  await page.getByRole("button", { name: `Options for “${text}”` }).click();
  await page.getByRole("dialog").getByRole("button", { name: option }).click();
}

import type { Page } from "@playwright/test";

export function vcards(entries: Record<string, string>): string {
  return Object.entries(entries)
    .map(([name, address]) => {
      const property = address.includes("@") ? "EMAIL" : "TEL";
      return `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:${name}\r\n${property}:${address}\r\nEND:VCARD\r\n`;
    })
    .join("");
}

/** Answers with this text the file chooser that `open` brings up. */
export async function answerFileChooser(
  page: Page,
  text: string,
  open: () => Promise<void>,
): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await open();
  const file = { name: "contacts.vcf", mimeType: "text/vcard", buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

/** Presses the button, and answers its file chooser with this text. */
export function chooseContacts(page: Page, button: string, text: string): Promise<void> {
  return answerFileChooser(page, text, () => page.getByRole("button", { name: button }).click());
}

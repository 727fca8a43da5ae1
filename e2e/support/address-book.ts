import type { Page } from "@playwright/test";

export function vcards(entries: Record<string, string>): string {
  return Object.entries(entries)
    .map(([name, address]) => {
      const property = address.includes("@") ? "EMAIL" : "TEL";
      return `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:${name}\r\n${property}:${address}\r\nEND:VCARD\r\n`;
    })
    .join("");
}

/** Presses the button, and answers its file chooser with this text. */
export async function chooseContacts(page: Page, button: string, text: string): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: button }).click();
  const file = { name: "contacts.vcf", mimeType: "text/vcard", buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

import { createHash } from "node:crypto";
import { numbersIn } from "@orbit/contract/phone";
import { expect, test } from "vitest";
import { hashAddressBook, hashSaved } from "./hashing.ts";

const hashing = { contactSalt: "salt", region: "US", numbersIn };
const sha256 = (text: string) => createHash("sha256").update(text).digest("hex");

test.each([
  "Sam@Example.com ",
  "mailto:sam@example.com?subject=Hi",
  "Sam <sam@example.com>",
  "'sam@example.com'",
  "\u202asam@example.com\u202c",
  "ｓａｍ＠example.com",
])("hashes the email %j as sign-up does", (saved) => {
  expect(hashSaved({ name: "Sam", phones: [], emails: [saved] }, hashing)?.hashes).toEqual([
    sha256("sam@example.comsalt"),
  ]);
});

test("drops repeats and entries with nothing usable, and sorts by name", async () => {
  const entry = (name: string, phone: string) => ({ name, phones: [phone], emails: [] });
  const book = [
    entry("zed", "201-555-0123"),
    entry("Émile", "202-555-0147"),
    entry("zed", "(201) 555-0123"),
    entry("Police", "911"),
    entry(" ", "203-555-0100"),
  ];
  const contacts = await hashAddressBook(book, hashing, () => {});
  expect(contacts.map(({ name }) => name)).toEqual(["+12035550100", "Émile", "zed"]);
});

test("gives other work its turns while it hashes, with rising progress", async () => {
  const book = Array(1000).fill({ name: "Sam", phones: ["201-555-0123"], emails: [] });
  const seen = new Set<number>();
  let progress = 0;
  const watcher = setInterval(() => seen.add(progress));
  await hashAddressBook(book, hashing, (fraction) => {
    progress = fraction;
  });
  clearInterval(watcher);
  expect(seen.size).toBeGreaterThan(5);
  expect(progress).toBeGreaterThan(0.9);
});

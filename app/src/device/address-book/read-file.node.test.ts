import { expect, test } from "vitest";
import { readContactsFile } from "./read-file.ts";

const read = (...parts: BlobPart[]) => readContactsFile(new Blob(parts));
const card = (version: string, ...lines: string[]) =>
  ["BEGIN:VCARD", `VERSION:${version}`, ...lines, "END:VCARD", ""].join("\r\n");
const zoe = { name: "Zoë Quill", phones: ["+1 201-555-0123"], emails: ["zoe@example.com"] };

const exportsOfZoe = {
  "iPhone, vCard 3": card(
    "3.0",
    "N:Quill;Zoë;;;",
    "FN:Zoë Quill",
    "item1.TEL;type=CELL;type=VOICE;type=pref:+1 201-",
    " 555-0123",
    "item1.X-ABLabel:_$!<Mobile>!$_",
    "item2.EMAIL;type=INTERNET:zoe@example.com",
    "NOTE:TEL:202-555-0147",
    "PHOTO;ENCODING=b;TYPE=JPEG:/9j/4AAQ",
    " TEL:AAAA",
  ),
  "Android, vCard 2.1": card(
    "2.1",
    "N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=51=75=69=6C=6C;=5A=6F=C3=AB;;;",
    "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=5A=6F=C3= ",
    "=AB=20=51=75=69=6C=6C",
    "PHOTO;ENCODING=BASE64;JPEG:/9j/",
    " 4AA=",
    "",
    "TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=41=42):+1 201-555-0123",
    "EMAIL;HOME;PREF:zoe@example.com",
  ),
  "Outlook, vCard 2.1": card(
    "2.1",
    "N;LANGUAGE=en-us;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:Quill;Zo=EB",
    "LABEL;WORK;PREF;ENCODING=QUOTED-PRINTABLE:1 Main St=0D=0A=",
    "Tel:202-555-0147",
    "TEL;WORK;VOICE:+1 201-555-0123",
    "EMAIL;PREF;INTERNET:zoe@example.com",
  ),
  "Google, CSV":
    "First Name,Last Name,Phonetic First Name,Notes,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\n" +
    'Zoë,Quill,Zo-ee,"Old: 202-555-0147\nmoved, 2020",* Home,zoe@example.com,Mobile,+1 201-555-0123\n',
  "Outlook, CSV":
    '\ufeff"First Name","Last Name","Business Fax","Assistant\'s Phone","Mobile Phone","E-mail Address","E-mail Type","E-mail Display Name"\r\n' +
    '"Zoë","Quill","202-555-0147","202-555-0148","+1 201-555-0123","zoe@example.com","SMTP","Zoë (zoe@example.com)"\r\n',
  "German Outlook, under a title":
    "Meine Telefonliste\nVorname;Nachname;Mobiltelefon;E-Mail-Adresse\nZoë;Quill;+1 201-555-0123;zoe@example.com",
};

test.each(Object.entries(exportsOfZoe))("reads %s", async (_, text) => {
  expect(await read(text)).toEqual([zoe]);
  expect(await read(text.replace(/\r?\n/g, "\r"))).toEqual([zoe]);
  expect(await read(Buffer.from(`\ufeff${text.replace("\ufeff", "")}`, "utf16le"))).toEqual([zoe]);
});

test("reads version 4's addresses, quoted parameters and escapes", async () => {
  const text = card(
    "4.0",
    "FN:Quill\\, Zoë",
    'TEL;VALUE=uri;TYPE="voice,cell":tel:+1-201-555-0123;ext=5',
    'tel;LABEL="after 6:30":202-555-0147',
  );
  expect(await read(text)).toEqual([
    { name: "Quill, Zoë", phones: ["tel:+1-201-555-0123;ext=5", "202-555-0147"], emails: [] },
  ]);
});

test("a damaged card loses no other", async () => {
  const contacts = await read(
    "BEGIN:VCARD\r\nTEL:0\r\nFN;ENCODING=QUOTED-PRINTABLE;CHARSET=nonsense:=41=\r\n",
    card("9", "no colon here", "FN:", "N:", 'TEL;TYPE="open:1', "TEL:", "ORG:Bakery;", "TEL:1"),
    "BEGIN:VCARD\r\nFN:Cut short\r\nTEL:2",
  );
  expect(contacts.map(({ name, phones }) => [name, phones.at(-1)])).toEqual([
    ["A", "0"],
    ["Bakery", "1"],
    ["Cut short", "2"],
  ]);
});

test("an encoded name that ends in a line break keeps the number after it", async () => {
  const name = "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=41=6E=61=";
  expect(await read(card("2.1", name, "", "TEL:1"))).toEqual([
    { name: "Ana", phones: ["1"], emails: [] },
  ]);
});

test.each(["", "\ufeff", "\r\n\ufeff", "\n  "])("reads cards joined by %j", async (between) => {
  const cards = [card("3.0", "N:Paz,Ruiz;Ana", "TEL:1"), card("3.0", "FN:Ben", "TEL:2")];
  expect(await read(...cards.map((text) => between + text.trim()))).toEqual([
    { name: "Ana Paz Ruiz", phones: ["1"], emails: [] },
    { name: "Ben", phones: ["2"], emails: [] },
  ]);
});

test.each(["Phone", "Contact Number", "Contact No."])(
  "under the header %s, a row that looks like a header loses no other",
  async (header) => {
    const contacts = await read(
      `Phone list,\nclub@example.com,\nName,${header}\nAna,201-555-0123\nT-Mobile,no phone\nBen,2`,
    );
    expect(contacts.map(({ name }) => name)).toEqual(["Ana", "T-Mobile", "Ben"]);
  },
);

test("a row with an open quote loses no other", async () => {
  const contacts = await read('Name,Phone\n"Ana,1\nBen,2 ::: 3\n"Cy, Jr",4\nDee,5');
  expect(contacts.map(({ phones }) => phones)).toEqual([["1"], ["2", "3"], ["4"], ["5"]]);
});

test.each(["", "Name,Birthday\nAna,1990-02-28", "\x89PNG\r\n\x1a\n"])(
  "refuses %j",
  async (text) => {
    await expect(read(text)).rejects.toMatchObject({ problem: "unknownFormat" });
  },
);

test("refuses an oversized file without reading it", async () => {
  await expect(readContactsFile({ size: 2 ** 31 } as Blob)).rejects.toMatchObject({
    problem: "tooLarge",
  });
});

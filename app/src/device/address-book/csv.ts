import Papa from "papaparse";
import type { SavedContact } from "./types.ts";

/** Outlook words its headers in the member's language, and a home-made sheet in any way at all. */
const PHONE =
  /ph[oó]n|t[eé]l[eé]?f|\bt[eé]l\b|m[oó][bv]il|m[oó]vel|cell|celular|portable|handy|whatsapp|^number$|^contact (?:number|no\b|#)|тел|電話|电话|手机|携帯|전화|هاتف|טלפון|τηλ|puhelin/;
const EMAIL = /mail|correo|courriel|posta elettronica|почт|メール|邮件|郵件|메일/;
const NOT_A_VALUE = /\b(?:type?|label|display)\b|phonetic|fax|mailing|assistant/;

const FULL_NAME = /^(?:(?:full|display|contact) )?name$|^contact$/;
const GIVEN_NAME = /^(?:(?:first|given) ?name|vorname|prénom|nombre|nome|voornaam|имя|名)$/;
const FAMILY_NAME =
  /^(?:(?:last|family) ?name|surname|nachname|nom|apellidos?|cognome|sobrenome|achternaam|фамилия|姓)$/;
const COMPANY = /^(?:company|organization(?: 1 -)? name)$/;

/** A title or a note may stand above the header. */
const HEADER_WITHIN = 20;
const NUMBER_OR_EMAIL = /@|^\W*(?:\d\W*){9}/;
const DELIMITERS = [",", ";", "\t", "|"];

interface Layout {
  delimiter: string;
  headerRow: number;
  headers: string[];
}

function columns(headers: string[], pattern: RegExp): number[] {
  return headers.flatMap((header, index) =>
    pattern.test(header) && !NOT_A_VALUE.test(header) ? [index] : [],
  );
}

function isContact(cells: string[], { headers }: Layout): boolean {
  const reachable = [...columns(headers, PHONE), ...columns(headers, EMAIL)];
  return (
    headers.filter(Boolean).length > 1 &&
    reachable.some((index) => NUMBER_OR_EMAIL.test(cells[index] ?? ""))
  );
}

/** The row and delimiter that give the most columns of a kind that is read, above the first contact. */
function layoutOf(text: string): Layout | undefined {
  let best: { layout?: Layout; score: number } = { score: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, 65_536), {
      delimiter,
      preview: HEADER_WITHIN,
    });
    for (const [headerRow, cells] of data.entries()) {
      const headers = cells.map((cell) =>
        cell
          .normalize("NFKC")
          .toLowerCase()
          .replace(/[\s_]+/g, " ")
          .trim(),
      );
      // A later row may look like a header too, such as a contact named T-Mobile.
      if (best.layout?.delimiter === delimiter && isContact(cells, best.layout)) break;
      if (headers.some((header) => /@|\d{3}/.test(header))) continue;
      const reachable = columns(headers, PHONE).length + columns(headers, EMAIL).length;
      const score = reachable && reachable + headers.filter(Boolean).length;
      if (score > best.score) best = { layout: { delimiter, headerRow, headers }, score };
    }
  }
  return best.layout;
}

/** A quote that is never closed would swallow every later row, so each line of those is read alone. */
function rowsOf(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors, meta }) {
      const damaged = errors.length > 0 ? text.slice(start, meta.cursor).split("\n") : undefined;
      if (!damaged) rows.push(data);
      for (const line of damaged ?? []) {
        const alone = Papa.parse<string[]>(line, { delimiter });
        rows.push(alone.errors.length > 0 ? line.split(delimiter) : (alone.data[0] ?? []));
      }
      start = meta.cursor;
    },
  });
  return rows;
}

/** Google's and Outlook's exports, or any sheet with a phone or email column. Undefined if it has neither. */
export function readCsv(saved: string): SavedContact[] | undefined {
  const text = saved.replace(/\r\n?/g, "\n");
  const layout = layoutOf(text);
  if (!layout) return undefined;
  const reader = (pattern: RegExp): ((row: string[]) => string[]) => {
    const indexes = columns(layout.headers, pattern);
    // Google puts several values in one cell.
    return (row) =>
      indexes
        .flatMap((index) => row[index]?.split(":::") ?? [])
        .map((value) => value.trim())
        .filter(Boolean);
  };
  const [phones, emails] = [reader(PHONE), reader(EMAIL)];
  const [full, given, family] = [reader(FULL_NAME), reader(GIVEN_NAME), reader(FAMILY_NAME)];
  const company = reader(COMPANY);
  return rowsOf(text, layout.delimiter)
    .slice(layout.headerRow + 1)
    .map((row) => ({
      name: full(row)[0] ?? ([...given(row), ...family(row)].join(" ") || company(row).join(" ")),
      phones: phones(row),
      emails: emails(row),
    }));
}

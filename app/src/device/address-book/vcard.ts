import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding-browser.js";
import ICAL from "ical.js";
import quotedPrintable from "quoted-printable";
import type { SavedContact } from "./types.ts";

export const CARD_START = /(?:^[ \t\ufeff]*|END:VCARD\ufeff?)BEGIN:VCARD/gim;
const WANTED = /^(?:[\w-]+\.)?(BEGIN|FN|N|ORG|TEL|EMAIL)(;(?:"[^"]*"|[^:"])*)?:(.*)$/is;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;

/** Joins folded lines, and those that version 2.1 breaks with a final `=`. */
function* unfolded(text: string): Generator<string> {
  let parts: string[] = [];
  let encoded = false;
  for (const [, next = "", lineEnd = ""] of text.matchAll(/([^\r\n]+)([\r\n]*)/g)) {
    const last = parts.at(-1)?.trimEnd();
    if (encoded && last?.endsWith("=") && !/^(BEGIN|END):VCARD/i.test(next)) {
      parts.splice(-1, 1, last.slice(0, -1), next);
    } else if (/^[ \t]/.test(next)) {
      parts.push(next.slice(1));
    } else {
      yield parts.join("");
      parts = [next];
      encoded = QUOTED_PRINTABLE.test(next);
    }
    // A value that fills its last line ends with an `=` and an empty line.
    if (/\n\r?\n|^\r\r+$/.test(lineEnd)) encoded = false;
  }
  yield parts.join("");
}

function decoded(value: string, parameters: string): string {
  if (!/(?:;|;ENCODING=)QUOTED-PRINTABLE/i.test(parameters)) return value;
  const charset = normalizeEncoding(/;CHARSET=([\w-]+)/i.exec(parameters)?.[1] ?? "");
  const bytes = Uint8Array.from(quotedPrintable.decode(value), (byte) => byte.charCodeAt(0));
  return legacyHookDecode(bytes, charset ?? "utf-8");
}

/** The library knows versions 3 and 4, so it is not shown 2.1's parameters. */
function partsOf(property: string, value: string): string[] {
  const [, , , parsed] = ICAL.parse.property(`${property}:${value}`, ICAL.design.vcard);
  return [parsed].flat().map((part) => [part].flat().join(" ").trim());
}

/** Each card, read a line at a time so that a damaged one loses nothing else. */
export function* readVcards(text: string): Generator<SavedContact> {
  let card: SavedContact | undefined;
  // Where files were joined end to end, a card may start anywhere in a line.
  for (const line of unfolded(text.replace(CARD_START, "\nBEGIN:VCARD"))) {
    const [, name = "", parameters = "", raw = ""] = WANTED.exec(line) ?? [];
    const property = name.toUpperCase();
    if (property === "BEGIN") {
      if (card) yield card;
      card = { name: "", phones: [], emails: [] };
    } else if (card && property) {
      const parts = partsOf(property, decoded(raw, parameters));
      const [first = "", second = ""] = parts;
      if (property === "TEL") card.phones.push(first);
      else if (property === "EMAIL") card.emails.push(first);
      else if (property === "FN") card.name = first || card.name;
      else card.name ||= property === "N" ? `${second} ${first}`.trim() : first;
    }
  }
  if (card) yield card;
}

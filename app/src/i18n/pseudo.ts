/** The locale that Android and Chromium reserve for testing right-to-left layouts. */
export const PSEUDO_LOCALE = "ar-XB";

const HEBREW_ALEF = 0x5d0;
const PLACEHOLDER_OR_LETTER = /\{\{.*?\}\}|[a-z]/gi;

function pseudoLetter(letter: string): string {
  const hebrew = String.fromCharCode(HEBREW_ALEF + letter.toLowerCase().charCodeAt(0) - 97);
  return /[aeiou]/i.test(letter) ? hebrew.repeat(2) : hebrew;
}

/** The same table, longer and in a right-to-left script, so that any Latin text on screen escaped it. */
export function pseudoTranslate<Table>(table: Table): Table {
  return JSON.parse(JSON.stringify(table), (_key, value: unknown) =>
    typeof value === "string"
      ? value.replace(PLACEHOLDER_OR_LETTER, (part) =>
          part.length > 1 ? part : pseudoLetter(part),
        )
      : value,
  );
}

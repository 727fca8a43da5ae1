import { asciiDigits } from "../text.ts";

const HAN_DIGITS = "〇一二三四五六七八九";

function plainCharacters(saved: string): string {
  return saved
    .normalize("NFKC")
    .replace(/[\p{Default_Ignorable_Code_Point}\p{Cf}\p{Me}]/gu, "")
    .replace(/[^\P{Nd}0-9]/gu, asciiDigits)
    .replace(/[〇零一二三四五六七八九]{2,}/g, (digits) =>
      digits.replace(/./g, (digit) => String(Math.max(0, HAN_DIGITS.indexOf(digit)))),
    )
    .replace(/[\p{Pd}−ー⁃·•・‧_~]/gu, "-")
    .replace(/➕|%2B/gi, "+")
    .replace(/%20|[\u2800\ufffd]/g, " ")
    .replace(/\\n/g, "\n")
    .replace(/\\/g, "");
}

const DAY = "(?:0?[1-9]|[12]\\d|3[01])";
const YEAR = "(?:19|20)\\d\\d";

/** What holds digits that are nobody's number. */
const NOT_NUMBERS = [
  // Emails, but not the number in `sip:+12015550123@host`.
  /(?<![\w.+-])[\w.][\w.+-]*@\S+/g,
  // A spreadsheet has rounded the last digits away.
  /\d[.,]\d+E\+?\d+/gi,
  new RegExp(
    `(?<![\\d./-])(?:${YEAR}([./-])${DAY}\\1${DAY}|${DAY}([./-])${DAY}\\2${YEAR})(?![\\d./-])`,
    "g",
  ),
  // Payment cards.
  /(?<![\d+])[3-6]\d{3}([ -])\d{4}\1\d{4}\1\d{4}(?!\d)/g,
  // Service codes such as `#31#` and `*123*4#`, then North America's `*67` and its kin.
  /(?<!\d)[*#]+\d+(?:\*[+\d]+)*#/g,
  /(?<!\d)\*(?:272|\d\d)/g,
  // Extensions, and what is dialled after a pause or ends in a hash.
  /(?<=\d{2}\s?)(?:,,+|;;+|[pwx#]+|;?ext\w*[.:=]?\s?|;(?:isub|postd)=)\d[\d,;*#pw]*/gi,
  /(?<=\d)[,;]\d+#/g,
  // A short note in brackets, such as opening hours.
  /(?<=\d ?)\([\d -]{1,5}\)(?![ .-]*\d)/g,
  // The markers of a list.
  /(?<=^|\s)[1-9]\)(?=\s)/g,
];

/** Leaves ASCII digits and punctuation, with a `|` in place of anything that only looks like a number. */
export function tidy(saved: string): string {
  const text = plainCharacters(saved)
    .trim()
    .replace(/^tel:([^;]*);.*?phone-context=(\+[\d-]+).*/i, "$2 $1")
    // A spreadsheet's decimal places and thousands.
    .replace(/^(\+?\d{7,})[.,]00?$/, "$1")
    .replace(/^\+?\d{1,3}(?:[,'’]\d{3}){2,}$/, (number) => number.replace(/[,'’]/g, ""));
  return NOT_NUMBERS.reduce((left, pattern) => left.replace(pattern, "|"), text);
}

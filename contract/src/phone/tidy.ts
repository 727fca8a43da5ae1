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
    .replace(/%(2[\dA-F]|3B)/gi, (_, hex: string) => String.fromCharCode(Number.parseInt(hex, 16)));
}

/** A tab or a tilde may lie within a number or end it, so each becomes a wide gap. */
function plainPunctuation(text: string): string {
  return text
    .replace(/[\p{Pd}−˗ーㅡ─━ـ⁃·•∙⋅・‧_]/gu, "-")
    .replace(/[。٫]/g, ".")
    .replace(/➕/g, "+")
    .replace(/[\t~]/g, "  ")
    .replace(/[^\P{Cc}\r\n]|[\p{Zs}\u2800\ufffd]|(?<=\d)['’٬](?=\d)/gu, " ")
    .replace(/\\n/g, "\n")
    .replace(/[⁄∕]|\\+(?= ?\d)/g, "/")
    .replace(/\\/g, "");
}

const DAY = "(?:0?[1-9]|[12]\\d|3[01])";
const YEAR = "(?:19|20)\\d\\d";

/** What holds digits that are nobody's number. */
const NOT_NUMBERS = [
  // Emails, but not the number in `sip:+12015550123@host`.
  /(?<![\w.+-])[\w.][\w.+-]*@[^\s,;/]+/g,
  // Web addresses, unless they hold a number with its plus.
  /(?:https?:\/|\.(?:com|net|org|us))\/[^\s+]*/gi,
  // A spreadsheet has rounded the last digits away.
  /\d[.,]\d+E\+?\d+/gi,
  new RegExp(
    `(?<![\\d./-])(?:${YEAR}([./-])${DAY}\\1${DAY}|${DAY}([./-])${DAY}\\2${YEAR})(?![\\d./-])`,
    "g",
  ),
  // Brazil's tax numbers, which people save to send money to.
  /(?<!\d)\d{3}\.\d{3}\.\d{3}-\d\d(?!\d)/g,
  // Payment cards.
  /(?<![\d+])[3-6]\d{3}([ -])\d{4}\1\d{4}\1\d{4}(?!\d)/g,
  // Service codes such as `#31#` and `*123*4#`, then North America's `*67` and its kin.
  /(?<!\d)[*#]+\d+(?:\*[+\d]+)*#/g,
  /(?<!\d)\*(?:272|\d\d)/g,
  // Set apart and before a whole number, these letters stand for "work" and "phone", and are no pause.
  /(?<=\s)[pw](?=(?:\d[ .-]?){9})/gi,
  // Extensions, and what is dialled after a pause or ends in a hash. A pause may also follow a dial prefix.
  /(?<=(?:\d[ ()./-]{0,3}){4}\d\s?)(?:,,+|;;+|[pwx#]+|;?ext\w*[.:=]?\s?|;(?:isub|postd)=)\d[\d,;*#pw]*/gi,
  /(?:(?<=\d)[,;]+|\b(?:pin|id|code|passcode):?)[\d ]+#/gi,
  // The digits of a label, as in "Tel2", "2nd", "9am", "9:00" and "24h".
  /(?<=\p{L}{3})[1-5](?= )/gu,
  /(?<=\d[ -])(?:\d(?:st|nd|rd)|(?:\d-)?1?\d[ap]m|\d\d?:[03]0|24(?:h|hrs?|\/7))\b/gi,
  // A short note in brackets, such as opening hours.
  /(?<=\d ?)\([\d -]{1,5}\)(?![ .-]*\d)/g,
  // The markers of a list.
  /(?<=^|\s)[1-9]\)(?=\s)/g,
];

/** Leaves ASCII digits and punctuation, with a `|` in place of anything that only looks like a number. */
export function tidy(saved: string): string {
  const text = plainPunctuation(plainCharacters(saved))
    .trim()
    .replace(/(?:wa\.me\/|whatsapp\.com\/send\/?\?phone=)(?=\d)/gi, "+")
    .replace(/^tel:([^;]*);.*?phone-context=(\+[\d-]+).*/i, "$2 $1")
    // A spreadsheet's decimal places and thousands.
    .replace(/^(\+?\d{7,})[.,]00?$/, "$1")
    .replace(/^\+?\d{1,3}(?:,\d{3}){2,}$/, (number) => number.replace(/,/g, ""));
  return NOT_NUMBERS.reduce((left, pattern) => left.replace(pattern, "|"), text);
}

import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";
import type { ErrorDefinition } from "./route.ts";

export const textErrors = {
  blank: { status: 400, message: "This can't be empty." },
} as const satisfies Record<string, ErrorDefinition>;

/** Above the longest emoji, so that only a pile of combining marks meets it. */
const MAX_UNITS_PER_CHARACTER = 16;

const UNSTORABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;
/** Direction marks, and the unseen line-breaking hints that come with pasted text. Joiners stay, as they are spelling. */
const LAYOUT_MARKS = /[\p{Bidi_Control}\u00ad\u200b\u2060\ufeff]/gu;
/** The three listed are a braille cell, a stand-in for an object and a note head, all drawn as nothing. */
const VISIBLE =
  /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cs}\p{Cf}\p{M}\u2800\ufffc\u{1d159}]/u;
const OTHER_LINE_BREAKS = /\r\n?|[\v\f\x85]/g;
const DIGIT = /\p{Nd}/u;

/** Characters as a reader counts them: a flag or a family emoji is one. */
export function characterCount(text: string): number {
  return countGraphemes(text);
}

/** The first `max` characters, with no emoji cut in two. */
export function firstCharacters(text: string, max: number): string {
  if (text.length <= max) return text;
  const kept: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (kept.push(character) === max) break;
  }
  return kept.join("");
}

function fits(text: string, max: number): boolean {
  if (text.length <= max) return true;
  return text.length <= max * MAX_UNITS_PER_CHARACTER && characterCount(text) <= max;
}

function limited(max: number, tidy: (text: string) => string): z.ZodString {
  return z
    .string()
    .overwrite((text) => {
      if (!VISIBLE.test(text)) return "";
      // Normalizing takes quadratic time on a pile of marks, so what is far too long goes straight to its refusal.
      const storable = text.replace(OTHER_LINE_BREAKS, "\n").replace(UNSTORABLE, "").trim();
      return storable.length > max * MAX_UNITS_PER_CHARACTER ? storable : tidy(storable).trim();
    })
    .check(({ value, issues }) => {
      if (!fits(value, max)) {
        issues.push({
          code: "too_big",
          origin: "string",
          maximum: max,
          inclusive: true,
          input: value,
        });
      }
    })
    .meta({ maxLength: max });
}

/** One line that is shown among other text, so it may not carry marks that reorder its neighbours. */
export function line(max: number): z.ZodString {
  return limited(max, (text) => text.replace(LAYOUT_MARKS, "").replace(/\s+/g, " ").normalize());
}

/** Text shown in a block of its own, with its line breaks. */
export function paragraph(max: number): z.ZodString {
  return limited(max, (text) => text);
}

export function required(text: z.ZodString): z.ZodString {
  return text.min(1, "blank");
}

/** Writes the digits of any script as 0 to 9. Unicode keeps them in order from zero, in unbroken sets of ten. */
export function asciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const point = digit.codePointAt(0) as number;
    let first = point;
    while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
    return String((point - first) % 10);
  });
}

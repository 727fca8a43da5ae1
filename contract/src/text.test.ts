import { expect, test } from "vitest";
import { asciiDigits, characterCount, firstCharacters, line, paragraph, required } from "./text.ts";

const name = required(line(40));

test.each([
  "Zoë",
  "O’Brien",
  "美咲",
  "민준",
  "محمد",
  "שָׂרָה",
  "प्रिया",
  "สมชาย",
  "𞤀𞤣𞤤",
  "علی\u200cرضا",
  "ශ්\u200dරී",
  "X",
])("the name %s is kept as it is", (text) => expect(name.parse(text)).toBe(text.normalize()));

test.each([
  "",
  " \u00a0\u3000",
  "\u200b\u200d",
  "\u3164",
  "\u115f\u1160",
  "\u2800",
  "\ufe0f",
  "\u0301",
  "\u202e",
  "\u0001\u200b",
  "\ud800\u2060",
  "\ufffc",
  "\u{1d159}",
  "\u{e0041}",
])("a name of only %j is blank", (text) =>
  expect(name.safeParse(text).error?.issues[0].message).toBe("blank"),
);

test.each([
  ["  Mary \t\r\n Ann ", "Mary Ann"],
  ["Mary\rAnn", "Mary Ann"],
  ["Zoe\u0308", "Zoë"],
  ["\u202eAna\u2066\u200f", "Ana"],
  ["A\0na\ud83d", "Ana"],
  ["\u200b Mari\u00adan\ufeffne\u2060 \u200b", "Marianne"],
])("the line %j is tidied to %j", (text, tidied) => expect(name.parse(text)).toBe(tidied));

test("a paragraph keeps its line breaks, in one form", () => {
  expect(paragraph(9).parse(" a\r\n\r\nb\rc\0 ")).toBe("a\n\nb\nc");
});

test.each(["a", "é", "😀", "🇵🇹", "👍🏽", "👨‍👩‍👧‍👦", "🏴󠁧󠁢󠁳󠁣󠁴󠁿", "🧑🏿‍❤️‍💋‍🧑🏻", "क्षि"])(
  "%s counts as one character",
  (character) => {
    expect(characterCount(character)).toBe(1);
    expect(name.parse(character.repeat(40))).toBe(character.repeat(40));
    expect(name.safeParse(character.repeat(41)).error?.issues[0].code).toBe("too_big");
  },
);

test("a pile of marks on one letter is too long", () => {
  expect(name.safeParse(`a${"\u0301\u0316".repeat(60_000)}`).error?.issues[0].code).toBe("too_big");
});

test("the digits of every numbering system become 0 to 9", () => {
  const written = Intl.supportedValuesOf("numberingSystem")
    .map((numberingSystem) =>
      (1234567890).toLocaleString("en", { numberingSystem, useGrouping: false }),
    )
    .filter((text) => /^\p{Nd}+$/u.test(text));
  expect(written.length).toBeGreaterThan(50);
  expect(new Set(written.map(asciiDigits))).toEqual(new Set(["1234567890"]));
});

test("a cut keeps whole characters", () => {
  expect(firstCharacters("ab👨‍👩‍👧‍👦🇧🇷c", 3)).toBe("ab👨‍👩‍👧‍👦");
  expect(firstCharacters("🇧🇷🇵🇹", 2)).toBe("🇧🇷🇵🇹");
});

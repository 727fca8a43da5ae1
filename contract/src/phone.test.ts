import * as fc from "fast-check";
import examples from "libphonenumber-js/examples.mobile.json" with { type: "json" };
import { getCountries, getExampleNumber } from "libphonenumber-js/max";
import { expect, test } from "vitest";
import { MAX_SAVED_LENGTH } from "./contact-hash.ts";
// Model-written and model-labelled.
import cases from "./phone/saved-numbers.json" with { type: "json" };
import { numbersIn } from "./phone.ts";

test.each(cases)("$kind: $saved in $region", ({ saved, expected, region, ownNumber }) => {
  expect(numbersIn(saved, { region, ownNumber })).toEqual(expected);
});

test.each(getCountries())("the example mobile of %s round-trips", (region) => {
  const example = getExampleNumber(region, examples);
  const { number } = example;
  expect(numbersIn(example.formatNational(), { region })).toEqual([number]);
  expect(numbersIn(example.formatNational(), { region: "US", ownNumber: number })).toEqual([
    number,
  ]);
  for (const saved of [number, example.formatInternational(), example.getURI()])
    expect(numbersIn(saved, {})).toEqual([number]);
});

test("reads the digits of every script that the runtime can write numbers in", () => {
  for (const numberingSystem of Intl.supportedValuesOf("numberingSystem")) {
    const { format } = new Intl.NumberFormat("en", { numberingSystem, useGrouping: false });
    expect(numbersIn(format(2015550189), { region: "US" }), numberingSystem).toEqual([
      "+12015550189",
    ]);
  }
});

test("the country of the member's number stands in for the number", () => {
  expect(numbersIn("81234 56789", { region: "US", ownCountry: "IN" })).toEqual(["+918123456789"]);
});

test("whatever it finds reads as itself, so a contact and a sign-in agree", () => {
  const saved = fc.stringMatching(/^[+0]?\d{1,4}[ /-]?\d{3,5}[ ,x-]?\d{3,5}$/);
  fc.assert(
    fc.property(saved, fc.constantFrom(...getCountries()), (text, region) => {
      for (const number of numbersIn(text, { region }))
        expect(numbersIn(number, {})).toEqual([number]);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test("does not read a field past the limit", () => {
  expect(numbersIn("+12015550123".padEnd(MAX_SAVED_LENGTH))).toEqual(["+12015550123"]);
  expect(numbersIn("+12015550123".padEnd(MAX_SAVED_LENGTH + 1))).toEqual([]);
});

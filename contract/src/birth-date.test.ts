import { expect, test } from "vitest";
import { ageOn, birthDateFault } from "./birth-date.ts";

test.each([
  ["2000-06-15", "2018-06-14T23:59:59Z", 17],
  ["2000-06-15", "2018-06-15T00:00:00Z", 18],
  ["1999-12-31", "2020-01-01T00:00:00Z", 20],
  ["2008-02-29", "2026-02-28T12:00:00Z", 17],
  ["2008-02-29", "2026-03-01T00:00:00Z", 18],
  ["2008-02-29", "2028-02-29T00:00:00Z", 20],
])("someone born on %s is, at %s, %i", (birthDate, now, age) => {
  expect(ageOn(birthDate, Date.parse(now))).toBe(age);
});

test.each([
  ["2009-01-06", undefined],
  ["2009-01-07", "tooYoung"],
  ["2027-01-07", "impossibleBirthDate"],
  ["1906-01-07", undefined],
  ["0094-05-17", "impossibleBirthDate"],
])("on 6 January 2027, %s gives %s", (birthDate, fault) => {
  expect(birthDateFault(birthDate, Date.parse("2027-01-06"))).toBe(fault);
});

import { expect, onTestFinished, test, vi } from "vitest";
import { dateOrder, formatBirthDate, readTypedDate } from "./typed-date.ts";

test.each([
  ["en-US", "month day year"],
  ["en-GB", "day month year"],
  ["de-DE", "day month year"],
  ["ja-JP", "year month day"],
  ["ar-EG", "day month year"],
  ["fa-IR", "year month day"],
  ["th-TH", "day month year"],
  ["bn-BD", "day month year"],
])("%s writes %s", (locale, order) => expect(dateOrder(locale).join(" ")).toBe(order));

test.each([
  ["7", "5", "1994", { birthDate: "1994-05-07" }],
  ["١٧", "０５", "१९९४", { birthDate: "1994-05-17" }],
  ["29", "02", "1996", { birthDate: "1996-02-29" }],
  ["29", "02", "1995", { fault: "impossibleBirthDate" }],
  ["31", "4", "1995", { fault: "impossibleBirthDate" }],
  ["5", "17", "1994", { fault: "impossibleBirthDate" }],
  ["x", "5", "1994", { fault: "impossibleBirthDate" }],
  ["17", "5", "94", { fault: "incomplete" }],
  ["", "5", "1994", { fault: "incomplete" }],
  ["17", "5", "2015", { fault: "tooYoung" }],
])("day %s, month %s and year %s read as %j", (day, month, year, reading) => {
  expect(readTypedDate({ day, month, year }, Date.parse("2027-01-06"))).toEqual(reading);
});

test.each(["Pacific/Pago_Pago", "Pacific/Kiritimati"])(
  "a birth date does not shift in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    expect(new Date(Date.UTC(2020, 0, 1)).getTimezoneOffset()).not.toBe(0);
    expect(formatBirthDate("1996-02-29", "en-GB")).toBe("29 February 1996");
  },
);

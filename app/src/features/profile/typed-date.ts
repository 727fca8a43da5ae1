import { birthDateFault } from "@orbit/contract/birth-date";
import { asciiDigits } from "@orbit/contract/text";
import { z } from "zod";

export type DatePart = "day" | "month" | "year";
export type TypedDate = Record<DatePart, string>;

/** A birth date names a day and no moment, so it is read and written in UTC wherever the device is. */
const CALENDAR = { timeZone: "UTC", calendar: "gregory" } as const;

/** The order in which this locale writes a date. */
export function dateOrder(locale: string): DatePart[] {
  const sample = { day: "22", month: "11", year: "1933" };
  const format = new Intl.DateTimeFormat(locale, {
    ...CALENDAR,
    day: "numeric",
    month: "numeric",
    year: "numeric",
  });
  const written = asciiDigits(format.format(Date.UTC(1933, 10, 22)));
  const parts: DatePart[] = ["day", "month", "year"];
  return parts.sort((one, other) => written.indexOf(sample[one]) - written.indexOf(sample[other]));
}

/** "17 May 1994" */
export function formatBirthDate(birthDate: string, locale: string): string {
  const format = new Intl.DateTimeFormat(locale, {
    ...CALENDAR,
    day: "numeric",
    month: "long",
    year: "numeric",
  });
  return format.format(Date.parse(birthDate));
}

export function typedFrom(birthDate = ""): TypedDate {
  const [year = "", month = "", day = ""] = birthDate.split("-");
  return { day, month, year };
}

export type DateReading =
  | { birthDate: string; fault?: undefined }
  | { birthDate?: undefined; fault: "incomplete" | "impossibleBirthDate" | "tooYoung" };

export function readTypedDate(typed: TypedDate, now: number): DateReading {
  const digits = (part: DatePart): string => asciiDigits(typed[part]).trim();
  if (!digits("day") || !digits("month") || digits("year").length < 4)
    return { fault: "incomplete" };
  const birthDate = [
    digits("year"),
    digits("month").padStart(2, "0"),
    digits("day").padStart(2, "0"),
  ].join("-");
  if (!z.iso.date().safeParse(birthDate).success) return { fault: "impossibleBirthDate" };
  const fault = birthDateFault(birthDate, now);
  return fault ? { fault } : { birthDate };
}

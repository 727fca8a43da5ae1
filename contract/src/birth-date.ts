import { profileLimits } from "./api/profiles.ts";

/** Whole years from a `YYYY-MM-DD` date to the UTC day of `now`. A 29 February birthday falls on 1 March. */
export function ageOn(birthDate: string, now: number): number {
  return agesOn(now)(birthDate);
}

/** `ageOn` for many people, with the calendar read once. */
export function agesOn(now: number): (birthDate: string) => number {
  const date = new Date(now);
  const [year, month, day] = [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()];
  return (birthDate) => {
    const years = year - Number(birthDate.slice(0, 4));
    const months = month - Number(birthDate.slice(5, 7));
    return (months || day - Number(birthDate.slice(8))) < 0 ? years - 1 : years;
  };
}

/** Why someone born on this date cannot be a member, as an error code. */
export function birthDateFault(
  birthDate: string,
  now: number,
): "impossibleBirthDate" | "tooYoung" | undefined {
  const age = ageOn(birthDate, now);
  if (age < 0 || age > profileLimits.maxAge) return "impossibleBirthDate";
  return age < profileLimits.minAge ? "tooYoung" : undefined;
}

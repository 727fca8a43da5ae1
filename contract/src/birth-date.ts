/** Whole years from a `YYYY-MM-DD` date to the UTC day of `now`. A 29 February birthday falls on 1 March. */
export function ageOn(birthDate: string, now: number): number {
  const today = new Date(now).toISOString();
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5, 10) < birthDate.slice(5) ? years - 1 : years;
}

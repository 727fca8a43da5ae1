/** A true or false column. SQLite has no boolean, so both databases keep a number. */
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

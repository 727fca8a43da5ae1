/** A browser can give a position but not its city, so the city is typed. */
export const readCity = undefined;

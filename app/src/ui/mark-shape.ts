/** A dot of radius `r` on a ring around the origin, at an angle clockwise from three o'clock. */
export function rider(
  ring: number,
  degrees: number,
  r: number,
): { cx: number; cy: number; r: number } {
  const angle = (degrees * Math.PI) / 180;
  return { cx: ring * Math.cos(angle), cy: ring * Math.sin(angle), r };
}

/** In a square from -50 to 50. The app's icons are drawn from it too. */
export const markShape = {
  centre: 12,
  stroke: 3,
  rings: [25, 41],
  riders: [rider(25, 140, 7), rider(41, -48, 8.5), rider(41, 62, 6)],
};

import { profileLimits } from "@orbit/contract/api/profiles";
import { direction } from "@/i18n";
import { space } from "@/ui/tokens";

export interface Point {
  x: number;
  y: number;
}

export interface Slots {
  size: { width: number; height: number };
  height: number;
  /** A slot's offset from the first one. */
  at(index: number): Point;
  /** Of the first `count` slots, the one nearest to an offset. */
  nearest(point: Point, count: number): number;
}

const COLUMNS = 3;
const GAP = space.sm;

/** The places of the editor's photos in a grid of this width. */
export function slotsIn(gridWidth: number): Slots {
  const width = Math.max(0, gridWidth - GAP * (COLUMNS - 1)) / COLUMNS;
  const height = (width * 5) / 4;
  const at = (index: number): Point => ({
    x: (index % COLUMNS) * (width + GAP) * (direction === "rtl" ? -1 : 1),
    y: Math.floor(index / COLUMNS) * (height + GAP),
  });
  return {
    size: { width, height },
    height: at(profileLimits.maxPhotos - 1).y + height,
    at,
    nearest({ x, y }, count): number {
      const distances = Array.from({ length: count }, (_, index) =>
        Math.hypot(at(index).x - x, at(index).y - y),
      );
      return distances.indexOf(Math.min(...distances));
    },
  };
}

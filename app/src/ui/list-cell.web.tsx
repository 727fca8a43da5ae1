import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** A FlashList's cell. The list reuses cells where they stand in the page, and Tab follows the page. */
export function ListCell({ index, ...cell }: ViewProps & { index: number }): ReactNode {
  return <View {...cell} {...{ dataSet: { cell: index } }} />;
}

function putInOrder(list: HTMLElement): void {
  const cells = [...list.querySelectorAll<HTMLElement>(":scope > [data-cell]")];
  const sorted = cells.toSorted(
    (one, other) => Number(one.dataset.cell) - Number(other.dataset.cell),
  );
  if (sorted.every((cell, place) => cell === cells[place])) return;
  // The others move around the focused cell, which would lose the focus if it moved.
  const fixed = Math.max(
    0,
    sorted.findIndex((cell) => cell.matches(":focus-within")),
  );
  sorted[fixed]?.before(...sorted.slice(0, fixed));
  sorted[fixed]?.after(...sorted.slice(fixed + 1));
}

function beforeTab({ key }: KeyboardEvent): void {
  if (key !== "Tab") return;
  for (const list of document.querySelectorAll<HTMLElement>(":has(> [data-cell])"))
    putInOrder(list);
}

document.addEventListener("keydown", beforeTab, { capture: true });

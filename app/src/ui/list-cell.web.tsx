import {
  type CSSProperties,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
} from "react";

interface ListCellProps {
  ref: RefObject<HTMLDivElement>;
  index: number;
  style: CSSProperties;
  onLayout(event: { nativeEvent: { layout: { width: number; height: number } } }): void;
  children: ReactNode;
}

/** A FlashList's cell. A scroll moves every cell, and a `View` would translate each one's style anew. */
export function ListCell({ ref, index, style, onLayout, children }: ListCellProps): ReactNode {
  const reportSize = useEffectEvent(({ clientWidth: width, clientHeight: height }: Element) =>
    onLayout({ nativeEvent: { layout: { width, height } } }),
  );
  useEffect(() => {
    const cell = ref.current;
    const observer = new ResizeObserver(() => cell.isConnected && reportSize(cell));
    observer.observe(cell);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <div ref={ref} data-cell={index} style={{ display: "flex", contain: "layout style", ...style }}>
      {children}
    </div>
  );
}

/** The list reuses cells where they stand in the page, and Tab follows the page. */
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

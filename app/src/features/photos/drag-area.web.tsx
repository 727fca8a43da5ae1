import { type PointerEvent, type ReactNode, useRef } from "react";
import type { DragAreaProps } from "./drag-area";

/** A shorter move is a press. */
const SLOP = 6;

export function DragArea({ onDrag, onDrop, children }: DragAreaProps): ReactNode {
  const press = useRef<{ x: number; y: number; dragging?: true }>(undefined);

  function move({ buttons, clientX, clientY, currentTarget, pointerId }: PointerEvent): void {
    if (!press.current || buttons !== 1) return;
    const [x, y] = [clientX - press.current.x, clientY - press.current.y];
    if (!press.current.dragging && Math.hypot(x, y) < SLOP) return;
    press.current.dragging = true;
    // This also keeps the release from clicking what is inside.
    currentTarget.setPointerCapture(pointerId);
    onDrag(x, y);
  }

  function release(): void {
    if (press.current?.dragging) onDrop();
    press.current = undefined;
  }

  return (
    <div
      style={{ display: "grid", flex: 1, touchAction: "pan-y", userSelect: "none" }}
      onPointerDown={({ clientX, clientY }) => {
        press.current = { x: clientX, y: clientY };
      }}
      onPointerMove={move}
      onPointerUp={release}
      onPointerCancel={release}
    >
      {children}
    </div>
  );
}

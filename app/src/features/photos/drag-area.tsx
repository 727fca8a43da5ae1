import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

export interface DragAreaProps {
  /** How far the finger has come since the drag began. */
  onDrag(x: number, y: number): void;
  onDrop(): void;
  children: ReactNode;
}

/** Holding first tells a drag from a scroll. */
const HOLD_MS = 200;

export function DragArea({ onDrag, onDrop, children }: DragAreaProps): ReactNode {
  const pan = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    runOnJS: true,
    onActivate: () => onDrag(0, 0),
    onUpdate: ({ translationX, translationY }) => onDrag(translationX, translationY),
    onDeactivate: onDrop,
  });
  return (
    <GestureDetector gesture={pan}>
      <View style={{ flex: 1 }}>{children}</View>
    </GestureDetector>
  );
}

import { type ReactNode, useEffect, useState } from "react";
import { Animated, StyleSheet } from "react-native";
import { useReducedMotion } from "@/ui/phone-parts";
import { motion } from "@/ui/tokens";
import { DragArea } from "./drag-area";
import type { Point, Slots } from "./slots";

interface SlidingTileProps {
  slots: Slots;
  /** Where it rests, and where a drag of it starts. */
  slot: number;
  lifted: boolean;
  onDrag(to: Point): void;
  onDrop(): void;
  children: ReactNode;
}

/** Follows the finger while it is lifted, and otherwise slides to its slot. */
export function SlidingTile({
  slots,
  slot,
  lifted,
  onDrag,
  onDrop,
  children,
}: SlidingTileProps): ReactNode {
  const { x, y } = slots.at(slot);
  const [place] = useState(() => new Animated.ValueXY({ x, y }));
  const duration = useReducedMotion() ? 0 : motion.quick;

  useEffect(() => {
    if (!lifted)
      Animated.timing(place, { toValue: { x, y }, duration, useNativeDriver: false }).start();
  }, [place, x, y, lifted, duration]);

  function drag(byX: number, byY: number): void {
    const to = { x: x + byX, y: y + byY };
    place.setValue(to);
    onDrag(to);
  }

  const transform = [
    { translateX: place.x },
    { translateY: place.y },
    { scale: lifted ? 1.06 : 1 },
  ];
  return (
    <Animated.View style={[styles.tile, slots.size, { transform, zIndex: lifted ? 2 : 1 }]}>
      <DragArea onDrag={drag} onDrop={onDrop}>
        {children}
      </DragArea>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ tile: { position: "absolute", top: 0, start: 0 } });

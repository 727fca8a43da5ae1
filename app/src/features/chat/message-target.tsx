import type { ReactNode } from "react";
import { Pressable } from "react-native";

export interface MessageTargetProps {
  mine: boolean;
  /** Names the control that opens the options. */
  label: string;
  /** Who wrote it, and what. */
  spoken: string;
  /** Undefined for a message with no options. */
  onOpen: (() => void) | undefined;
  children: ReactNode;
}

/** Opens a message's options, by a tap or a long press. */
export function MessageTarget({ spoken, onOpen, children }: MessageTargetProps): ReactNode {
  return (
    <Pressable
      role={onOpen ? "button" : undefined}
      aria-label={spoken}
      onPress={onOpen}
      onLongPress={onOpen}
      style={({ pressed }) => pressed && onOpen && { opacity: 0.8 }}
    >
      {children}
    </Pressable>
  );
}

import type { ReactNode } from "react";
import { Pressable, type ViewStyle } from "react-native";
import { t } from "@/i18n";

export interface MessageTargetProps {
  mine: boolean;
  /** Names the control that opens the options. */
  label: string;
  /** Who wrote it, and what, for a phone's screen reader. */
  speaker: string;
  text: string;
  style: ViewStyle;
  /** Undefined for a message with no options. */
  onOpen: (() => void) | undefined;
  children: ReactNode;
}

/** Opens a message's options, by a tap or a long press. */
export function MessageTarget(props: MessageTargetProps): ReactNode {
  const { speaker, text, style, onOpen, children } = props;
  return (
    <Pressable
      role={onOpen ? "button" : undefined}
      aria-label={t("chat.announce", { name: speaker, text })}
      onPress={onOpen}
      onLongPress={onOpen}
      style={({ pressed }) => [style, pressed && onOpen && { opacity: 0.8 }]}
    >
      {children}
    </Pressable>
  );
}

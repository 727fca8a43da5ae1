import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { hasMouse } from "@/device/pointer";
import { Icon } from "@/ui/icon";
import { layout, radius } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import type { MessageTargetProps } from "./message-target";

/** A mouse must be free to select the text, so it and the keyboard get a button beside the bubble. */
export function MessageTarget({ mine, label, onOpen, children }: MessageTargetProps): ReactNode {
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  return (
    <View onPointerEnter={() => setHovered(hasMouse())} onPointerLeave={() => setHovered(false)}>
      {hasMouse() ? (
        children
      ) : (
        <Pressable
          tabIndex={-1}
          onPress={({ target }) => !(target instanceof HTMLAnchorElement) && onOpen?.()}
          onLongPress={onOpen}
        >
          {children}
        </Pressable>
      )}
      {onOpen && (
        <Touchable
          aria-label={label}
          onPress={onOpen}
          onFocus={({ target }) =>
            setFocused((target as unknown as Element).matches(":focus-visible"))
          }
          onBlur={() => setFocused(false)}
          style={[styles.beside, mine ? styles.before : styles.after]}
        >
          {(hovered || focused) && <Icon name="ellipsis" size={22} />}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: {
    position: "absolute",
    top: "50%",
    marginTop: -layout.target / 2,
    width: layout.target,
    height: layout.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  before: { start: -layout.target },
  after: { end: -layout.target },
});

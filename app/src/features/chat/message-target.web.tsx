import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { IconButton } from "@/ui/icon-button";
import { layout } from "@/ui/tokens";
import { hasMouse } from "./has-mouse";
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
        <View
          onFocus={({ target }) =>
            setFocused((target as unknown as Element).matches(":focus-visible"))
          }
          onBlur={() => setFocused(false)}
          style={[
            styles.beside,
            mine ? styles.before : styles.after,
            !hovered && !focused && styles.unseen,
          ]}
        >
          <IconButton icon="ellipsis" label={label} onPress={onOpen} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  before: { start: -layout.target },
  after: { end: -layout.target },
  unseen: { opacity: 0 },
});

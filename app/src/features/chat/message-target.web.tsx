import { type CSSProperties, type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import { hasMouse } from "@/device/pointer";
import { Icon } from "@/ui/icon";
import { layout, radius } from "@/ui/tokens";
import type { MessageTargetProps } from "./message-target";

/** A mouse must be free to select the text, so it and the keyboard get a button beside the bubble. */
export function MessageTarget(props: MessageTargetProps): ReactNode {
  const { mine, label, style, onOpen, children } = props;
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={style}
      onPointerEnter={() => setHovered(hasMouse())}
      onPointerLeave={() => setHovered(false)}
    >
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
        // The browser's own, since a scroll redraws one for each row and a `Touchable` is slow to draw.
        <button
          type="button"
          aria-label={label}
          onClick={onOpen}
          onFocus={({ target }) => setFocused(target.matches(":focus-visible"))}
          onBlur={() => setFocused(false)}
          style={mine ? before : after}
        >
          {(hovered || focused) && <Icon name="ellipsis" size={22} />}
        </button>
      )}
    </View>
  );
}

const beside: CSSProperties = {
  position: "absolute",
  top: "50%",
  marginTop: -layout.target / 2,
  width: layout.target,
  height: layout.target,
  display: "flex",
  alignItems: "center",
  justifyContent: "center",
  border: "none",
  borderRadius: radius.pill,
  background: "none",
  cursor: "pointer",
};
const before = { ...beside, insetInlineStart: -layout.target };
const after = { ...beside, insetInlineEnd: -layout.target };

import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** React Native Web presses buttons with Space and Enter, but leaves one of the two out for other roles. */
function missingKey(role: PressableProps["role"], onPress: () => unknown): object {
  if (Platform.OS !== "web" || role === "button") return {};
  return {
    onKeyDownCapture(event: KeyboardEvent): void {
      if (event.key !== (role === "link" ? "Enter" : " ") || event.target !== event.currentTarget)
        return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

/** The base of every control: a button unless given another role, dimmed while pressed. */
export function Touchable({ role = "button", style, onPress, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        rest.disabled && { opacity: 0.45 },
      ]}
      {...(onPress && !rest.disabled && missingKey(role, onPress))}
      {...rest}
    />
  );
}

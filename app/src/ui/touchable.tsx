import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { disabledOpacity } from "./tokens";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress?(): unknown;
  /** False for a disabled control that holds its reason, which must stay easy to read. */
  faded?: boolean;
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
export function Touchable(props: TouchableProps): ReactNode {
  const { role = "button", faded = props.disabled, style, onPress, ...rest } = props;
  return (
    <Pressable
      role={role}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.6 },
        faded && { opacity: disabledOpacity },
      ]}
      {...(onPress && !rest.disabled && missingKey(role, onPress))}
      {...rest}
    />
  );
}

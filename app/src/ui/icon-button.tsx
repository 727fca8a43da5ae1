import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { useColors } from "./theme";
import { type ColorRole, layout, radius } from "./tokens";
import { Tooltip } from "./tooltip";
import { Touchable } from "./touchable";

const variants = {
  plain: { ink: "text" },
  surface: { fill: "surface", ink: "text" },
  soft: { fill: "accentSoft", ink: "accent" },
  primary: { fill: "accent", ink: "onAccent" },
  onPhoto: { fill: "scrim", ink: "onPhoto" },
} satisfies Record<string, Look>;

interface Look {
  fill?: ColorRole;
  ink: ColorRole;
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof variants;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and says why when it is tapped. */
  disabledReason?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { variant = "plain", busy, disabledReason } = props;
  const { fill, ink }: Look = variants[variant];
  const colors = useColors();
  return (
    <Tooltip text={disabledReason}>
      <Touchable
        aria-label={props.label}
        aria-busy={busy}
        accessibilityHint={disabledReason}
        disabled={props.disabled || Boolean(disabledReason)}
        onPress={busy ? undefined : props.onPress}
        style={[styles.button, fill && { backgroundColor: colors[fill] }, props.style]}
      >
        {busy ? <Spinner color={ink} /> : <Icon name={props.icon} size={22} color={ink} />}
      </Touchable>
    </Tooltip>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.target,
    height: layout.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});

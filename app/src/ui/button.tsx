import { type ReactNode, useId } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { useColors } from "./theme";
import { type ColorRole, layout, radius, space } from "./tokens";
import { Tooltip } from "./tooltip";
import { Touchable } from "./touchable";

const variants = {
  primary: { fill: "accent", ink: "onAccent" },
  secondary: { edge: "outline", ink: "text" },
  soft: { fill: "accentSoft", ink: "accent" },
  ghost: { ink: "text" },
  link: { ink: "accent" },
  danger: { fill: "danger", ink: "background" },
} satisfies Record<string, Look>;

interface Look {
  fill?: ColorRole;
  edge?: ColorRole;
  ink: ColorRole;
}

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof variants;
  /** For rows and headers. A small button tells its `disabledReason` when tapped. */
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and says why beneath it. */
  disabledReason?: string;
  /** A fuller name for screen readers, which must contain the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = "primary", small, icon, busy, disabledReason } = props;
  const { fill, edge, ink }: Look = variants[variant];
  const colors = useColors();
  const reasonId = useId();
  const reasonBeneath = small ? undefined : disabledReason;
  return (
    <View style={[styles.stack, props.style]}>
      <Tooltip text={small ? disabledReason : undefined}>
        <Touchable
          aria-label={props.accessibilityLabel ?? label}
          aria-busy={busy}
          {...(reasonBeneath && { "aria-describedby": reasonId })}
          accessibilityHint={disabledReason}
          disabled={props.disabled || Boolean(disabledReason)}
          onPress={busy ? undefined : props.onPress}
          style={[
            styles.button,
            small && styles.small,
            fill && { backgroundColor: colors[fill] },
            edge && { borderColor: colors[edge] },
          ]}
        >
          <View style={[styles.content, busy && styles.hidden]}>
            {icon && <Icon name={icon} size={small ? 16 : 20} color={ink} />}
            <Text
              variant={small ? "label" : "body"}
              color={ink}
              strong
              centered
              style={styles.label}
            >
              {label}
            </Text>
          </View>
          {busy && (
            <View aria-hidden style={[StyleSheet.absoluteFill, styles.content]}>
              <Spinner color={ink} />
            </View>
          )}
        </Touchable>
      </Tooltip>
      {reasonBeneath ? (
        <Text id={reasonId} variant="label" color="textMuted" centered>
          {reasonBeneath}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { maxWidth: "100%", gap: space.sm },
  button: {
    minHeight: 52,
    justifyContent: "center",
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  small: { minHeight: layout.target, paddingHorizontal: space.lg },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});

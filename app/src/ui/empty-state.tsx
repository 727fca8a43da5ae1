import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Icon, type IconName } from "./icon";
import { rider } from "./mark-shape";
import { Column } from "./stack";
import { Text } from "./text";
import { useColors } from "./theme";
import { space } from "./tokens";

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Sits where the mark has its dot. */
  icon?: IconName;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

const ART = 168;

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.art}>
        <Svg width={ART} height={ART} viewBox="-84 -84 168 168" style={StyleSheet.absoluteFill}>
          <Circle r={54} fill="none" stroke={colors.border} strokeWidth={1.5} />
          <Circle r={78} fill="none" stroke={colors.border} strokeWidth={1.5} />
          <Circle r={icon ? 32 : 16} fill={icon ? colors.accentSoft : colors.accent} />
          <Circle {...rider(54, 140, 5)} fill={colors.text} />
          <Circle {...rider(78, -48, 6)} fill={colors.accent} />
          <Circle {...rider(78, 62, 4)} fill={colors.outline} />
        </Svg>
        {icon && <Icon name={icon} size={28} color="accent" />}
      </View>
      <Column gap="sm">
        <Text variant="title" heading={2} centered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" centered>
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    justifyContent: "center",
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  art: {
    width: ART,
    height: ART,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
});

import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { layout, radius, space } from "./tokens";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** Makes the chip a button named "Remove …". */
  onRemove?(): unknown;
}

export function Chip({ label, icon, selected, onRemove }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? "accent" : "text";
  const chip = (
    <View style={[styles.chip, selected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {onRemove && <Icon name="x" size={16} color="textMuted" />}
    </View>
  );
  if (!onRemove) return chip;
  return (
    <Touchable
      aria-label={t("common.remove", { name: label })}
      onPress={onRemove}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: layout.target,
    minWidth: layout.target,
    maxWidth: "100%",
    justifyContent: "center",
  },
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));

import { Children, type ReactNode } from "react";
import { PixelRatio, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { disabledOpacity, space } from "./tokens";
import { Touchable, type TouchableProps } from "./touchable";

export interface ListRowProps
  extends Pick<TouchableProps, "onPress" | "role" | "aria-checked" | "aria-label"> {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end. */
  value?: string;
  icon?: IconName;
  /** In place of the icon, such as an Avatar. */
  leading?: ReactNode;
  /** In place of the chevron. A row with `onPress` must not hold another control. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  /** Disables the row, and takes the subtitle's place. */
  disabledReason?: string;
}

/** Rows have no gutter of their own: the screen, sheet or list gives it. */
export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    value,
    icon,
    leading,
    trailing,
    danger,
    disabled,
    disabledReason,
    ...control
  } = props;
  const styles = useStyles();
  const color = disabledReason ? "outline" : danger ? "danger" : "text";
  const note = disabledReason ?? subtitle;
  const chevron = control.onPress && <Icon name="chevronRight" color="outline" />;
  const end = trailing === undefined ? chevron : trailing;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color={color} />)}
      <View style={styles.words}>
        <Text color={color}>{title}</Text>
        {note ? (
          <Text variant="label" color="textMuted">
            {note}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {disabledReason && end ? <View style={styles.faded}>{end}</View> : end}
    </>
  );
  if (!control.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...control}
      disabled={disabled || Boolean(disabledReason)}
      style={styles.row}
      faded={Boolean(disabled && !disabledReason)}
    >
      {content}
    </Touchable>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

interface ListSectionProps {
  title?: string;
  /** A sentence beneath the rows. */
  note?: string;
  children: ReactNode;
}

export function ListSection({ title, note, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {title ? (
        <Text variant="label" color="textMuted" strong heading={2} style={styles.title}>
          {title}
        </Text>
      ) : null}
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
      {note ? (
        <Text variant="label" color="textMuted" style={styles.title}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.md,
  },
  // With large text, a button drops beneath the words before they are broken.
  words: { flex: 1, minWidth: 80 * PixelRatio.getFontScale(), alignItems: "flex-start" },
  faded: { opacity: disabledOpacity },
  value: { maxWidth: "45%" },
  divider: { height: 1, backgroundColor: colors.border },
  title: { paddingTop: space.sm, paddingBottom: space.xs },
}));

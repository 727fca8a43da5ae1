import type { ComponentRef, ReactNode, Ref } from "react";
import { View } from "react-native";
import { FieldError } from "./field-error";
import { Icon, type IconName } from "./icon";
import { ListRow, type ListRowProps } from "./list";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { layout, radius, space } from "./tokens";
import { Touchable } from "./touchable";

interface ToggleProps
  extends Pick<ListRowProps, "icon" | "leading" | "disabled" | "disabledReason"> {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

function toggleRow({ label, hint, value, onChange, ...row }: ToggleProps): ListRowProps {
  return {
    ...row,
    title: label,
    subtitle: hint,
    "aria-checked": value,
    onPress: () => onChange(!value),
  };
}

export function SwitchRow(props: ToggleProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, props.value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ListRow role="switch" {...toggleRow(props)} trailing={track} />;
}

export function Checkbox({ error, ...props }: ToggleProps & { error?: string }): ReactNode {
  const styles = useStyles();
  const box = (
    <View style={[styles.box, props.value && styles.chosen]}>
      {props.value && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
  const placed = props.icon || props.leading ? { trailing: box } : { leading: box, trailing: null };
  return (
    <View>
      <ListRow role="checkbox" {...toggleRow(props)} {...placed} />
      <FieldError error={error} />
    </View>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface RadioProps extends Omit<Option<unknown>, "value"> {
  chosen: boolean;
  disabled?: boolean;
  onPress(): unknown;
}

function RadioRow({ label, hint, chosen, ...row }: RadioProps): ReactNode {
  const styles = useStyles();
  const dot = <View style={[styles.box, styles.radio, chosen && styles.radioOn]} />;
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      title={label}
      subtitle={hint}
      trailing={dot}
      {...row}
    />
  );
}

function RadioPill({ label, chosen, disabled, onPress }: RadioProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.pill, chosen && styles.pillOn]}
    >
      <Text variant="label" color={chosen ? "background" : "text"} strong>
        {label}
      </Text>
    </Touchable>
  );
}

interface RadioGroupProps<Value> {
  /** Lets a form move focus here, which brings the question into view. */
  ref?: Ref<ComponentRef<typeof View>>;
  label: string;
  hideLabel?: boolean;
  /** Sets the options side by side, for those that are only a word or two. */
  pills?: boolean;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): unknown;
  error?: string;
  disabled?: boolean;
}

export function RadioGroup<Value extends string | number>(
  props: RadioGroupProps<Value>,
): ReactNode {
  const styles = useStyles();
  const Radio = props.pills ? RadioPill : RadioRow;
  return (
    <View ref={props.ref} tabIndex={props.ref ? -1 : undefined}>
      {!props.hideLabel && (
        <Text variant="label" strong>
          {props.label}
        </Text>
      )}
      <View role="radiogroup" aria-label={props.label} style={props.pills && styles.pills}>
        {props.options.map(({ value, ...option }) => (
          <Radio
            key={value}
            {...option}
            chosen={value === props.value}
            disabled={props.disabled}
            onPress={() => props.onChange(value)}
          />
        ))}
      </View>
      <FieldError error={props.error} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.background },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  radio: { borderRadius: radius.pill },
  radioOn: { borderWidth: 7, borderColor: colors.accent },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, paddingVertical: space.sm },
  pill: {
    minHeight: layout.target,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pillOn: { borderColor: colors.text, backgroundColor: colors.text },
}));

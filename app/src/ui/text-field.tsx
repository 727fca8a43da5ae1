import { characterCount } from "@orbit/contract/text";
import { type ComponentRef, type ReactNode, type Ref, use, useId, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { t } from "@/i18n";
import { FieldError } from "./field-error";
import { Icon, type IconName } from "./icon";
import { SheetTextInput } from "./phone-parts";
import { InSheet } from "./sheet";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { radius, space, typeScale } from "./tokens";
import { useInputColors } from "./use-input-colors";

export type TextFieldHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Typing past it is allowed, so that nothing pasted is cut. */
  limit?: number;
  icon?: IconName;
  /** Inside the field at its end, such as an IconButton. */
  trailing?: ReactNode;
  ref?: Ref<TextFieldHandle>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hideLabel, hint, error, limit, icon, trailing, style, ...input } = props;
  const styles = useStyles();
  const inputColors = useInputColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  // The sheet's own input lifts it above the keyboard.
  const Input = (use(InSheet) ? SheetTextInput : TextInput) as typeof TextInput;
  const used = limit === undefined ? 0 : characterCount(input.value ?? "");
  const counting = limit !== undefined && (input.multiline || focused || used > limit);
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Row>
          <Text variant="label" strong style={styles.label}>
            {label}
          </Text>
          {counting && (
            <Text variant="caption" color={used > limit ? "danger" : "textMuted"}>
              {t("common.counter", { used, max: limit })}
            </Text>
          )}
        </Row>
      )}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <Input
          aria-label={label}
          {...{
            "aria-invalid": Boolean(error),
            "aria-describedby": error || hint ? noteId : undefined,
          }}
          accessibilityHint={error ?? hint}
          {...inputColors}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      <FieldError id={noteId} error={error} />
      {hint && !error ? (
        <Text id={noteId} variant="label" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  label: { flex: 1 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text, backgroundColor: colors.background },
  invalid: { borderColor: colors.danger },
  icon: { paddingStart: space.md },
  input: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: space.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 112, lineHeight: typeScale.body.lineHeight, textAlignVertical: "top" },
}));

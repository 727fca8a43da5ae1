import { ageOn } from "@orbit/contract/birth-date";
import { type ReactNode, useRef } from "react";
import { Platform, View } from "react-native";
import { hasMouse } from "@/device/pointer";
import { locale, t } from "@/i18n";
import { FieldError } from "@/ui/field-error";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { TextField, type TextFieldHandle } from "@/ui/text-field";
import {
  type DatePart,
  dateOrder,
  formatBirthDate,
  readTypedDate,
  type TypedDate,
} from "./typed-date";

interface BirthDateFieldProps {
  value: TypedDate;
  onChange(value: TypedDate): void;
  onSubmit(): unknown;
  error: string | undefined;
  hint?: string;
}

const order = dateOrder(locale);
// React Native Web hands the hint to the browser as it is, and HTML has its own name for it.
const AUTOFILL = (Platform.OS === "web" ? "bday" : "birthdate") as "birthdate";
const digits: Record<DatePart, number> = { day: 2, month: 2, year: 4 };

/** Three boxes in the member's own order. The date is read back in words, since it cannot be corrected later. */
export function BirthDateField({
  value,
  onChange,
  onSubmit,
  error,
  hint,
}: BirthDateFieldProps): ReactNode {
  const boxes = useRef<(TextFieldHandle | null)[]>([]);
  const now = Date.now();
  const { birthDate } = readTypedDate(value, now);
  const reading =
    birthDate &&
    t("profiles.birthDate.reading", {
      date: formatBirthDate(birthDate, locale),
      age: ageOn(birthDate, now),
    });

  function type(part: DatePart, text: string): void {
    onChange({ ...value, [part]: text });
    // An iPhone's number pad has no Next key. With a real keyboard, Tab would then skip a box.
    if (text.length === digits[part] && !hasMouse())
      boxes.current[order.indexOf(part) + 1]?.focus();
  }

  return (
    <Column gap="sm" role="group" aria-label={t("profiles.birthDate.label")}>
      <Text variant="label" strong>
        {t("profiles.birthDate.label")}
      </Text>
      <Row>
        {order.map((part, index) => (
          <Column key={part} gap="xs" style={{ flex: part === "year" ? 3 : 2 }}>
            <TextField
              ref={(box) => {
                boxes.current[index] = box;
              }}
              hideLabel
              label={t(`profiles.birthDate.${part}`)}
              placeholder={t(`profiles.birthDate.pattern.${part}`)}
              inputMode="numeric"
              autoComplete={`${AUTOFILL}-${part}` as const}
              maxLength={digits[part]}
              value={value[part]}
              onChangeText={(text) => type(part, text)}
              onSubmitEditing={() => (index < 2 ? boxes.current[index + 1]?.focus() : onSubmit())}
            />
            <View aria-hidden>
              <Text variant="caption" color="textMuted">
                {t(`profiles.birthDate.${part}`)}
              </Text>
            </View>
          </Column>
        ))}
      </Row>
      <FieldError error={error} />
      {!error && (
        <Text variant="label" color="textMuted" aria-live="polite">
          {[reading, hint].filter(Boolean).join(" ")}
        </Text>
      )}
    </Column>
  );
}

import { type Audience, audience, type DetailField } from "@orbit/contract/api/profiles";
import { audienceOf, sensitiveFields } from "@orbit/contract/audiences";
import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, type View } from "react-native";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { RadioGroup } from "@/ui/choices";
import { Icon } from "@/ui/icon";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { layout, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { audienceIcons } from "./audience-icons";
import type { DetailsValues } from "./details-form";

/** Who sees a field, once it has something in it. A sensitive one is asked outright, with nothing preselected. */
export function AudienceField({ field }: { field: DetailField }): ReactNode {
  const { control, setValue } = useFormContext<DetailsValues>();
  const name = `audiences.${field}` as const;
  const [value, chosen] = useWatch({ control, name: [field, name] });
  const { errors, isSubmitted, submitCount } = useFormState({ control, name });
  const [asksOutright] = useState(sensitiveFields.includes(field) && !chosen);
  const [open, setOpen] = useState(false);
  const question = useRef<ComponentRef<typeof View>>(null);
  const error = errors.audiences?.[field]?.message;
  const unanswered =
    error && t("profiles.audience.unanswered", { field: t(`profiles.fields.${field}`) });
  useEffect(() => {
    // The question may be far from the button that was pressed.
    if (!unanswered || submitCount === 0) return;
    question.current?.focus();
    toast.error(unanswered);
  }, [unanswered, submitCount]);
  if (![value ?? []].flat().some((text) => text.trim())) return null;

  const label = t(`profiles.fields.${field}`);
  const choices = {
    label: t("profiles.audience.question", { field: label }),
    options: audience.options.map((option) => ({
      value: option,
      label: t(`profiles.audience.${option}`),
      icon: audienceIcons[option],
    })),
    onChange(choice: Audience): void {
      setValue(name, choice, { shouldDirty: true, shouldValidate: isSubmitted });
      setOpen(false);
    },
  };
  if (asksOutright) return <RadioGroup {...choices} value={chosen} error={error} ref={question} />;

  const current = audienceOf(field, { [field]: chosen });
  const described = t(`profiles.audience.${current}`);
  return (
    <>
      <Touchable
        aria-label={t("profiles.audience.current", { field: label, audience: described })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Icon name={audienceIcons[current]} size={16} color="textMuted" />
        <Text variant="label" color="textMuted" style={styles.words}>
          {described}
        </Text>
        <Icon name="chevronDown" size={16} color="textMuted" />
      </Touchable>
      <Sheet open={open} onClose={() => setOpen(false)} title={choices.label}>
        <RadioGroup {...choices} hideLabel value={current} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.target,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.sm,
    marginTop: -space.sm,
    marginBottom: -space.md,
  },
  words: { flexShrink: 1 },
});

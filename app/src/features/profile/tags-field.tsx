import type { ReactNode } from "react";
import { type FieldError, useController } from "react-hook-form";
import { t } from "@/i18n";
import { describeIssue } from "@/i18n/issues";
import { Chip } from "@/ui/chip";
import { IconButton } from "@/ui/icon-button";
import { Column, Row } from "@/ui/stack";
import { TextField } from "@/ui/text-field";
import { AudienceField } from "./audience-field";
import { type DetailsValues, distinctTags, type TagField } from "./details-form";

/** The commas of Latin, Arabic, Chinese and Japanese writing. */
const COMMA = /[,،，、]/;

export function TagsField({ name }: { name: TagField }): ReactNode {
  const { field, fieldState } = useController<DetailsValues, TagField>({ name });
  const entries = field.value ?? [""];
  const tags = entries.slice(0, -1);
  const typing = entries.at(-1) ?? "";
  const label = t(`profiles.fields.${name}`);
  // A fault in one tag comes as a list with a gap for each good one.
  const fault = [fieldState.error].flat().find((error?: FieldError) => error?.message);

  function type(text: string): void {
    const parts = text.split(COMMA);
    const rest = parts.pop() ?? "";
    field.onChange([...distinctTags([...tags, ...parts]), rest.trimStart()]);
  }
  const finish = (): void => type(`${typing},`);

  return (
    <Column gap="sm">
      <TextField
        ref={field.ref}
        label={label}
        placeholder={t(`profiles.examples.${name}`)}
        value={typing}
        onChangeText={type}
        onSubmitEditing={finish}
        submitBehavior="submit"
        blurOnSubmit={false}
        error={describeIssue(fault)}
        trailing={
          typing.trim() ? (
            <IconButton
              icon="plus"
              label={t("profiles.tags.add", { field: label })}
              onPress={finish}
            />
          ) : undefined
        }
      />
      {tags.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {[...new Set(tags)].map((tag) => (
            <Chip
              key={tag}
              label={tag}
              onRemove={() => field.onChange([...tags.filter((other) => other !== tag), typing])}
            />
          ))}
        </Row>
      )}
      <AudienceField field={name} />
    </Column>
  );
}

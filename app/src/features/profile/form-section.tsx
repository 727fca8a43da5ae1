import type { ReactNode } from "react";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";

interface FormSectionProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function FormSection({ title, note, children }: FormSectionProps): ReactNode {
  return (
    <Column gap="lg" style={{ paddingBottom: space.lg }}>
      <Column gap="xs">
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {note ? (
          <Text variant="label" color="textMuted">
            {note}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

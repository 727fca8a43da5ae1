import type { ReactNode } from "react";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

interface StepProps {
  /** Left out where the screen's header already says what this is. */
  title?: string;
  intro?: string;
  children: ReactNode;
}

/** One question of a sign-in flow. */
export function Step({ title, intro, children }: StepProps): ReactNode {
  return (
    <Column gap="xl">
      <Column gap="sm">
        {title ? (
          <Text variant="display" heading={1}>
            {title}
          </Text>
        ) : null}
        {intro ? <Text color="textMuted">{intro}</Text> : null}
      </Column>
      {children}
    </Column>
  );
}

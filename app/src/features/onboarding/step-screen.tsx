import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { auth } from "@/data/session";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { ProgressBar } from "@/ui/progress-bar";
import { Screen } from "@/ui/screen";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { steps } from "./draft";
import type { Onboarding } from "./use-onboarding";

interface StepScreenProps {
  onboarding: Onboarding;
  heading: { title: string; lead: string };
  footer?: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  onboarding: { draft, send },
  heading,
  footer,
  children,
}: StepScreenProps): ReactNode {
  const position = steps.indexOf(draft.step) + 1;
  const first = position === 1;
  const progress = t("onboarding.progress", { position, total: steps.length });

  return (
    <Screen
      title={progress}
      titleContent={
        <View style={styles.progress}>
          <ProgressBar label={progress} value={position / steps.length} />
        </View>
      }
      back={!first && (() => send({ type: "back" }))}
      actions={
        first && (
          <Button
            small
            variant="ghost"
            label={t("common.signOut")}
            onPress={() => auth.signOut()}
          />
        )
      }
      footer={footer}
    >
      <Column gap="sm" style={styles.heading}>
        <Text variant="display" heading={1}>
          {heading.title}
        </Text>
        <Text color="textMuted">{heading.lead}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: "stretch", paddingEnd: space.md },
  heading: { paddingBottom: space.sm },
});

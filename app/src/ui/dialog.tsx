import { usePathname } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { ScrollView } from "react-native";
import { create } from "zustand";
import { t } from "@/i18n";
import { Button } from "./button";
import { Overlay } from "./overlay";
import { Column } from "./stack";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { radius, shadow, space } from "./tokens";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useAsked = create<{ question?: Question; resolve?(yes: boolean): void }>(() => ({}));

function answer(yes: boolean): void {
  useAsked.getState().resolve?.(yes);
  useAsked.setState({}, true);
}

/** Asks a question in a dialog. Resolves to false when it is cancelled or dismissed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useAsked.setState({ question, resolve }));
}

/** Mounted once, at the root. */
export function DialogHost(): ReactNode {
  const styles = useStyles();
  const { question } = useAsked();
  const pathname = usePathname();
  // A question must not outlast its screen, which the browser's Back or a notification can take away.
  useEffect(() => () => answer(false), [pathname]);
  if (!question) return null;
  return (
    <Overlay label={question.title} onClose={() => answer(false)}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text variant="heading" heading={2}>
            {question.title}
          </Text>
          {question.message ? <Text color="textMuted">{question.message}</Text> : null}
        </Column>
        <Column gap="sm" style={styles.answers}>
          <Button
            label={question.cancelLabel ?? t("common.cancel")}
            variant="ghost"
            onPress={() => answer(false)}
          />
          <Button
            label={question.confirmLabel}
            variant={question.danger ? "danger" : "primary"}
            onPress={() => answer(true)}
          />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    width: "88%",
    maxWidth: 380,
    maxHeight: "85%",
    alignSelf: "center",
    borderRadius: radius.photo,
    backgroundColor: colors.raised,
    boxShadow: shadow,
  },
  content: { padding: space.xl, paddingBottom: space.md, gap: space.xl },
  // The first button takes the focus, and a second press of Enter must not destroy anything.
  answers: { flexDirection: "column-reverse" },
}));

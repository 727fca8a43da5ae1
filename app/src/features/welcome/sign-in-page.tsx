import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/ui/screen";

/** Narrower than the reading column, which on a desktop is too wide for one field. */
export const FORM_WIDTH = 420;

export function SignInPage({
  onBack,
  children,
}: {
  onBack?(): void;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen back={onBack ?? "/welcome"}>
      <View style={styles.form}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: "100%", maxWidth: FORM_WIDTH, alignSelf: "center" },
});

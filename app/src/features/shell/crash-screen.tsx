import { type ErrorBoundaryProps, router, SplashScreen } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { ScrollView } from "react-native";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { useColors } from "@/ui/theme";

/** Uses no provider, since one of them may be what failed. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { background } = useColors();
  useEffect(() => SplashScreen.hide(), []);

  async function goHome(): Promise<void> {
    router.replace("/");
    await retry();
  }

  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: background }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <EmptyState
        icon="triangleAlert"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button label={t("common.goHome")} onPress={goHome} />
        <Button label={t("common.retry")} variant="ghost" onPress={retry} />
      </EmptyState>
    </ScrollView>
  );
}

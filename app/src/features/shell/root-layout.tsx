import "@/i18n/issues";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { queryClient, session } from "@/data/session";
import { useSession } from "@/data/use-session";
import { preparePage } from "@/device/page";
import { direction, language } from "@/i18n";
import { DialogHost } from "@/ui/dialog";
import { fontFiles } from "@/ui/font-files";
import { GestureRoot, KeyboardProvider } from "@/ui/phone-parts";
import { useColors, useScheme } from "@/ui/theme";
import { Toaster } from "@/ui/toaster";
import { screenOptions } from "./gate";
import { MemberServices } from "./member-services";

void SplashScreen.preventAutoHideAsync();
preparePage(language, direction);

/** True once the fonts and what the device remembers are in. A failure reaches the crash screen. */
function useStarted(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [failure, setFailure] = useState<Error>();
  const { ready } = useSession();
  const started = ready && (fontsLoaded || fontError !== null);
  useEffect(() => {
    session.restore().catch(setFailure);
  }, []);
  useEffect(() => {
    if (started) SplashScreen.hide();
  }, [started]);
  if (failure) throw failure;
  return started;
}

export function RootLayout(): ReactNode {
  const { background, text, border, accent } = useColors();
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background, card: background, text, border, primary: accent };
  if (!useStarted()) return null;
  return (
    <GestureRoot {...{ dir: direction }} style={{ flex: 1, backgroundColor: background }}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...base, colors }}>
            <StatusBar style="auto" />
            <Stack screenOptions={screenOptions} />
            <MemberServices />
            <DialogHost />
            <Toaster />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}

import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { RootLayout } from "./root-layout";

/** In a browser the router's own provider reports no notch or home bar, whatever the phone has. */
export function AppFrame(): ReactNode {
  return (
    <SafeAreaProvider>
      <RootLayout />
    </SafeAreaProvider>
  );
}

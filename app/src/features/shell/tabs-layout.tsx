import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useMe } from "@/data/use-route";
import { AboveTabBar, covered } from "@/ui/screen";
import { TabBar } from "./tab-bar";

export function TabsLayout(): ReactNode {
  const moderator = useMe().data?.role === "moderator";
  const focused = useIsFocused();
  return (
    <AboveTabBar value>
      <Tabs
        // A browser's Back retraces every step, where Android's returns to the first tab.
        backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => (
          <View style={!focused && covered}>
            <TabBar current={state.routes[state.index]?.name} moderator={moderator} />
          </View>
        )}
      >
        <Tabs.Screen name="index" />
        <Tabs.Screen name="inbox" />
        <Tabs.Screen name="me" />
        <Tabs.Protected guard={moderator}>
          <Tabs.Screen name="moderation" />
        </Tabs.Protected>
      </Tabs>
    </AboveTabBar>
  );
}

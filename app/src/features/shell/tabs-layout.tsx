import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useMe } from "@/data/use-route";
import { AboveTabBar } from "@/ui/screen";
import { TabBar } from "./tab-bar";

export function TabsLayout(): ReactNode {
  const moderator = useMe().data?.role === "moderator";
  return (
    <AboveTabBar value>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) => (
          <TabBar current={state.routes[state.index]?.name} moderator={moderator} />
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

import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { TabBar, TABS } from "@/components/shell/TabBar";
import { UnderTabBar } from "@/components/ui/ScrollBody";

export default function TabScreens(): ReactElement {
  return (
    <UnderTabBar value>
      <Tabs tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </UnderTabBar>
  );
}

import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { AfterHistory } from "@/components/shell/AfterHistory";
import { COVERED } from "@/components/shell/covered";
import { TabBar, TABS } from "@/components/shell/TabBar";
import { UnderTabBar } from "@/components/ui/ScrollBody";

export default function TabScreens(): ReactElement {
  return (
    <UnderTabBar value>
      <Tabs
        tabBar={props => <TabBar {...props} />}
        screenLayout={({ route, children }) =>
          route.name === "index" ? children : <AfterHistory>{children}</AfterHistory>
        }
        screenOptions={({ navigation }) => ({
          headerShown: false,
          sceneStyle: navigation.isFocused() ? undefined : COVERED,
        })}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </UnderTabBar>
  );
}

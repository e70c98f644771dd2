import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Platform, type ViewStyle } from "react-native";
import { AfterHistory } from "@/components/shell/AfterHistory";
import { TabBar, TABS } from "@/components/shell/TabBar";
import { UnderTabBar } from "@/components/ui/ScrollBody";

// A browser would go on painting a covered tab, and let the keyboard reach its controls.
const COVERED = Platform.OS === "web" ? ({ contentVisibility: "hidden" } as ViewStyle) : undefined;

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

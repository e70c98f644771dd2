import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { type Glyph, Icon } from "@/components/ui/Icon";
import { View } from "@/components/ui/primitives";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { corner, measure, space } from "@/theme";
import { useDrawAhead } from "./useDrawAhead";

export const TABS = [
  { name: "index", icon: "home" },
  { name: "staff", icon: "users" },
  { name: "schedule", icon: "calendar" },
  { name: "operations", icon: "package" },
  { name: "more", icon: "menu" },
] as const satisfies readonly { name: string; icon: Glyph }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  useDrawAhead(navigation, current);
  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom: insets.bottom > 0 ? insets.bottom + space.sm : space.xl }]}
    >
      {TABS.map(({ name, icon }) => {
        const ink = name === current ? "activeTab" : "second";
        // Coming back to a tab finds it as it was left.
        const params = state.routes.find(route => route.name === name)?.params;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={name === current}
            onPress={() => navigation.navigate(name, params)}
            style={[styles.tab, name === current && styles.current]}
          >
            <Icon name={icon} size={20} ink={ink} />
            <Text variant="tag" ink={ink} fixed numberOfLines={1}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  bar: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    flexDirection: "row",
    padding: space.xs,
    borderRadius: corner.xxl,
    borderWidth: 1,
    borderColor: theme.highlight,
    backgroundColor: theme.raised,
    boxShadow: theme.shadows.floating,
  },
  // A long label takes room from the short ones before it is cut.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: measure.target,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: corner.xl,
  },
  current: { backgroundColor: theme.tones.accent.tint },
}));

import { createContext, type ReactElement, type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { measure, space } from "@/theme";
import { TypingScrollView } from "./Keyboard";
import { View } from "./primitives";

export const UnderTabBar = createContext(false);

/** What scrolling content leaves free at the bottom, for the home bar, tab bar and "add" button. */
export function useBottomRoom(fab = false): number {
  const bars = useSafeAreaInsets().bottom + (use(UnderTabBar) ? measure.tabBarRoom : space.xl);
  return bars + (fab ? measure.fab + space.md : 0);
}

interface Props {
  readonly fab?: boolean;
  readonly children: ReactNode;
}

/** A screen's scrolling content, with the page gutter and a gap between its parts. */
export function ScrollBody({ fab, children }: Props): ReactElement {
  const paddingBottom = useBottomRoom(fab);
  return (
    <TypingScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
      <View style={[styles.content, { paddingBottom }]}>{children}</View>
    </TypingScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs },
});

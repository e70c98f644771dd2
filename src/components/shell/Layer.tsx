import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface LayerProps {
  /** Hidden from screen readers while a sheet or dialog lies over it. */
  readonly covered: boolean;
  readonly children: ReactNode;
}

export function Layer({ covered, children }: LayerProps): ReactElement {
  // Never flattened: gaining a view of its own when covered would remount the screens in it.
  return (
    <View aria-hidden={covered} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

import type { ReactElement } from "react";
import { themedStyles } from "@/hooks/useTheme";
import { space } from "@/theme";
import { Text } from "./Text";

export function SectionLabel({ children }: { readonly children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="tag" ink="second" style={useStyles().label}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles(theme => ({
  label: {
    textTransform: "uppercase",
    // Spacing would break the line that joins Devanagari letters.
    letterSpacing: theme.typeface === "Devanagari" ? 0 : 1,
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
  },
}));

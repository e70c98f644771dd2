import type { ReactElement } from "react";
import { themedStyles } from "@/hooks/useTheme";
import { useTranslation } from "@/hooks/useTranslation";
import { corner } from "@/theme";
import { Text } from "./Text";

export function SampleTag(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" ink="second" fixed style={useStyles().tag}>
      {t("common.sample")}
    </Text>
  );
}

const useStyles = themedStyles(theme => ({
  tag: { paddingHorizontal: 5, borderRadius: corner.xs, borderWidth: 1, borderColor: theme.track },
}));

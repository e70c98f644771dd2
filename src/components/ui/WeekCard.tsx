import type { ComponentProps, ReactElement } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { measure, space } from "@/theme";
import { Card } from "./Card";

const WEEK_WIDTH = 7 * measure.target;
const BORDERS = 2;

/** For a row of seven days, which reaches into the padding around it to keep each day tappable. */
export const sevenAcross: ViewStyle = { width: "100%", minWidth: WEEK_WIDTH, alignSelf: "center" };

/** A card that holds seven days across. On a small phone it takes room from the page's gutters. */
export function WeekCard(
  props: Pick<ComponentProps<typeof Card>, "children" | "testID">
): ReactElement {
  const spare = (useWindowDimensions().width - WEEK_WIDTH - BORDERS) / 2;
  const marginHorizontal = Math.min(Math.max(spare, 0) - space.gutter, 0);
  return <Card compact style={{ padding: space.sm, marginHorizontal }} {...props} />;
}

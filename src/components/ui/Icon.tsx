import { Feather, type FeatherIconName } from "@react-native-vector-icons/feather";
import type { ReactElement } from "react";
import { useTheme } from "@/hooks/useTheme";
import { type Ink, inkColor } from "./Text";

export type Glyph = FeatherIconName;

interface Props {
  readonly name: Glyph;
  readonly size?: number;
  readonly ink?: Ink;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 18, ink = "second" }: Props): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={inkColor(useTheme(), ink)} />;
}

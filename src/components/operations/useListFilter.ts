import { useLocalSearchParams } from "expo-router";
import type { Option } from "@/components/ui/ChipGroup";
import { useTranslation } from "@/hooks/useTranslation";

interface ListFilter<Kind> {
  /** Undefined under "All", and for a parameter that names none of them. */
  readonly chosen: Kind | undefined;
  readonly filter: string;
  readonly filters: readonly Option<string>[];
}

/** Reads the route's `filter` parameter, which is a status or type in lower case. */
export function useListFilter<Kind extends string>(
  kinds: readonly Kind[],
  labelOf: (kind: Kind) => string
): ListFilter<Kind> {
  const { t } = useTranslation();
  const { filter } = useLocalSearchParams();
  const chosen = kinds.find(one => one.toLowerCase() === filter);
  return {
    chosen,
    filter: chosen?.toLowerCase() ?? "all",
    filters: [
      { value: "all", label: t("common.all") },
      ...kinds.map(one => ({ value: one.toLowerCase(), label: labelOf(one) })),
    ],
  };
}

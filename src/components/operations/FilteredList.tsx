import { type Href, router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { ChipGroup, type Option } from "@/components/ui/ChipGroup";
import { EmptyView } from "@/components/ui/EmptyView";
import { Fab } from "@/components/ui/Fab";
import type { Glyph } from "@/components/ui/Icon";
import { List } from "@/components/ui/List";
import { View } from "@/components/ui/primitives";
import { useTranslation } from "@/hooks/useTranslation";
import { space } from "@/theme";
import type { Segment } from "./looks";

interface Props<T> {
  /** Names the list's texts in the catalogue. */
  readonly subject: Segment | "announcements";
  readonly icon: Glyph;
  readonly addPage: Href;
  readonly filterLabel: string;
  /** One of them is "all". The chosen one is the route's `filter` parameter. */
  readonly filters: readonly Option<string>[];
  readonly filter: string;
  /** Whether there is no record under any filter. */
  readonly blank: boolean;
  readonly items: readonly T[];
  readonly renderRow: (item: T) => ReactNode;
}

export function FilteredList<T extends { readonly id: string }>({
  subject,
  icon,
  addPage,
  filterLabel,
  filters,
  filter,
  blank,
  items,
  renderRow,
}: Props<T>): ReactElement {
  const { t } = useTranslation();
  const add = (): void => router.navigate(addPage);
  const choose = (chosen: string): void => router.setParams({ filter: chosen });
  const empty = blank ? (
    <EmptyView icon={icon} title={t(`${subject}.emptyTitle`)} body={t(`${subject}.emptyBody`)}>
      <Button icon="plus" label={t(`${subject}.add`)} onPress={add} />
    </EmptyView>
  ) : (
    <EmptyView icon="filter" title={t("operations.noMatches")}>
      <Button kind="secondary" label={t("operations.showAll")} onPress={() => choose("all")} />
    </EmptyView>
  );
  return (
    <>
      {!blank && (
        <View style={styles.filters}>
          <ChipGroup label={filterLabel} options={filters} value={filter} onChange={choose} />
        </View>
      )}
      <List
        topOn={filter}
        fab
        items={items}
        keyOf={item => item.id}
        renderRow={renderRow}
        empty={empty}
      />
      {!blank && <Fab label={t(`${subject}.add`)} onPress={add} />}
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.gutter } });

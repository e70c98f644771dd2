import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useDeferredValue,
  useLayoutEffect,
  useRef,
} from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { listDismissMode } from "./Keyboard";
import { View } from "./primitives";
import { useBottomRoom } from "./ScrollBody";

interface Props<T> extends Pick<
  FlashListProps<T>,
  "getItemType" | "renderScrollComponent" | "onLoad"
> {
  readonly items: readonly T[];
  /** Without it, rows stay in place and take new content, which is quickest for a filter. */
  readonly keyOf?: (item: T) => string;
  /** Rows are recycled, so one must not keep state that belongs to its item. */
  readonly renderRow: (item: T) => ReactNode;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  readonly empty?: ReactNode;
  readonly fab?: boolean;
  /** The list returns to its top when this changes, as it should for a new filter. */
  readonly topOn?: unknown;
  readonly listRef?: RefObject<FlashListRef<T> | null>;
}

// FlashList would otherwise follow the top row as a filter moves it, and hide the rows above.
const STAY_PUT = { disabled: true };

// FlashList fills the screen two rows at a time otherwise, laying it out after each.
const FIRST_DRAW = { initialDrawBatchSize: 8 };

const DRAW_AHEAD = 80;

/** Draws only the rows in view, with the page gutter and a gap between them. */
export function List<T>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  fab,
  topOn,
  listRef,
  ...props
}: Props<T>): ReactElement {
  const paddingBottom = useBottomRoom(fab);
  // The rows just out of sight are drawn once those in view are on the screen.
  const drawDistance = useDeferredValue(DRAW_AHEAD, 0);
  const ownRef = useRef<FlashListRef<T>>(null);
  const list = listRef ?? ownRef;
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop({ animated: false });
  }, [list, topOn]);
  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={empty ? <View style={styles.block}>{empty}</View> : null}
      ListFooterComponent={<View style={[styles.block, { paddingBottom }]}>{footer}</View>}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={listDismissMode}
      drawDistance={drawDistance}
      overrideProps={FIRST_DRAW}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  block: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
});

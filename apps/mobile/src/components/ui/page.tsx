import { Children, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { color, corner, space } from '@/constants/theme';

import { useMomentAgo, useResizing } from './moment';
import { PageFrame, useScrolling, type PageProps } from './page-frame';
import { PageHeading } from './page-heading';
import { ColumnHeadings, type Columns } from './row';
import { ToastSlack } from './toast';
import { useWide } from './use-wide';

export type { PageProps };

/** A screen whose content scrolls under its heading. */
export function Page(props: PageProps): ReactElement {
  const scrolling = useScrolling(props);
  return (
    <PageFrame {...props}>
      <ScrollView {...scrolling}>
        <View style={styles.stack}>
          <PageHeading {...props} />
          {props.children}
        </View>
      </ScrollView>
    </PageFrame>
  );
}

type ListPageProps<Item> = PageProps & {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  /** Stays above the rows as they scroll, under a heading of one line. */
  pinned?: ReactNode;
  /** Headings over the rows, where a wide screen makes them a table. */
  columns?: Columns;
  /** Shown in place of the card of rows when there are none. */
  empty?: ReactElement;
  /** Below the rows. */
  after?: ReactNode;
};

/** A screen that ends in one virtualized card of rows. `children` go between heading and rows. */
export function ListPage<Item>({
  items,
  keyOf,
  renderRow,
  pinned,
  columns,
  empty,
  after,
  ...page
}: ListPageProps<Item>): ReactElement {
  const scrolling = useScrolling(page);
  const headed = useWide() && columns && items.length > 0;
  const hasChildren = Children.toArray(page.children).length > 0;
  const [measurePinned, pinnedResized] = useResizing();
  const [measureHeader, headerResized] = useResizing();
  const earlierItems = useMomentAgo(items);
  /** A row that has just taken another's place is not what a finger was aimed at. */
  function hasJustMoved(item: Item, index: number): boolean {
    if (pinnedResized || headerResized) return true;
    return index < earlierItems.length && keyOf(earlierItems[index], index) !== keyOf(item, index);
  }
  return (
    <PageFrame {...page}>
      {pinned ? (
        <View style={[scrolling.contentContainerStyle, styles.pinned]} onLayout={measurePinned}>
          <PageHeading {...page} oneLine />
          {pinned}
        </View>
      ) : null}
      <FlatList
        {...scrolling}
        contentContainerStyle={[
          scrolling.contentContainerStyle,
          Boolean(pinned) && styles.underPinned,
        ]}
        data={items}
        keyExtractor={keyOf}
        initialNumToRender={16}
        windowSize={5}
        // Clipping would stop a camera, or drop a focused field, that has scrolled out of view.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <>
            <View
              style={
                pinned
                  ? [styles.tight, hasChildren && styles.justAboveRows]
                  : [styles.stack, styles.aboveRows]
              }
              onLayout={measureHeader}
            >
              {!pinned && <PageHeading {...page} />}
              {page.children}
            </View>
            {headed && (
              <View style={[styles.cell, styles.firstCell]}>
                <ColumnHeadings columns={columns} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={
          <>
            {after ? <View style={[styles.stack, styles.belowRows]}>{after}</View> : null}
            <ToastSlack />
          </>
        }
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.cell,
              index === 0 && !headed && styles.firstCell,
              index === items.length - 1 && styles.lastCell,
              hasJustMoved(item, index) && styles.untouchable,
            ]}
          >
            {(index > 0 || headed) && <View style={styles.divider} />}
            {renderRow(item, index)}
          </View>
        )}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  aboveRows: { marginBottom: space.lg },
  pinned: { gap: space.sm, paddingVertical: space.sm },
  underPinned: { paddingTop: 0 },
  tight: { gap: space.sm },
  justAboveRows: { marginBottom: space.sm },
  belowRows: { marginTop: space.lg },
  cell: {
    backgroundColor: color.card,
    borderColor: color.hairline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstCell: {
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    borderTopWidth: 1,
  },
  lastCell: {
    borderBottomLeftRadius: corner.card,
    borderBottomRightRadius: corner.card,
    borderBottomWidth: 1,
  },
  untouchable: { pointerEvents: 'none' },
  divider: {
    backgroundColor: color.hairline,
    height: StyleSheet.hairlineWidth,
    marginHorizontal: space.lg,
  },
});

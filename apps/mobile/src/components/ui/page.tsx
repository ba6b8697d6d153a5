import { useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, corner, size, space } from '@/constants/theme';

import { PageHeading, type HeadingProps } from './page-heading';
import { useWide } from './use-wide';

export type PageProps = HeadingProps & {
  /** Keeps a form readable on a wide screen. */
  narrow?: boolean;
  /** Buttons that stay at the foot of the screen, side by side. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
};

function useScrolling({ narrow, onRefresh }: PageProps): ScrollViewProps {
  const wide = useWide();
  const [refreshing, setRefreshing] = useState(false);
  const refresh: RefreshControlProps['onRefresh'] = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  return {
    contentContainerStyle: [styles.content, wide && styles.roomy, narrow && styles.narrow],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[color.brand]} />
    ),
  };
}

function Frame({
  narrow,
  footer,
  children,
}: Pick<PageProps, 'narrow' | 'footer' | 'children'>): ReactElement {
  const wide = useWide();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.frame}>
      {children}
      {footer ? (
        <View style={styles.foot}>
          <View
            style={[
              styles.content,
              wide && styles.roomy,
              narrow && styles.narrow,
              styles.footInset,
            ]}
          >
            <View style={[styles.buttons, wide && !narrow && styles.atRight]}>{footer}</View>
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** A screen whose content scrolls under its heading. */
export function Page(props: PageProps): ReactElement {
  const scrolling = useScrolling(props);
  return (
    <Frame narrow={props.narrow} footer={props.footer}>
      <ScrollView {...scrolling}>
        <View style={styles.stack}>
          <PageHeading {...props} />
          {props.children}
        </View>
      </ScrollView>
    </Frame>
  );
}

type ListPageProps<Item> = PageProps & {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactElement;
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
  empty,
  after,
  ...page
}: ListPageProps<Item>): ReactElement {
  const scrolling = useScrolling(page);
  return (
    <Frame narrow={page.narrow} footer={page.footer}>
      <FlatList
        {...scrolling}
        data={items}
        keyExtractor={keyOf}
        initialNumToRender={16}
        windowSize={5}
        // Clipping would stop a camera, or drop a focused field, that has scrolled out of view.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View style={[styles.stack, styles.aboveRows]}>
            <PageHeading {...page} />
            {page.children}
          </View>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={
          after ? <View style={[styles.stack, styles.belowRows]}>{after}</View> : null
        }
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.cell,
              index === 0 && styles.firstCell,
              index === items.length - 1 && styles.lastCell,
            ]}
          >
            {index > 0 && <View style={styles.divider} />}
            {renderRow(item, index)}
          </View>
        )}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: color.screen, flex: 1 },
  content: { alignSelf: 'center', maxWidth: size.contentWidth, padding: space.lg, width: '100%' },
  roomy: { padding: space.xl },
  narrow: { maxWidth: size.formWidth },
  stack: { gap: space.lg },
  aboveRows: { marginBottom: space.lg },
  belowRows: { marginTop: space.lg },
  foot: { backgroundColor: color.card, borderColor: color.hairline, borderTopWidth: 1 },
  footInset: { paddingVertical: space.md },
  buttons: { flexDirection: 'row', gap: space.sm },
  atRight: { alignSelf: 'flex-end', width: 420 },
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
  divider: {
    backgroundColor: color.hairline,
    height: StyleSheet.hairlineWidth,
    marginHorizontal: space.lg,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, space, tint } from '@/constants/theme';

import { AppText } from './app-text';
import { Tap, type TapProps } from './tap';
import { useWide } from './use-wide';

type Props = Partial<Omit<TapProps, 'children' | 'style'>> & {
  title: string;
  caption?: string | null;
  /** For a caption that changes under a finger: the row keeps the height of this many lines. */
  captionLines?: 1 | 2;
  /** In place of the title's initial. */
  icon?: LucideIcon;
  /** At the right: a status label, a chevron or, in a row without `onPress`, a button. */
  children?: ReactNode;
};

/** On a wide screen the caption becomes a second column, and rows read as a table. */
export function Row({
  title,
  caption,
  captionLines,
  icon: Icon,
  children,
  onPress,
  ...props
}: Props): ReactElement {
  const wide = useWide();
  const style = [styles.row, captionLines === 2 && styles.tall, wide && styles.tableRow];
  const content = (
    <>
      <View aria-hidden style={[styles.initial, wide && styles.tableInitial]}>
        {Icon ? (
          <Icon color={tint.blue.ink} size={wide ? 16 : 20} />
        ) : (
          <AppText kind={wide ? 'label' : 'strong'} ink="blue" allowFontScaling={false}>
            {[...title][0]?.toUpperCase()}
          </AppText>
        )}
      </View>
      <View style={[styles.words, wide && styles.columns]}>
        <AppText
          kind="strong"
          numberOfLines={2}
          style={[styles.leftAligned, wide && styles.column]}
        >
          {title}
        </AppText>
        {caption ? (
          <AppText
            kind="caption"
            ink="grey"
            numberOfLines={captionLines}
            style={[styles.leftAligned, wide && styles.column]}
          >
            {caption}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.end, wide && styles.tableEnd]}>{children}</View>
    </>
  );
  return onPress ? (
    <Tap {...props} onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** The headings of the title's column, the caption's and the one at the right. */
export type Columns = [title: string, caption?: string, end?: string];

export function ColumnHeadings({ columns }: { columns: Columns }): ReactElement {
  const [title, caption, end] = columns;
  return (
    <View style={[styles.row, styles.tableRow]}>
      <View style={styles.tableInitial} />
      <View style={[styles.words, styles.columns]}>
        {[title, caption].map((heading, place) => (
          <AppText key={place} kind="label" ink="grey" style={styles.column}>
            {heading}
          </AppText>
        ))}
      </View>
      <View style={[styles.end, styles.tableEnd]}>
        <AppText kind="label" ink="grey">
          {end}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tall: { minHeight: 74 },
  tableRow: { minHeight: size.touch, paddingVertical: 0 },
  initial: {
    alignItems: 'center',
    backgroundColor: tint.blue.wash,
    borderRadius: corner.round,
    height: size.initial,
    justifyContent: 'center',
    width: size.initial,
  },
  tableInitial: { height: 28, width: 28 },
  words: { flex: 1 },
  leftAligned: { textAlign: 'left' },
  columns: { alignItems: 'center', flexDirection: 'row', gap: space.lg },
  column: { flex: 1 },
  end: { alignItems: 'center', flexDirection: 'row', gap: space.sm, justifyContent: 'flex-end' },
  tableEnd: { minWidth: 140 },
});

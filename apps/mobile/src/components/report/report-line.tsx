import { displayName, percentText, type ReportRow } from '@qr-attendance/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useWide } from '@/components/ui/use-wide';
import { size, space } from '@/constants/theme';

/** With each column's width on a phone, at the usual size of text. */
const COLUMNS = [
  { heading: 'Sessions', width: 54 },
  { heading: 'Present', width: 48 },
  { heading: 'Absent', width: 44 },
  { heading: '%', width: 44 },
];
const NAME_HEADING_WIDTH = 38;

type LineProps = ViewProps & { textScale: number; who: ReactNode; cells: ReactNode[] };

/** The columns grow with the text, and drop under the name once they leave it too little room. */
function Line({ textScale, who, cells, style, ...props }: LineProps): ReactElement {
  const wide = useWide();
  const scale = wide ? 1.8 * textScale : textScale;
  return (
    <View {...props} style={[styles.line, !wide && styles.tight, style]}>
      <View style={[styles.who, { flexBasis: 72 * textScale }, wide && styles.sideBySide]}>
        {who}
      </View>
      <View style={styles.cells}>
        {COLUMNS.map(({ heading, width }, column) => (
          <View key={heading} style={[styles.cell, { width: width * scale }]}>
            {cells[column]}
          </View>
        ))}
      </View>
    </View>
  );
}

type HeadingsProps = {
  textScale: number;
  /** Measured, since a browser does not say how much it enlarges text. */
  onTextScale: (scale: number) => void;
};

export function ReportHeadings({ textScale, onTextScale }: HeadingsProps): ReactElement {
  const wide = useWide();
  // Each row names its own numbers, so a screen reader has no use for these.
  return (
    <Line
      aria-hidden
      textScale={textScale}
      style={!wide && styles.low}
      who={
        <>
          <View style={[styles.nameHeading, wide && styles.name]}>
            <AppText
              kind="label"
              ink="grey"
              onLayout={({ nativeEvent: { layout } }) =>
                layout.width > 0 && onTextScale(Math.max(1, layout.width / NAME_HEADING_WIDTH))
              }
            >
              Name
            </AppText>
          </View>
          {wide && (
            <AppText kind="label" ink="grey" style={styles.id}>
              External ID
            </AppText>
          )}
        </>
      }
      cells={COLUMNS.map(({ heading }) => (
        <AppText
          key={heading}
          kind="label"
          ink="grey"
          numberOfLines={1}
          style={[styles.number, !wide && styles.small]}
        >
          {heading}
        </AppText>
      ))}
    />
  );
}

export function ReportLine({
  row,
  textScale,
}: {
  row: ReportRow;
  textScale: number;
}): ReactElement {
  const wide = useWide();
  const { person, sessions, present, absent } = row;
  const name = displayName(person);
  const percent = percentText(row);
  const who = person.externalId ? `${name}, ${person.externalId}` : name;
  return (
    <Line
      accessible
      role="group"
      aria-label={`${who}: sessions ${sessions}, present ${present}, absent ${absent}, ${percent}`}
      textScale={textScale}
      who={
        <>
          <AppText kind="strong" style={[styles.words, wide && styles.name]}>
            {name}
          </AppText>
          {person.externalId ? (
            <AppText kind="caption" ink="grey" style={[styles.words, wide && styles.id]}>
              {person.externalId}
            </AppText>
          ) : null}
        </>
      }
      cells={[sessions, present, absent, percent].map((value, column) => (
        <AppText key={column} kind={value === percent ? 'strong' : 'body'} style={styles.number}>
          {value}
        </AppText>
      ))}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  tight: { paddingHorizontal: space.md },
  low: { minHeight: space.xxl },
  who: { flexGrow: 1 },
  sideBySide: { alignItems: 'center', flexDirection: 'row', gap: space.lg },
  name: { flex: 1 },
  nameHeading: { alignItems: 'flex-start' },
  id: { width: '35%' },
  words: { textAlign: 'left' },
  cells: { flexDirection: 'row', gap: space.xs, maxWidth: '100%' },
  cell: { flexShrink: 1 },
  number: { textAlign: 'right' },
  small: { fontSize: 11 },
});

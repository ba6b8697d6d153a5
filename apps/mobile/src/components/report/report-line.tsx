import { displayName, percentText, type ReportRow } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useWide } from '@/components/ui/use-wide';
import { size, space } from '@/constants/theme';

const HEADINGS = ['Sessions', 'Present', 'Absent', '%'];

export function ReportHeadings(): ReactElement {
  const wide = useWide();
  // Each row names its own numbers, so a screen reader has no use for these.
  return (
    <View aria-hidden style={[styles.line, !wide && styles.tight]}>
      <AppText kind="label" ink="grey" style={styles.who}>
        Name
      </AppText>
      {HEADINGS.map((heading, column) => (
        <AppText
          key={heading}
          kind="label"
          ink="grey"
          style={[styles.number, wide ? styles.roomy : [styles.small, NARROW_COLUMNS[column]]]}
        >
          {heading}
        </AppText>
      ))}
    </View>
  );
}

export function ReportLine({ row }: { row: ReportRow }): ReactElement {
  const wide = useWide();
  const { person, sessions, present, absent } = row;
  const name = displayName(person);
  const percent = percentText(row);
  const who = person.externalId ? `${name}, ${person.externalId}` : name;
  return (
    <View
      accessible
      role="group"
      aria-label={`${who}: sessions ${sessions}, present ${present}, absent ${absent}, ${percent}`}
      style={[styles.line, !wide && styles.tight]}
    >
      <View style={[styles.who, wide && styles.sideBySide]}>
        <AppText kind="strong" style={[styles.words, wide && styles.who]}>
          {name}
        </AppText>
        {person.externalId ? (
          <AppText kind="caption" ink="grey" style={[styles.words, wide && styles.id]}>
            {person.externalId}
          </AppText>
        ) : null}
      </View>
      {[sessions, present, absent, percent].map((value, column) => (
        <AppText
          key={HEADINGS[column]}
          kind={value === percent ? 'strong' : 'body'}
          style={[styles.number, wide ? styles.roomy : NARROW_COLUMNS[column]]}
        >
          {value}
        </AppText>
      ))}
    </View>
  );
}

const NARROW_COLUMNS = [56, 50, 46, 48].map((minWidth) => ({ minWidth }));

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tight: { paddingHorizontal: space.md },
  who: { flex: 1 },
  sideBySide: { alignItems: 'center', flexDirection: 'row', gap: space.lg },
  id: { width: '35%' },
  words: { textAlign: 'left' },
  number: { textAlign: 'right' },
  small: { fontSize: 11 },
  roomy: { minWidth: 64, width: '9%' },
});

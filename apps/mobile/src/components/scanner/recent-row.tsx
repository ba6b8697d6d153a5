import { timeSeenFrom } from '@qr-attendance/rules';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AimedButton } from '@/components/ui/aimed-button';
import { AppText } from '@/components/ui/app-text';
import { TONE_ICONS } from '@/components/ui/notice';
import { space, tint } from '@/constants/theme';
import type { Scan } from '@/lib/scanner/scan-card';
import { stillHolds } from '@/lib/scanner/scan-wording';
import { useLocal } from '@/lib/store/hooks';

import { useWording } from './scan-results';

type Props = { scan: Scan; onUndo: (scanId: string) => void };

/** All rows have one height, so that a place in the list stays where the finger is aimed. */
export function RecentRow({ scan, onUndo }: Props): ReactElement {
  const { tone, verdict, name, detail } = useWording(scan);
  const holds = useLocal(({ view }) => stillHolds(view, scan));
  const ink = holds ? tone : 'grey';
  const Icon = holds ? TONE_ICONS[tone] : Undo;
  const told = holds ? [name && verdict, detail] : ['Taken back'];
  return (
    <View testID="recent-scan" style={styles.row}>
      <Icon aria-hidden color={tint[ink].ink} size={24} />
      <View style={styles.words}>
        <AppText kind="strong" numberOfLines={1} ink={name ? undefined : ink}>
          {name ?? verdict}
        </AppText>
        <AppText kind="caption" numberOfLines={1} ink={ink === 'green' ? 'grey' : ink}>
          {[...told, timeSeenFrom(scan.date, scan.at)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={tone === 'red' && styles.overWords}>
        <AimedButton
          subject={holds && scan.change ? scan.id : null}
          label="Undo"
          aria-label={`Undo: ${name}`}
          onPress={onUndo}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    minHeight: 56,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  words: { flex: 1 },
  // A refusal has no button and needs the width, but its place still takes a tap aimed earlier.
  overWords: { position: 'absolute', right: space.sm },
});

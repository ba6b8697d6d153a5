import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/app-text';
import { TONE_ICONS } from '@/components/ui/notice';
import { color, corner, space, tint } from '@/constants/theme';
import type { Door } from '@/lib/scanner/door';
import type { Scan } from '@/lib/scanner/scan-card';
import { stillHolds, wordScan, type ScanWording, type Tone } from '@/lib/scanner/scan-wording';
import { useLocal } from '@/lib/store/hooks';

export const SOLID: Record<Tone, { fill: string; ink: string }> = {
  green: { fill: tint.green.ink, ink: color.onDark },
  amber: { fill: color.caution, ink: color.text },
  red: { fill: tint.red.ink, ink: color.onDark },
};

export function useWording(scan: Scan): ScanWording {
  return useLocal(useShallow(({ view }) => wordScan(view, scan)));
}

function Result({ scan, alone }: { scan: Scan; alone: boolean }): ReactElement {
  const { tone, verdict, name, detail } = useWording(scan);
  const { fill, ink } = SOLID[tone];
  const Icon = TONE_ICONS[tone];
  // Already large: any larger, and it would cover the picture.
  const text = { numberOfLines: alone ? 2 : 1, maxFontSizeMultiplier: 1.2, style: { color: ink } };
  return (
    <View testID="result" style={[styles.result, alone && styles.alone, { backgroundColor: fill }]}>
      <Icon aria-hidden color={ink} size={28} />
      <View style={styles.words}>
        <AppText kind="result" {...text}>
          {name ?? verdict}
        </AppText>
        {name ? (
          <AppText kind="strong" {...text}>
            {detail ? `${verdict} · ${detail}` : verdict}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

function Edge({ scan }: { scan: Scan }): ReactElement {
  const borderColor = SOLID[useWording(scan).tone].fill;
  return <View testID="result-edge" style={[styles.edge, { borderColor }]} />;
}

/** Fills the camera panel's foot with each result's colour, and its edge with the latest one's. */
export function ScanResults({ door }: { door: Door }): ReactElement {
  const results = useStore(door.state, (state) => state.results);
  const holding = useLocal(
    useShallow(({ view }) => results.filter((scan) => stillHolds(view, scan))),
  );
  const latest = holding.at(-1);
  return (
    <View role="status" aria-label="Scan result" style={styles.results}>
      {latest && <Edge scan={latest} />}
      {holding.map((scan) => (
        <Result key={scan.id} scan={scan} alone={holding.length === 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'none' },
  edge: { ...StyleSheet.absoluteFill, borderRadius: corner.card, borderWidth: space.sm },
  result: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.lg,
  },
  alone: { paddingBottom: space.sm, paddingTop: space.xs },
  words: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, tint, type Tint } from '@/constants/theme';

import { AppText } from './app-text';

export type NumberTile = { label: string; value: number | string; tone: Tint };

export function NumberTiles({ tiles }: { tiles: NumberTile[] }): ReactElement {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { backgroundColor: tint[tone].wash }]}
        >
          <AppText kind="caption" ink={tone}>
            {label}
          </AppText>
          <AppText kind="title" ink={tone}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: {
    borderRadius: corner.control,
    flex: 1,
    justifyContent: 'space-between',
    padding: space.md,
  },
});

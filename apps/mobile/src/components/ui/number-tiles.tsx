import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, tint, type Tint } from '@/constants/theme';

import { AppText } from './app-text';

export type NumberTile = { label: string; value: number | string; tone: Tint };

type Props = {
  tiles: NumberTile[];
  /** One line of text, where rows need the room. */
  slim?: boolean;
};

export function NumberTiles({ tiles, slim }: Props): ReactElement {
  return (
    <View style={[styles.tiles, slim && styles.wrapping]}>
      {tiles.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[slim ? styles.slim : styles.tile, { backgroundColor: tint[tone].wash }]}
        >
          <AppText kind="caption" ink={tone}>
            {label}
          </AppText>
          <AppText kind={slim ? 'label' : 'title'} ink={tone}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  wrapping: { flexWrap: 'wrap', gap: space.xs },
  slim: {
    borderRadius: corner.label,
    flexDirection: 'row',
    flexGrow: 1,
    gap: space.xs,
    justifyContent: 'center',
    padding: space.xs,
  },
  tile: {
    borderRadius: corner.control,
    flex: 1,
    justifyContent: 'space-between',
    padding: space.md,
  },
});

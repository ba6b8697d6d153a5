import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corner, size, space } from '@/constants/theme';

import { AppText } from './app-text';
import { Tap } from './tap';

type Props<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Pills<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.pills}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            aria-pressed={chosen}
            accessibilityState={{ selected: chosen }}
            onPress={() => onChange(option.value)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            <AppText kind="label" ink={chosen ? 'onDark' : 'grey'} numberOfLines={1}>
              {option.count === undefined ? option.label : `${option.label} ${option.count}`}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    alignItems: 'center',
    backgroundColor: color.card,
    borderColor: color.hairline,
    borderRadius: corner.round,
    borderWidth: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.touch,
    minWidth: size.touch,
    paddingHorizontal: space.md,
  },
  chosen: { backgroundColor: color.dark, borderColor: color.dark },
});

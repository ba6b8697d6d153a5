import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, tint, type Tint } from '@/constants/theme';

import { AppText } from './app-text';

export function StatusLabel({ tone, label }: { tone: Tint; label: string }): ReactElement {
  return (
    <View style={[styles.label, { backgroundColor: tint[tone].wash }]}>
      <AppText kind="label" ink={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { borderRadius: corner.label, paddingHorizontal: space.sm, paddingVertical: space.xs },
});

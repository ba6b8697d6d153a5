import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './app-text';

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

/** A label above a control, and its error or hint below. The control names itself with `aria-label`. */
export function Labelled({ label, hint, error, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText kind="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {error || hint ? (
        <AppText kind="caption" ink={error ? 'red' : 'grey'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});

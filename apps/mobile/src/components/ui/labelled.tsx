import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './app-text';

type Props = {
  label: string;
  hint?: string;
  /** Worth a second look, but no reason to refuse. */
  caution?: string;
  error?: string;
  children: ReactNode;
};

/** A label above a control, and its error or hint below. The control names itself with `aria-label`. */
export function Labelled({ label, hint, caution, error, children }: Props): ReactElement {
  const ink = error ? 'red' : caution ? 'amber' : 'grey';
  const note = error ?? caution ?? hint;
  return (
    <View style={styles.field}>
      <AppText kind="label" aria-hidden>
        {label}
      </AppText>
      {children}
      {note ? (
        <AppText kind="caption" ink={ink} role={ink === 'grey' ? undefined : 'alert'}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
});

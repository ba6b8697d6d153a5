import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { cardSurface, color, space, tint, type Tint } from '@/constants/theme';

import { AppText } from './app-text';

export function Panel({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.panel, style]} />;
}

type MessageProps = {
  /** Without an icon the panel shows a spinner. */
  icon?: LucideIcon;
  ink?: Tint;
  title: string;
  hint?: string;
  children?: ReactNode;
};

/** A loading, empty or failed state, with what to do next. */
export function MessagePanel({
  icon: Icon,
  ink = 'grey',
  title,
  hint,
  children,
}: MessageProps): ReactElement {
  return (
    <Panel style={styles.message}>
      {Icon ? (
        <Icon aria-hidden color={tint[ink].ink} size={28} />
      ) : (
        <ActivityIndicator aria-hidden color={color.brand} />
      )}
      <AppText kind="strong" style={styles.centred}>
        {title}
      </AppText>
      {hint ? (
        <AppText kind="caption" ink="grey" style={styles.centred}>
          {hint}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { ...cardSurface, gap: space.lg, padding: space.lg },
  message: {
    alignItems: 'center',
    gap: space.sm,
    justifyContent: 'center',
    minHeight: 160,
    padding: space.xl,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    justifyContent: 'center',
    marginTop: space.sm,
  },
  centred: { maxWidth: 420, textAlign: 'center' },
});

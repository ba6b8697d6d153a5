import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, size, space } from '@/constants/theme';

import { usePageFocus } from './browser-manners';
import type { HeadingProps } from './page-heading';
import { ToastDock } from './toast';
import { useWide } from './use-wide';

export type PageProps = HeadingProps & {
  /** Which part of a screen this is, such as a tab, for the browser's title. */
  section?: string;
  /** Keeps a form readable on a wide screen. */
  narrow?: boolean;
  /** Buttons that stay at the foot of the screen, side by side. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
};

export function useScrolling({ narrow, onRefresh }: PageProps): ScrollViewProps {
  const wide = useWide();
  const [refreshing, setRefreshing] = useState(false);
  const refresh: RefreshControlProps['onRefresh'] = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  return {
    contentContainerStyle: [styles.content, wide && styles.roomy, narrow && styles.narrow],
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl refreshing={refreshing} onRefresh={refresh} colors={[color.brand]} />
    ),
  };
}

/** What every screen has around its scrolling part: room for the keyboard, toasts and a footer. */
export function PageFrame({
  title,
  overline,
  section,
  narrow,
  footer,
  children,
}: PageProps): ReactElement {
  const wide = useWide();
  const { top } = useSafeAreaInsets();
  const names = new Set(
    [...(section ? [section, title] : [title, overline]), 'QR Attendance'].filter(Boolean),
  );
  const frame = usePageFocus([...names].join(' · '));
  const column = [styles.content, wide && styles.roomy, narrow && styles.narrow];
  return (
    <View ref={frame} style={styles.frame}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.frame}>
        {children}
        <ToastDock style={column} />
        {footer ? (
          <View style={styles.foot}>
            <View style={[column, styles.footInset]}>
              <View style={[styles.buttons, wide && !narrow && styles.atRight]}>{footer}</View>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: color.screen, flex: 1 },
  content: { alignSelf: 'center', maxWidth: size.contentWidth, padding: space.lg, width: '100%' },
  roomy: { padding: space.xl },
  narrow: { maxWidth: size.formWidth },
  foot: { backgroundColor: color.card, borderColor: color.hairline, borderTopWidth: 1 },
  footInset: { paddingVertical: space.md },
  buttons: { flexDirection: 'row', gap: space.sm },
  atRight: { alignSelf: 'flex-end', width: 420 },
});

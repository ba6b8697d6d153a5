import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';

import { size, space, tint, type Tint } from '@/constants/theme';
import { describeStorageError } from '@/lib/store/storage-error';

import { Button } from './button';
import { useMomentAgo } from './moment';
import { Notice } from './notice';
import { SlideIn } from './slide-in';

export type ToastOptions = {
  tone?: Tint;
  detail?: string;
  /** A button such as "Undo". Pressing it closes the toast. */
  action?: { label: string; onPress: () => void };
};
type Toast = ToastOptions & { title: string; tone: Tint };

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

function hideLater({ tone, action }: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, action || tone === 'red' ? 8000 : 3500);
}

export function showToast(title: string, options: ToastOptions | Tint = {}, detail?: string): void {
  const given = typeof options === 'string' ? { tone: options, detail } : options;
  const toast = { ...given, title, tone: given.tone ?? 'green' };
  useToast.setState({ toast });
  hideLater(toast);
  AccessibilityInfo.announceForAccessibility(`${title}. ${toast.detail ?? ''}`);
}

/** Shows `done` once a local write is durable, or says in red that it failed. True if it was saved. */
export async function toastOnSave<Result>(
  saving: Promise<Result>,
  done?: string,
): Promise<boolean> {
  try {
    await saving;
    if (done) showToast(done);
    return true;
  } catch (error) {
    showToast('Not saved', { tone: 'red', detail: describeStorageError(error) });
    return false;
  }
}

function ToastCard({ toast, settled }: { toast: Toast; settled: boolean }): ReactElement {
  const { action, ...notice } = toast;
  const stay = (): void => clearTimeout(timer);
  const go = (): void => hideLater(toast);
  return (
    <Notice {...notice} style={[styles.card, { borderColor: tint[toast.tone].ink }]}>
      {action && (
        <View style={!settled && styles.untouchable}>
          <Button
            small
            look="bare"
            label={action.label}
            onFocus={stay}
            onBlur={go}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        </View>
      )}
    </Notice>
  );
}

/** A strip of its own under a page's content, so that a toast lies over nothing. */
export function ToastDock({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const focused = useIsFocused();
  const toast = useToast((state) => (focused ? state.toast : null));
  const earlier = useMomentAgo(toast);
  // The strip outlasts its toast, to take a tap that was already on its way.
  return (
    <View role="status" style={(toast ?? earlier) && [style, styles.dock]}>
      {toast && (
        <SlideIn key={toast.title} distance={-space.sm} duration={150}>
          <ToastCard toast={toast} settled={toast === earlier} />
        </SlideIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { minHeight: size.input + 2 * space.xs, paddingVertical: space.xs },
  card: { borderWidth: 1, minHeight: size.input },
  untouchable: { pointerEvents: 'none' },
});

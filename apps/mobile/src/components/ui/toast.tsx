import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';

import { cardSurface, size, space, tint, type Tint } from '@/constants/theme';
import { describeStorageError } from '@/lib/store/storage';

import { Button } from './button';
import { MOMENT_MS, useMomentAgo } from './moment';
import { Notice } from './notice';
import { SlideIn } from './slide-in';
import { liftOverTickedRow, noteStrip, STRIP_HEIGHT } from './toast-place';

export type ToastOptions = {
  tone?: Tint;
  detail?: string;
  /** A button such as "Undo". Pressing it closes the toast. */
  action?: { label: string; onPress: () => void };
};
type Toast = ToastOptions & { title: string; tone: Tint };

/** `lift` is the strip's distance from the foot of the page, and null while it is closed. */
const useToast = create<{ toast: Toast | null; lift: number | null }>(() => ({
  toast: null,
  lift: null,
}));
let timer: ReturnType<typeof setTimeout> | undefined;

function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
  // The strip outlasts its toast, to take a tap that was already on its way.
  timer = setTimeout(() => useToast.setState({ lift: null }), MOMENT_MS);
}

function hideLater({ tone, action }: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, action || tone === 'red' ? 8000 : 3500);
}

export function showToast(title: string, options: ToastOptions = {}): void {
  const toast = { ...options, title, tone: options.tone ?? 'green' };
  // An open strip stays where it is: moving it would uncover rows and cover others.
  useToast.setState(({ lift }) => ({ toast, lift: lift === 0 ? 0 : liftOverTickedRow() }));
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
  function go(): void {
    if (useToast.getState().toast === toast) hideLater(toast);
  }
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
  // A lift is for the page that it was measured on.
  useEffect(() => {
    if (focused) useToast.setState((state) => ({ lift: state.lift && 0 }));
  }, [focused]);
  const earlier = useMomentAgo(toast);
  const lift = useToast((state) => (focused ? state.lift : null));
  return (
    <View ref={focused ? noteStrip : undefined} collapsable={false}>
      <View
        role="status"
        style={
          lift !== null && [style, styles.dock, lift > 0 && { bottom: lift, position: 'absolute' }]
        }
      >
        {toast && (
          <SlideIn key={toast.title} distance={-space.sm} duration={150}>
            <ToastCard toast={toast} settled={toast === earlier} />
          </SlideIn>
        )}
      </View>
    </View>
  );
}

/** Ends a list with the room that the strip takes, so that rows at its end stay put when it closes. */
export function ToastSlack(): ReactElement | null {
  return useToast((state) => state.lift === 0) ? null : <View style={styles.dock} />;
}

const styles = StyleSheet.create({
  dock: { minHeight: STRIP_HEIGHT, paddingVertical: space.xs },
  card: {
    alignSelf: 'flex-end',
    borderWidth: 1,
    boxShadow: cardSurface.boxShadow,
    maxWidth: size.formWidth,
    minHeight: size.input,
    width: '100%',
  },
  untouchable: { pointerEvents: 'none' },
});

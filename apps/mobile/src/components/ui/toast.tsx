import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { cardSurface, corner, space } from '@/constants/theme';
import { describeStorageError } from '@/lib/store/storage-error';

import { Notice, type NoticeProps } from './notice';
import { SlideIn } from './slide-in';

type Toast = Pick<NoticeProps, 'tone' | 'title' | 'detail'>;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(title: string, tone: Toast['tone'] = 'green', detail?: string): void {
  useToast.setState({ toast: { tone, title, detail } });
  AccessibilityInfo.announceForAccessibility(`${title}. ${detail ?? ''}`);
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
    showToast('Not saved', 'red', describeStorageError(error));
    return false;
  }
}

export function ToastHost(): ReactElement {
  const toast = useToast((state) => state.toast);
  // Over the title, where it hides no row that is about to be tapped.
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToast.setState({ toast: null }),
      toast.tone === 'red' ? 8000 : 3500,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" style={[styles.host, { top: top + space.md }]}>
      {toast && (
        <View style={styles.place}>
          <SlideIn key={toast.title} distance={space.lg} duration={150}>
            <View style={styles.toast}>
              <Notice {...toast} />
            </View>
          </SlideIn>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    alignItems: 'center',
    left: space.lg,
    pointerEvents: 'none',
    position: 'absolute',
    right: space.lg,
  },
  place: { maxWidth: 420, width: '100%' },
  toast: { ...cardSurface, borderRadius: corner.control },
});

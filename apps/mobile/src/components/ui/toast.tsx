import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { cardSurface, corner, size, space } from '@/constants/theme';
import { describeStorageError } from '@/lib/store/storage-error';

import { Notice, type NoticeProps } from './notice';
import { SlideIn } from './slide-in';
import { useWide } from './use-wide';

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
  const { top } = useSafeAreaInsets();
  // On a phone it takes the title's place, clear of the keyboard and of the next row to be tapped.
  const place = useWide() ? styles.corner : { top: top + space.sm };
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToast.setState({ toast: null }),
      toast.tone === 'red' ? 8000 : 3500,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" style={[styles.host, place]}>
      {toast && (
        <View style={styles.width}>
          <SlideIn key={toast.title} distance={space.lg} duration={150}>
            <View style={styles.toast}>
              <Notice {...toast} style={styles.tall} />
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
  corner: { alignItems: 'flex-end', bottom: size.button + space.xxl },
  width: { maxWidth: 420, width: '100%' },
  toast: { ...cardSurface, borderRadius: corner.control },
  tall: { minHeight: 58 },
});

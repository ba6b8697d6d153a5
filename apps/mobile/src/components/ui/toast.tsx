import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { cardSurface, corner, space } from '@/constants/theme';
import { describeStorageError } from '@/lib/store/storage-error';

import { Notice, type NoticeProps } from './notice';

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
  const slide = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: slide.get() }] }));
  useEffect(() => {
    if (!toast) return;
    slide.set(-space.lg);
    slide.set(withTiming(0, { duration: 150 }));
    const timer = setTimeout(
      () => useToast.setState({ toast: null }),
      toast.tone === 'red' ? 8000 : 3500,
    );
    return () => clearTimeout(timer);
  }, [toast, slide]);
  return (
    <View role="status" style={[styles.host, { top: top + space.md }]}>
      {toast && (
        <Animated.View style={[styles.toast, sliding]}>
          <Notice {...toast} />
        </Animated.View>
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
  toast: { ...cardSurface, borderRadius: corner.control, maxWidth: 420, width: '100%' },
});

import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page, type PageProps } from '@/components/ui/page';
import { useWide } from '@/components/ui/use-wide';
import { color, corner, space } from '@/constants/theme';
import { useUpkeep } from '@/lib/account/hooks';

const WIDE_WIDTH = 480;

/** A screen for someone who is not signed in, and so has no sidebar beside it. */
export function EntryPage(props: PageProps): ReactElement {
  const wide = useWide();
  useUpkeep();
  return (
    <View role="main" style={[styles.page, wide && styles.centred]}>
      <Page narrow overline="QR Attendance" {...props} />
    </View>
  );
}

export function BrandMark(): ReactElement {
  return (
    <View aria-hidden style={styles.mark}>
      <QrCode color={color.onDark} size={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: space.xl },
  centred: { alignSelf: 'center', paddingTop: 3 * space.xxl, width: WIDE_WIDTH },
  mark: { backgroundColor: color.brand, borderRadius: corner.card, padding: space.md },
});

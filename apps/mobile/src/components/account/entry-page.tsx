import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page, type PageProps } from '@/components/ui/page';
import { useWide } from '@/components/ui/use-wide';
import { space } from '@/constants/theme';

const WIDE_WIDTH = 480;

/** A screen for someone who is not signed in, and so has no sidebar beside it. */
export function EntryPage(props: PageProps): ReactElement {
  const wide = useWide();
  return (
    <View role="main" style={[styles.page, wide && styles.centred]}>
      <Page narrow overline="QR Attendance" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: space.xl },
  centred: { alignSelf: 'center', paddingTop: 3 * space.xxl, width: WIDE_WIDTH },
});

import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, corner, space } from '@/constants/theme';

export function BrandMark(): ReactElement {
  return (
    <View aria-hidden style={styles.mark}>
      <QrCode color={color.onDark} size={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { backgroundColor: color.brand, borderRadius: corner.card, padding: space.md },
});

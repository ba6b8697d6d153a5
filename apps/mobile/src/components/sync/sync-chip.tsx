import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Tap } from '@/components/ui/tap';
import { corner, font, size, space, tint } from '@/constants/theme';
import { useSyncStatus } from '@/lib/sync/hooks';

import { LINK_LOOKS, openSyncSheet, queueLook } from './link-look';

/** How sync stands, in as many lines as fit without changing its height. It opens the Sync sheet. */
export function SyncChip(): ReactElement {
  const status = useSyncStatus();
  const {
    tone,
    icon: Icon,
    title,
  } = queueLook(status) ?? { ...LINK_LOOKS[status.link], title: status.brief };
  const lineHeight = font.label.lineHeight * useWindowDimensions().fontScale;
  const lines = Math.max(1, Math.floor(size.touch / lineHeight));
  return (
    <Tap onPress={openSyncSheet} style={[styles.chip, { backgroundColor: tint[tone].wash }]}>
      <Icon aria-hidden color={tint[tone].ink} size={18} style={styles.icon} />
      <AppText kind="label" ink={tone} numberOfLines={lines} style={styles.words}>
        {title}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: corner.round,
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
  },
  icon: { flexShrink: 0 },
  words: { flexShrink: 1 },
});

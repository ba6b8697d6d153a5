import { router, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './button';

/** Goes back, or to `parent` when the screen was opened by a link or a reload. */
export function leaveTo(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

export type HeadingProps = {
  overline?: string;
  title: string;
  /** Cuts a long title short, where the rows need the room. */
  oneLine?: boolean;
  subtitle?: string | null;
  /** Shows a back arrow, which goes to this screen's parent. */
  backTo?: Href;
  /** Makes the screen a sheet, with a close button. */
  closeTo?: Href;
  /** A button at the right. */
  aside?: ReactNode;
};

export function PageHeading({
  overline,
  title,
  subtitle,
  backTo,
  closeTo,
  aside,
  oneLine,
}: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {backTo && (
        <IconButton label="Back" icon={ArrowLeft} onPress={() => router.dismissTo(backTo)} />
      )}
      <View style={styles.words}>
        {overline ? (
          <AppText kind="label" ink="blue" numberOfLines={1}>
            {overline}
          </AppText>
        ) : null}
        <AppText
          kind="title"
          style={styles.title}
          role="heading"
          aria-level={1}
          numberOfLines={oneLine ? 1 : undefined}
        >
          {title}
        </AppText>
        {subtitle ? <AppText ink="grey">{subtitle}</AppText> : null}
      </View>
      {aside}
      {closeTo && <IconButton label="Close" icon={X} onPress={() => leaveTo(closeTo)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  // It takes the focus for a screen reader's sake, and is no control.
  title: { outlineStyle: 'solid', outlineWidth: 0 },
});

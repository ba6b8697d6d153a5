import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, size, space, tint, type Tint } from '@/constants/theme';

import { AppText } from './app-text';
import { Tap } from './tap';

export const TONE_ICONS: Record<Tint, LucideIcon> = {
  green: CircleCheck,
  amber: TriangleAlert,
  red: CircleX,
  blue: Info,
  grey: Info,
};

export type NoticeProps = {
  tone: Tint;
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Readable at arm's length. */
  large?: boolean;
  role?: 'alert' | 'status';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** A small button at the right. */
  children?: ReactNode;
};

/** A tinted banner. Each tone has its own icon, so that colour is never the only sign. */
export function Notice({
  tone,
  title,
  detail,
  icon,
  large,
  role,
  onPress,
  style,
  children,
}: NoticeProps): ReactElement {
  const Icon = icon ?? TONE_ICONS[tone];
  const { wash, ink } = tint[tone];
  const look = [styles.notice, { backgroundColor: wash }, style];
  const content = (
    <>
      <Icon aria-hidden color={ink} size={large ? 28 : 18} />
      <View style={styles.words}>
        <AppText
          kind={large ? 'heading' : 'strong'}
          ink={tone}
          numberOfLines={large ? 2 : undefined}
        >
          {title}
        </AppText>
        {detail ? (
          <AppText kind="caption" ink={tone}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={look}>
      {content}
      <ChevronRight aria-hidden color={ink} size={18} />
    </Tap>
  ) : (
    <View role={role} style={look}>
      {content}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: corner.control,
    flexDirection: 'row',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
  },
  words: { flex: 1, paddingVertical: space.sm },
});

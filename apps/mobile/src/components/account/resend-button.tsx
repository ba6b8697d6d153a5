import { codeRules, resendWaitMessage } from '@qr-attendance/rules';
import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { size, space } from '@/constants/theme';

function everyTick(onTick: () => void): () => void {
  const timer = setInterval(onTick, 250);
  return () => clearInterval(timer);
}

// Read from the clock, because timers stand still while the organizer is in their mail app.
function secondsUntil(time: number): number {
  const seconds = Math.ceil((time - Date.now()) / 1000);
  // More than a whole wait means that the clock was put back. The server will say what is left.
  return seconds > codeRules.resendSeconds ? 0 : Math.max(0, seconds);
}

type Props = {
  resendAt: number;
  disabled: boolean;
  onPress: () => void;
  /** Another small button on the same line. */
  children?: ReactNode;
};

export function ResendButton({ resendAt, children, ...button }: Props): ReactElement {
  const seconds = useSyncExternalStore(everyTick, () => secondsUntil(resendAt));
  return (
    <View style={styles.line}>
      {seconds === 0 ? (
        <Button small look="bare" label="Resend code" {...button} />
      ) : (
        <AppText kind="caption" ink="grey" style={styles.wait}>
          {resendWaitMessage(seconds)}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    minHeight: size.touch,
  },
  wait: { paddingHorizontal: space.md },
});

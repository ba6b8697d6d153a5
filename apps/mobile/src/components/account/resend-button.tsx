import { codeRules, resendWaitMessage } from '@qr-attendance/rules';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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

type Props = { resendAt: number; disabled: boolean; onPress: () => void };

export function ResendButton({ resendAt, disabled, onPress }: Props): ReactElement {
  const seconds = useSyncExternalStore(everyTick, () => secondsUntil(resendAt));
  if (seconds === 0) {
    return <Button small look="bare" label="Resend code" disabled={disabled} onPress={onPress} />;
  }
  return (
    <AppText ink="grey" style={styles.wait}>
      {resendWaitMessage(seconds)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  wait: { minHeight: size.touch, paddingTop: space.md, textAlign: 'center' },
});

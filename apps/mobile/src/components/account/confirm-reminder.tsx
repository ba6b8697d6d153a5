import { readableAddress } from '@qr-attendance/rules';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useSignedIn } from '@/lib/workspace/hooks';

/** Spells the address out, so that a typing mistake is seen before a password is forgotten. */
export function ConfirmReminder(): ReactElement | null {
  const { user, expired } = useSignedIn();
  if (user.emailVerified || expired) return null;
  return (
    <Notice
      tone="grey"
      icon={Mail}
      title={`Is ${readableAddress(user.email)} right?`}
      detail="Confirm it, so that you can reset a forgotten password."
      onPress={() => router.push('/account')}
    />
  );
}

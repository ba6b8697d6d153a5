import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { accountState } from '@/lib/account/account-state';
import type { Problem } from '@/lib/account/problem';

export function ProblemNotice({ problem }: { problem: Problem | null }): ReactElement | null {
  const hasToken = useStore(accountState, ({ credentials }) => Boolean(credentials?.token));
  const { title, detail, code } = problem ?? {};
  // A phone's screen reader does not speak an alert by itself.
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(`${title}. ${detail ?? ''}`);
  }, [title, detail]);

  if (!title || (code === 'signed_out' && hasToken)) return null;
  return (
    <Notice role="alert" tone="red" title={title} detail={detail}>
      {code === 'signed_out' && (
        <Button small look="bare" label="Sign in" onPress={() => router.push('/sign-in')} />
      )}
    </Notice>
  );
}

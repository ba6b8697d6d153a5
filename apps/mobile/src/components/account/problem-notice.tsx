import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '@/components/ui/notice';
import type { Problem } from '@/lib/account/problem';

export function ProblemNotice({ problem }: { problem: Problem | null }): ReactElement | null {
  // A phone's screen reader does not speak an alert by itself.
  useEffect(() => {
    if (!problem) return;
    AccessibilityInfo.announceForAccessibility(`${problem.title}. ${problem.detail ?? ''}`);
  }, [problem]);
  return problem && <Notice role="alert" tone="red" {...problem} />;
}

import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { ScanResult } from './scan-card';

const HAPTICS: Record<ScanResult['tone'], () => Promise<void>> = {
  green: () => impactAsync(ImpactFeedbackStyle.Medium),
  amber: () => notificationAsync(NotificationFeedbackType.Warning),
  red: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Tells the hand and the ear what the screen shows. */
export function signal({ tone, title, detail }: ScanResult): void {
  // A device without a vibration motor still scans.
  HAPTICS[tone]().catch(() => {});
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

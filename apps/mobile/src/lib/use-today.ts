import { today } from '@qr-attendance/rules';
import { useSyncExternalStore } from 'react';

function everySecond(check: () => void): () => void {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

/** The local calendar day, which changes at midnight under an open screen. */
export function useToday(): string {
  return useSyncExternalStore(everySecond, today);
}

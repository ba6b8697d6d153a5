import { useState, useSyncExternalStore, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { isCachedForOffline, onCachedForOffline } from '@/lib/offline-cache.web';
import { useComplete } from '@/lib/store/hooks';

const SEEN_KEY = 'qr-attendance/offline-ready-seen';

const ADVICE = {
  installed: 'The app now opens and scans without a connection.',
  // Unlike Android's, an iPhone's home-screen app shares no storage with the browser.
  apple:
    'Safari may erase unsent marks after a week, unless the app is on your home screen. ' +
    'Tap Share, then Add to Home Screen. That copy starts empty: let this one sync, ' +
    'then sign in there while connected.',
  other:
    'To keep it at hand and its marks safe, open the browser’s menu and tap ' +
    'Add to Home screen, or Install.',
};

function advice(): string {
  if (matchMedia('(display-mode: standalone)').matches) return ADVICE.installed;
  // An iPad calls itself a Macintosh.
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? ADVICE.apple : ADVICE.other;
}

/** On a phone or tablet, says once that both the app and the account's data are on the device. */
export function OfflineReadyNotice(): ReactElement | null {
  const [wanted, setWanted] = useState(
    () => matchMedia('(pointer: coarse)').matches && !localStorage.getItem(SEEN_KEY),
  );
  const cached = useSyncExternalStore(onCachedForOffline, isCachedForOffline);
  const complete = useComplete();
  if (!wanted || !cached || !complete) return null;

  const dismiss = (): void => {
    setWanted(false);
    localStorage.setItem(SEEN_KEY, 'yes');
  };
  return (
    <Notice tone="green" role="status" title="Ready for offline use" detail={advice()}>
      <Button small look="bare" label="Got it" onPress={dismiss} />
    </Notice>
  );
}

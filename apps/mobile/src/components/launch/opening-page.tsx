import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/ui/page';
import { MessagePanel } from '@/components/ui/panel';

// A usual start is over before the first, and so shows no flash of a spinner.
const NOTICEABLE_MS = 700;
const TOO_LONG_MS = 5000;

const ADVICE =
  'This is taking longer than usual. If the app is open in another tab or window, close that. ' +
  'Otherwise close the app and open it again. Your attendance stays on this device.';

function useElapsed(delay: number): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setElapsed(true), delay);
    return () => clearTimeout(timer);
  }, [delay]);
  return elapsed;
}

/** Stands in for every screen until the device's store has opened. */
export function OpeningPage(): ReactElement | null {
  const noticeable = useElapsed(NOTICEABLE_MS);
  const tooLong = useElapsed(TOO_LONG_MS);
  if (!noticeable) return null;
  return (
    <Page narrow title="QR Attendance">
      <View role="status">
        <MessagePanel title="Opening your data" hint={tooLong ? ADVICE : undefined} />
      </View>
    </Page>
  );
}

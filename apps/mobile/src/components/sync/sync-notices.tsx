import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { alertKey } from '@/lib/store/alerts';
import { useLocal } from '@/lib/store/hooks';
import { useSyncStatus } from '@/lib/sync/hooks';

import { AlertNotice } from './alert-notice';

const FIRST_SHOWN = 3;
const MORE_AT_A_TIME = 20;

function LinkNotice(): ReactElement | null {
  const { link, sentence, advice } = useSyncStatus();
  if (link !== 'signed_out' && link !== 'too_old') return null;
  const signIn = link === 'signed_out' ? () => router.push('/sign-in') : undefined;
  return <Notice tone="amber" title={sentence} detail={advice} onPress={signIn} />;
}

/** What needs the organizer: a sign-in, an update, or something that another device did. */
export function SyncNotices(): ReactElement {
  const alerts = useLocal((state) => state.alerts);
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <>
      <LinkNotice />
      {alerts.slice(0, shown).map((alert) => (
        <AlertNotice key={alertKey(alert)} alert={alert} />
      ))}
      {alerts.length > shown && (
        <Button
          small
          look="bare"
          label={`Show ${alerts.length - shown} more`}
          onPress={() => setShown(shown + MORE_AT_A_TIME)}
        />
      )}
    </>
  );
}

import { useEffect, useState, type ReactElement } from 'react';

import { useRoom } from '@/components/rooms/hooks';
import { RetryButton } from '@/components/sync/retry-button';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { leaveTo } from '@/components/ui/page-heading';
import { MessagePanel } from '@/components/ui/panel';
import { useSyncStatus } from '@/lib/sync/hooks';

import type { ImportState } from './use-import';

function TryAgainButton({
  waitSeconds,
  retry,
}: {
  waitSeconds: number;
  retry: () => void;
}): ReactElement {
  const [left, setLeft] = useState(waitSeconds);
  useEffect(() => {
    const end = Date.now() + waitSeconds * 1000;
    const timer = setInterval(
      () => setLeft(Math.max(0, Math.ceil((end - Date.now()) / 1000))),
      250,
    );
    return () => clearInterval(timer);
  }, [waitSeconds]);
  const label = left > 0 ? `Try again in ${left} s` : 'Try again';
  return <Button label={label} disabled={left > 0} onPress={retry} />;
}

type Props = { state: Exclude<ImportState, { step: 'choosing' }> };

export function ImportOutcome({ state }: Props): ReactElement {
  const room = useRoom();
  const { complete } = useSyncStatus();
  if (state.step === 'sending') return <MessagePanel title="Adding participants" />;
  if (state.step === 'unconfirmed') {
    return (
      <>
        <Notice
          role="alert"
          tone="amber"
          title={state.error}
          detail="The import was not confirmed. Trying again adds nobody twice."
        />
        <TryAgainButton waitSeconds={state.waitSeconds} retry={state.retry} />
      </>
    );
  }
  const { added, skipped } = state.result;
  return (
    <>
      <Notice large role="alert" tone="green" title={`${added} added, ${skipped} skipped`} />
      {!complete && (
        <Notice
          tone="amber"
          title="Not on this device yet"
          detail="They are on the server, and can be printed and scanned here after the next sync."
        >
          <RetryButton small look="bare" />
        </Notice>
      )}
      <Button label="Done" onPress={() => leaveTo(`/room/${room.id}`)} />
    </>
  );
}

import type { ReactElement } from 'react';

import { useRoom } from '@/components/rooms/room-context';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { leaveTo } from '@/components/ui/page-heading';
import { MessagePanel } from '@/components/ui/panel';

import type { ImportState } from './use-import';

type Props = { state: Exclude<ImportState, { step: 'choosing' }> };

export function ImportOutcome({ state }: Props): ReactElement {
  const room = useRoom();
  if (state.step === 'sending') return <MessagePanel title="Adding participants" />;
  if (state.step === 'unanswered') {
    return (
      <>
        <Notice
          role="alert"
          tone="amber"
          title={state.error}
          detail="The import was not confirmed. Trying again adds nobody twice."
        />
        <Button label="Try again" onPress={state.retry} />
      </>
    );
  }
  const { added, skipped } = state.result;
  return (
    <>
      <Notice large role="alert" tone="green" title={`${added} added, ${skipped} skipped`} />
      <Button label="Done" onPress={() => leaveTo(`/room/${room.id}`)} />
    </>
  );
}

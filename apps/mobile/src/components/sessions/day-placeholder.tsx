import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { NobodyPanel } from '@/components/participants/nobody-panel';
import { MessagePanel } from '@/components/ui/panel';
import type { DayCounts } from '@/lib/sessions/use-day-counts';

/** Why a day's list has no rows. */
export function DayPlaceholder({
  counts,
  roomIsEmpty,
}: {
  counts: DayCounts;
  roomIsEmpty: boolean;
}): ReactElement {
  if (counts.loaded) return <NobodyPanel roomIsEmpty={roomIsEmpty} />;
  if (!counts.error) return <MessagePanel title="Loading the marks" />;
  return (
    <MessagePanel
      icon={CircleX}
      ink="red"
      title="The marks could not be read"
      hint={counts.error}
    />
  );
}

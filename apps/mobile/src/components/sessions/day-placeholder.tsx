import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { NobodyPanel } from '@/components/participants/nobody-panel';
import { MessagePanel } from '@/components/ui/panel';
import type { Loading } from '@/lib/store/hooks';

/** Why a day's list has no rows. */
export function DayPlaceholder({
  loading,
  roomIsEmpty,
}: {
  loading: Loading;
  roomIsEmpty: boolean;
}): ReactElement {
  if (loading.loaded) return <NobodyPanel roomIsEmpty={roomIsEmpty} />;
  if (!loading.error) return <MessagePanel title="Loading the marks" />;
  return (
    <MessagePanel
      icon={CircleX}
      ink="red"
      title="The marks could not be read"
      hint={loading.error}
    />
  );
}

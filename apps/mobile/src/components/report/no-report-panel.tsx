import type { Period } from '@qr-attendance/rules';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import { MessagePanel } from '@/components/ui/panel';

type Props = { period: Period; loading: boolean; error: string | null };

export function NoReportPanel({ period, loading, error }: Props): ReactElement {
  if (error) {
    return (
      <MessagePanel icon={CircleX} ink="red" title="The marks could not be read" hint={error} />
    );
  }
  if (loading) return <MessagePanel title="Counting" />;
  return (
    <MessagePanel
      icon={CalendarX}
      title="No sessions in this period"
      hint={
        period.from > period.to
          ? 'The period ends before it starts. Change one of its dates.'
          : 'Choose other dates, or take attendance and press Finish.'
      }
    />
  );
}

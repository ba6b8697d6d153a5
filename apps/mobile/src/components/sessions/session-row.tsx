import { longDay, type Session } from '@qr-attendance/rules';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { StatusLabel } from '@/components/ui/status-label';
import { color } from '@/constants/theme';
import { useDayCounts } from '@/lib/sessions/use-day-counts';

export function SessionRow({ session }: { session: Session }): ReactElement {
  const { roomId, date } = session;
  const { loaded, present, absent } = useDayCounts(session);
  return (
    <Row
      icon={CalendarDays}
      title={longDay(date)}
      caption={loaded ? `${present} present · ${absent} absent` : '…'}
      onPress={() => router.push(`/room/${roomId}/session/${date}`)}
    >
      {session.status === 'open' && <StatusLabel tone="amber" label="Left open" />}
      <ChevronRight aria-hidden color={color.quietText} size={18} />
    </Row>
  );
}

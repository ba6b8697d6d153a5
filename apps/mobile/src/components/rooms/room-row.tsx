import { shortDay, type Room } from '@qr-attendance/rules';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { StatusLabel } from '@/components/ui/status-label';
import { color, space } from '@/constants/theme';
import { plural } from '@/lib/plural';
import { useDayCounts } from '@/lib/sessions/use-day-counts';
import { useInRoom } from '@/lib/store/hooks';
import { useToday } from '@/lib/use-today';

function TodayLabel({ roomId, today }: { roomId: string; today: string }): ReactElement {
  const status = useInRoom(roomId, ({ sessions }) => sessions.get(today)?.status);
  const { loaded, present, total } = useDayCounts({ roomId, date: today });
  if (!status) return <StatusLabel tone="grey" label="Today: not started" />;
  const count = loaded ? `, ${present} of ${total} present` : '';
  return (
    <StatusLabel tone={status === 'open' ? 'blue' : 'green'} label={`Today: ${status}${count}`} />
  );
}

function LeftOpen({ roomId, today }: { roomId: string; today: string }): ReactElement | null {
  const sessions = useInRoom(roomId, (room) => room.sessionList());
  const dates = sessions.flatMap(({ date, status }) =>
    status === 'open' && date !== today ? date : [],
  );
  if (dates.length === 0) return null;
  const others = dates.length > 1 ? ` and ${dates.length - 1} more` : '';
  return (
    <Notice
      tone="amber"
      title={`Left open: ${shortDay(dates[0])}${others}`}
      onPress={() => router.push(`/room/${roomId}/session/${dates[0]}`)}
    />
  );
}

export function RoomRow({ room }: { room: Room }): ReactElement {
  const today = useToday();
  const count = useInRoom(room.id, (contents) => contents.participantCount);
  const lastDate = useInRoom(room.id, (contents) => contents.sessionList().at(0)?.date);
  return (
    <>
      <Row
        title={room.name}
        caption={`${plural(count, 'participant')} · ${lastDate ? `Last session ${shortDay(lastDate)} ${lastDate.slice(0, 4)}` : 'No sessions yet'}`}
        onPress={() => router.push(`/room/${room.id}`)}
      >
        <ChevronRight aria-hidden color={color.quietText} size={18} />
      </Row>
      <View style={styles.below}>
        <View style={styles.today}>
          <TodayLabel roomId={room.id} today={today} />
          <Button
            small
            icon={ScanLine}
            label="Scan"
            aria-label={`Scan: ${room.name}`}
            onPress={() => router.push(`/room/${room.id}/scan`)}
          />
        </View>
        <LeftOpen roomId={room.id} today={today} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  below: { gap: space.sm, paddingBottom: space.md, paddingHorizontal: space.lg },
  today: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    justifyContent: 'space-between',
  },
});

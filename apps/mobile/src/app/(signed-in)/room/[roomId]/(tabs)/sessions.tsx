import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TakeAttendanceButton } from '@/components/rooms/room-actions';
import { useRoom } from '@/components/rooms/hooks';
import { RoomTabPage } from '@/components/rooms/room-tab-page';
import { SessionRow } from '@/components/sessions/session-row';
import { WhenComplete } from '@/components/shell/when-complete';
import { Heading } from '@/components/ui/app-text';
import { MessagePanel } from '@/components/ui/panel';
import { useWide } from '@/components/ui/use-wide';
import { plural } from '@/lib/plural';
import { useInRoom } from '@/lib/store/hooks';

export default function SessionsTab(): ReactElement {
  const sessions = useInRoom(useRoom().id, (contents) => contents.sessionList());
  const wide = useWide();
  return (
    <RoomTabPage
      section="Sessions"
      columns={['Date', 'Attendance', 'Status']}
      items={sessions}
      keyOf={(session) => session.date}
      renderRow={(session) => <SessionRow session={session} />}
      empty={
        <WhenComplete>
          <MessagePanel
            icon={CalendarDays}
            title="No sessions yet"
            hint="A session starts with the first card that you scan."
          />
        </WhenComplete>
      }
    >
      <TakeAttendanceButton small={wide} style={wide && styles.atLeft} />
      {sessions.length > 0 && <Heading>{plural(sessions.length, 'session')}</Heading>}
    </RoomTabPage>
  );
}

const styles = StyleSheet.create({
  atLeft: { alignSelf: 'flex-start' },
});

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { useRoom } from '@/components/rooms/room-context';
import { RoomTabPage } from '@/components/rooms/room-tab-page';
import { SessionRow } from '@/components/sessions/session-row';
import { Heading } from '@/components/ui/app-text';
import { MessagePanel } from '@/components/ui/panel';
import { plural } from '@/lib/plural';
import { useInRoom } from '@/lib/store/hooks';

export default function SessionsTab(): ReactElement {
  const sessions = useInRoom(useRoom().id, (contents) => contents.sessionList());
  return (
    <RoomTabPage
      items={sessions}
      keyOf={(session) => session.date}
      renderRow={(session) => <SessionRow session={session} />}
      empty={
        <MessagePanel
          icon={CalendarDays}
          title="No sessions yet"
          hint="A session starts with the first card that you scan."
        />
      }
    >
      {sessions.length > 0 && <Heading>{plural(sessions.length, 'session')}</Heading>}
    </RoomTabPage>
  );
}

import { searchPeople } from '@qr-attendance/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NobodyPanel } from '@/components/participants/nobody-panel';
import { RoomActions } from '@/components/rooms/room-actions';
import { useRoom } from '@/components/rooms/hooks';
import { RoomTabPage } from '@/components/rooms/room-tab-page';
import { WhenComplete } from '@/components/shell/when-complete';
import { AppText, Heading } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { SearchBox } from '@/components/ui/search-box';
import { StatusLabel } from '@/components/ui/status-label';
import { useWide } from '@/components/ui/use-wide';
import { plural } from '@/lib/plural';
import { useInRoom } from '@/lib/store/hooks';

export default function ParticipantsTab(): ReactElement {
  const room = useRoom();
  const people = useInRoom(room.id, (contents) => contents.participants());
  const wide = useWide();
  const [query, setQuery] = useState('');
  return (
    <RoomTabPage
      section="Participants"
      columns={['Name', 'External ID', 'Status']}
      items={searchPeople(people, query)}
      keyOf={(person) => person.id}
      renderRow={(person) => (
        <Row
          title={person.name}
          caption={person.externalId}
          onPress={() => router.push(`/room/${room.id}/participant/${person.id}`)}
        >
          {!person.active && <StatusLabel tone="grey" label="Inactive" />}
          {person.active && wide && (
            <AppText kind="caption" ink="grey">
              Active
            </AppText>
          )}
        </Row>
      )}
      empty={
        <WhenComplete>
          <NobodyPanel roomIsEmpty={people.length === 0} />
        </WhenComplete>
      }
    >
      <RoomActions roomIsEmpty={people.length === 0} />
      {people.length > 0 && (
        <>
          <Heading>{plural(people.length, 'participant')}</Heading>
          <SearchBox value={query} onChange={setQuery} />
        </>
      )}
    </RoomTabPage>
  );
}

import { searchPeople } from '@qr-attendance/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NobodyPanel } from '@/components/participants/nobody-panel';
import { CardRow } from '@/components/print/card-row';
import { PrintCardsButton } from '@/components/print/print-cards-button';
import { useRoom } from '@/components/rooms/hooks';
import { IncompletePanel } from '@/components/sync/incomplete';
import { Notice } from '@/components/ui/notice';
import { ListPage } from '@/components/ui/page';
import { Pills } from '@/components/ui/pills';
import { SearchBox } from '@/components/ui/search-box';
import { plural } from '@/lib/plural';
import { CARDS_PER_PAGE } from '@/lib/print/card-sheet';
import { useInRoom } from '@/lib/store/hooks';
import { useSyncStatus } from '@/lib/sync/hooks';

const SCOPES = [
  { value: 'all', label: 'All participants' },
  { value: 'selected', label: 'Selected' },
];

export default function PrintSheet(): ReactElement {
  const room = useRoom();
  const { participantId } = useLocalSearchParams<{ participantId?: string }>();
  const members = useInRoom(room.id, (contents) => contents.participants());
  const { complete } = useSyncStatus();
  const [scope, setScope] = useState('all');
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [query, setQuery] = useState('');
  const selecting = scope === 'selected';
  const people = members.filter(({ id, active }) => {
    if (participantId) return id === participantId;
    return selecting ? ticks[id] : active;
  });
  const pages = plural(Math.ceil(people.length / CARDS_PER_PAGE), 'page');
  const leftOut = participantId || selecting ? 0 : members.length - people.length;
  return (
    <ListPage
      overline={room.name}
      title={participantId ? 'Reprint card' : 'Print QR sheet'}
      subtitle={`${pages}, ${CARDS_PER_PAGE} cards to a page. Print on one side only.`}
      closeTo={`/room/${room.id}`}
      items={selecting ? searchPeople(members, query) : people}
      keyOf={(person) => person.id}
      renderRow={(person) => (
        <CardRow
          person={person}
          tick={
            selecting
              ? {
                  ticked: ticks[person.id] ?? false,
                  onChange: (ticked) => setTicks({ ...ticks, [person.id]: ticked }),
                }
              : undefined
          }
        />
      )}
      columns={['Name', 'External ID', 'Status']}
      empty={complete ? <NobodyPanel roomIsEmpty={members.length === 0} /> : undefined}
      footer={<PrintCardsButton key={scope} people={people} />}
    >
      {!participantId && (
        <Pills label="Cards to print" options={SCOPES} value={scope} onChange={setScope} />
      )}
      {!complete && <IncompletePanel />}
      {leftOut > 0 && (
        <Notice
          tone="grey"
          title={`${plural(leftOut, 'inactive participant')} left out`}
          detail="The scanner refuses their cards until they are reactivated."
        />
      )}
      {selecting && <SearchBox value={query} onChange={setQuery} />}
    </ListPage>
  );
}

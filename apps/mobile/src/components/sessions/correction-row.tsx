import { displayName, timeSeenFrom, type Correction } from '@qr-attendance/rules';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { useInRoom } from '@/lib/store/hooks';

export function CorrectionRow({ correction }: { correction: Correction }): ReactElement {
  const { roomId, date, participantId, from, to, at } = correction;
  const person = useInRoom(roomId, ({ people }) => people.get(participantId));
  const externalId = useInRoom(roomId, (room) => room.namesakeId(person));
  const what = `From ${from ?? 'not marked'} to ${to ?? 'not marked'}, ${timeSeenFrom(date, at)}`;
  return (
    <Row
      icon={History}
      title={displayName(person)}
      caption={externalId ? `${externalId} · ${what}` : what}
    />
  );
}

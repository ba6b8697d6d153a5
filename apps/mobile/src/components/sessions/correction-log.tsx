import { displayName, timeSeenFrom, type Correction, type SessionKey } from '@qr-attendance/rules';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { cardSurface } from '@/constants/theme';
import { plural } from '@/lib/plural';
import { useInRoom } from '@/lib/store/hooks';

function CorrectionRow({ correction }: { correction: Correction }): ReactElement {
  const { roomId, date, participantId, from, to, at } = correction;
  const name = useInRoom(roomId, ({ people }) => displayName(people.get(participantId)));
  return (
    <Row icon={History} title={name} caption={`From ${from} to ${to}, ${timeSeenFrom(date, at)}`} />
  );
}

export function CorrectionLog({ roomId, date }: SessionKey): ReactElement | null {
  const corrections = useInRoom(roomId, ({ days }) => days.get(date)?.correctionLog());
  if (!corrections?.length) return null;
  return (
    <>
      <Heading>{plural(corrections.length, 'correction')}</Heading>
      <View role="group" aria-label="Corrections" style={cardSurface}>
        {corrections.map((correction) => (
          <CorrectionRow key={correction.id} correction={correction} />
        ))}
      </View>
    </>
  );
}

import type { Participant } from '@qr-attendance/rules';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';

import { useRoom } from '@/components/rooms/room-context';
import { plural } from '@/lib/plural';
import { buildCardSheet } from '@/lib/print/card-sheet';
import { printPdf } from '@/lib/print/printer';
import { useInRoom } from '@/lib/store/hooks';

import { PdfButton } from './pdf-button';

export function PrintCardsButton({ people }: { people: Participant[] }): ReactElement {
  const room = useRoom();
  const members = useInRoom(room.id, (contents) => contents.participants());
  return (
    <PdfButton
      label={`Print ${plural(people.length, 'card')}`}
      icon={Printer}
      build={
        people.length === 0
          ? null
          : (progress) => buildCardSheet({ roomName: room.name, people, members }, progress)
      }
      deliver={printPdf}
    />
  );
}

import { compareByName, type Participant } from '@qr-attendance/rules';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRoom } from '@/components/rooms/hooks';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/button';
import { space } from '@/constants/theme';
import { plural } from '@/lib/plural';
import { buildCardSheet, CARDS_PER_PHONE_BATCH } from '@/lib/print/card-sheet';
import { chunksOf } from '@/lib/print/document';
import { ON_A_PHONE, printPdf } from '@/lib/print/printer';
import { useInRoom } from '@/lib/store/hooks';

import { PdfButton } from './pdf-button';

export function PrintCardsButton({ people }: { people: Participant[] }): ReactElement {
  const room = useRoom();
  const members = useInRoom(room.id, (contents) => contents.participants());
  const batches = ON_A_PHONE
    ? chunksOf([...people].sort(compareByName), CARDS_PER_PHONE_BATCH)
    : [people];
  // The organizer moves on: no print dialog but iOS's tells whether anything was printed.
  const [wanted, setWanted] = useState(0);
  const index = Math.min(wanted, batches.length - 1);
  const batch = batches[index] ?? [];
  const before = index * CARDS_PER_PHONE_BATCH;
  return (
    <PdfButton
      label={`Print ${plural(batch.length, 'card')}`}
      icon={Printer}
      build={
        batch.length === 0
          ? null
          : (progress) => buildCardSheet({ roomName: room.name, people: batch, members }, progress)
      }
      deliver={printPdf}
    >
      {batches.length > 1 && (
        <View style={styles.batches}>
          <IconButton
            label="Previous batch"
            icon={ChevronLeft}
            disabled={index === 0}
            onPress={() => setWanted(index - 1)}
          />
          <AppText kind="strong" aria-live="polite" style={styles.range}>
            {`Cards ${before + 1}–${before + batch.length} of ${people.length}`}
          </AppText>
          <IconButton
            label="Next batch"
            icon={ChevronRight}
            disabled={index === batches.length - 1}
            onPress={() => setWanted(index + 1)}
          />
        </View>
      )}
    </PdfButton>
  );
}

const styles = StyleSheet.create({
  batches: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  range: { flex: 1, textAlign: 'center' },
});

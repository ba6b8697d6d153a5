import { cardText, type Participant } from '@qr-attendance/rules';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { space } from '@/constants/theme';

type Props = { person: Participant; unsaved: boolean; onReprint: () => void };

export function ParticipantCard({ person, unsaved, onReprint }: Props): ReactElement {
  return (
    <Panel style={styles.card}>
      <View accessible role="img" aria-label={`QR code of ${person.name}`}>
        <QRCode value={cardText(person)} size={120} ecl="M" />
      </View>
      <View style={styles.side}>
        <AppText kind="caption" ink="grey">
          {`A reprint keeps the same code${unsaved ? ', and saves your changes first' : ''}.`}
        </AppText>
        <Button small look="soft" icon={Printer} label="Reprint card" onPress={onReprint} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  side: { alignItems: 'flex-start', flex: 1, gap: space.sm },
});

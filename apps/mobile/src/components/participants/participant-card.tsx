import { cardText, type Participant } from '@qr-attendance/rules';
import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { space } from '@/constants/theme';

export function ParticipantCard({ person }: { person: Participant }): ReactElement {
  return (
    <Panel style={styles.card}>
      <View accessible role="img" aria-label={`QR code of ${person.name}`}>
        <QRCode value={cardText(person)} size={120} ecl="M" />
      </View>
      <View style={styles.side}>
        <AppText kind="caption" ink="grey">
          A reprint keeps the same code.
        </AppText>
        <Button
          small
          look="soft"
          icon={Printer}
          label="Reprint card"
          onPress={() => router.push(`/room/${person.roomId}/print?participantId=${person.id}`)}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row' },
  side: { alignItems: 'flex-start', flex: 1, gap: space.sm },
});

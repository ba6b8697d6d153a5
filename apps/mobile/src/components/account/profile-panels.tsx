import { readableAddress, ROOM_LIMIT_MESSAGE } from '@qr-attendance/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Panel } from '@/components/ui/panel';
import { StatusLabel } from '@/components/ui/status-label';
import { space } from '@/constants/theme';
import { useSignedIn } from '@/lib/workspace/hooks';

import { PendingChangeNotice } from './change-email-panel';
import { EmailConfirmation } from './email-confirmation';

type FactProps = { label: string; value: string; children?: ReactNode };

function Fact({ label, value, children }: FactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <View style={styles.words}>
        <AppText kind="caption" ink="grey">
          {label}
        </AppText>
        <AppText kind="strong">{value}</AppText>
      </View>
      {children}
    </View>
  );
}

export function ProfilePanels(): ReactElement {
  const { name, email, emailVerified, plan } = useSignedIn().user;
  return (
    <>
      <Panel>
        <Fact label="E-mail" value={readableAddress(email)}>
          {emailVerified ? (
            <StatusLabel tone="green" label="Confirmed" />
          ) : (
            <StatusLabel tone="amber" label="Not confirmed" />
          )}
        </Fact>
        <PendingChangeNotice />
        {!emailVerified && <EmailConfirmation />}
      </Panel>
      <Panel>
        <Fact label="Name" value={name} />
        <Fact
          label="Plan"
          value={plan === 'paid' ? 'Paid plan: any number of rooms' : ROOM_LIMIT_MESSAGE}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});

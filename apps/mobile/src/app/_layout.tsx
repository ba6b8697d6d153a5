import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OpeningPage } from '@/components/launch/opening-page';
import { useAwaitedLink } from '@/components/shell/awaited-link';
import { screenOptions } from '@/components/shell/screen-options';
import { Button } from '@/components/ui/button';
import { ConfirmHost } from '@/components/ui/confirm';
import { Page } from '@/components/ui/page';
import { MessagePanel } from '@/components/ui/panel';
import { color } from '@/constants/theme';
import { accountState, restoreAccount } from '@/lib/account/account-state';

function Screens(): ReactElement {
  const { restored, credentials, failure } = useStore(accountState);
  useAwaitedLink(restored, credentials !== null);
  if (!restored) return <OpeningPage />;
  if (failure && !credentials) {
    return (
      <Page narrow title="QR Attendance">
        <MessagePanel icon={CircleX} ink="red" title="Your data could not be opened" hint={failure}>
          <Button small look="soft" label="Try again" onPress={restoreAccount} />
        </MessagePanel>
      </Page>
    );
  }
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={credentials !== null}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      {/* With an expired token both groups are open: scanning goes on until the next sign-in. */}
      <Stack.Protected guard={!credentials?.token}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  useEffect(() => void restoreAccount(), []);
  return (
    <SafeAreaView style={styles.root}>
      <StatusBar style="dark" />
      <Screens />
      <ConfirmHost />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: color.screen, flex: 1 },
});

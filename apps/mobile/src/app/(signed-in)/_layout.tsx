import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRoomsOnSwitch } from '@/components/account/use-rooms-on-switch';
import { UserRefresh } from '@/components/account/user-refresh';
import { screenOptions, sheetOptions } from '@/components/shell/screen-options';
import { Sidebar } from '@/components/shell/sidebar';
import { useWide } from '@/components/ui/use-wide';
import { accountState } from '@/lib/account/account-state';
import { SignedInContext } from '@/lib/workspace/hooks';

export const unstable_settings = { anchor: 'index' };

export default function SignedInLayout(): ReactElement | null {
  const { credentials, workspace } = useStore(accountState);
  const wide = useWide();
  useRoomsOnSwitch(workspace?.userId);
  if (!credentials || !workspace) return null;
  return (
    <SignedInContext
      key={workspace.userId}
      value={{ user: credentials.user, expired: !credentials.token, workspace }}
    >
      <UserRefresh />
      <View style={styles.shell}>
        {wide && <Sidebar />}
        <View role="main" style={styles.main}>
          <Stack screenOptions={screenOptions}>
            <Stack.Screen name="index" />
            <Stack.Screen name="new-room" options={sheetOptions} />
            <Stack.Screen name="sync-status" options={sheetOptions} />
            <Stack.Screen name="account-email" options={sheetOptions} />
            <Stack.Screen name="account-password" options={sheetOptions} />
            <Stack.Screen name="account-deletion" options={sheetOptions} />
          </Stack>
        </View>
      </View>
    </SignedInContext>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});

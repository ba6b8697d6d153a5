import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useTypedAddress } from '@/components/account/typed-address';
import { screenOptions } from '@/components/shell/screen-options';

export const unstable_settings = { anchor: 'sign-in' };

export default function SignedOutLayout(): ReactElement {
  useEffect(() => () => useTypedAddress.setState('', true), []);
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}

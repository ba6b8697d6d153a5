import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { BrandMark } from '@/components/account/brand-mark';
import { EntryPage } from '@/components/account/entry-page';
import { SignInPanel } from '@/components/account/sign-in-panel';
import { useTypedAddress } from '@/components/account/typed-address';
import { accountState } from '@/lib/account/account-state';

export default function SignInScreen(): ReactElement | null {
  // An account is open here only when its token has expired.
  const openAddress = useStore(accountState, ({ credentials }) => credentials?.user.email);
  const email = useTypedAddress() || openAddress || '';
  // A browser keeps a covered screen in the page, where password managers would fill its fields.
  if (!useIsFocused() && Platform.OS === 'web') return null;
  return (
    <EntryPage
      title={openAddress ? 'Sign in again' : 'Welcome'}
      subtitle={
        openAddress
          ? `The attendance of ${openAddress} is safe on this device, and syncs once that account signs in.`
          : 'Print QR cards and take attendance by scanning them, with or without a connection.'
      }
      aside={!openAddress && <BrandMark />}
      closeTo={openAddress ? '/' : undefined}
    >
      <SignInPanel key={email} email={email} />
    </EntryPage>
  );
}

import { readableAddress } from '@qr-attendance/rules';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { BrandMark, EntryPage } from '@/components/account/entry-page';
import { DeletionNotice, KeptCopies } from '@/components/account/kept-copies';
import { SignInPanel } from '@/components/account/sign-in-panel';
import { useTypedAddress } from '@/components/account/typed-address';
import { accountState } from '@/lib/account/account-state';
import { useAccountLost } from '@/lib/account/hooks';

function introduction(openAddress: string | undefined, lost: boolean): string {
  if (!openAddress)
    return 'Print QR cards and take attendance by scanning them, with or without a connection.';
  return lost
    ? `The server has lost the account of ${openAddress}, and this device may hold the only copy of its rooms. Create the account again with that address to send them back.`
    : `The attendance of ${openAddress} stays on this device, and syncs once that account signs in. If its password or address was changed, use the new one.`;
}

export default function SignInScreen(): ReactElement | null {
  // An account is open here only when its token is refused.
  const openAddress = useStore(
    accountState,
    ({ credentials }) => credentials?.user && readableAddress(credentials.user.email),
  );
  const lost = useAccountLost();
  const email = useTypedAddress() || openAddress || '';
  // A browser keeps a covered screen in the page, where password managers would fill its fields.
  if (!useIsFocused() && Platform.OS === 'web') return null;
  return (
    <EntryPage
      title={openAddress ? 'Sign in again' : 'Welcome'}
      subtitle={introduction(openAddress, lost)}
      aside={!openAddress && <BrandMark />}
      closeTo={openAddress ? '/' : undefined}
    >
      <DeletionNotice />
      <SignInPanel key={email} email={email} />
      <KeptCopies />
    </EntryPage>
  );
}

import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { confirmSignOut } from '@/components/account/confirm-sign-out';
import { LastCopyNotice } from '@/components/account/last-copy-notice';
import { ProfilePanels } from '@/components/account/profile-panels';
import { SyncBanners } from '@/components/sync/sync-banners';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { useWide } from '@/components/ui/use-wide';
import { useSignedIn } from '@/lib/workspace/hooks';

export default function AccountScreen(): ReactElement {
  const signedIn = useSignedIn();
  const wide = useWide();
  return (
    <Page narrow overline="QR Attendance" title="My account" backTo={wide ? undefined : '/'}>
      <SyncBanners />
      <LastCopyNotice />
      <ProfilePanels />
      <Button
        look="soft"
        icon={Mail}
        label="Change e-mail"
        onPress={() => router.push('/account-email')}
      />
      <Button
        look="soft"
        icon={KeyRound}
        label="Change password"
        onPress={() => router.push('/account-password')}
      />
      <Button look="soft" icon={LogOut} label="Sign out" onPress={() => confirmSignOut(signedIn)} />
      <Button
        look="danger"
        label="Request deletion of my data"
        onPress={() => router.push('/account-deletion')}
      />
    </Page>
  );
}

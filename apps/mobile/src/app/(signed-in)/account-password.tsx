import type { ReactElement } from 'react';

import { ChangePasswordPanel } from '@/components/account/change-password-panel';
import { Page } from '@/components/ui/page';

export default function ChangePasswordScreen(): ReactElement {
  return (
    <Page
      narrow
      overline="My account"
      title="Change password"
      subtitle="Your other devices will ask you to sign in again."
      closeTo="/account"
    >
      <ChangePasswordPanel />
    </Page>
  );
}

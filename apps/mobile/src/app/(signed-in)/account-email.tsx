import { readableAddress } from '@qr-attendance/rules';
import type { ReactElement } from 'react';

import { ChangeEmailPanel } from '@/components/account/change-email-panel';
import { Page } from '@/components/ui/page';
import { useSignedIn } from '@/lib/workspace/hooks';

export default function ChangeEmailScreen(): ReactElement {
  const address = readableAddress(useSignedIn().user.email);
  return (
    <Page
      narrow
      overline="My account"
      title="Change e-mail"
      subtitle={`It stays ${address} until you enter a code from the new address. Rooms and cards are not affected.`}
      closeTo="/account"
    >
      <ChangeEmailPanel />
    </Page>
  );
}

import type { ReactElement } from 'react';

import { DeleteAccountPanel } from '@/components/account/delete-account-panel';
import { Page } from '@/components/ui/page';

export default function DeleteAccountScreen(): ReactElement {
  return (
    <Page narrow overline="My account" title="Delete my data" closeTo="/account">
      <DeleteAccountPanel />
    </Page>
  );
}

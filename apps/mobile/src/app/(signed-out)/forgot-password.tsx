import type { ReactElement } from 'react';

import { EntryPage } from '@/components/account/entry-page';
import { ResetConfirmPanel } from '@/components/account/reset-confirm-panel';
import { ResetRequestPanel } from '@/components/account/reset-request-panel';
import { useResetCode } from '@/components/account/typed-address';
import { Button } from '@/components/ui/button';
import { noteSentCode, resetNote } from '@/lib/account/sent-codes';

export default function ForgotPasswordScreen(): ReactElement {
  const sent = useResetCode();
  return (
    <EntryPage
      title="Forgot password"
      subtitle={sent ? 'Step 2 of 2: choose a new password' : 'Step 1 of 2: ask for a code'}
      backTo="/sign-in"
    >
      {sent === null && <ResetRequestPanel />}
      {sent && (
        <>
          <ResetConfirmPanel sent={sent} />
          <Button
            look="soft"
            label="Use another address"
            onPress={() => noteSentCode(resetNote, null)}
          />
        </>
      )}
    </EntryPage>
  );
}

import type { ReactElement } from 'react';

import { EntryPage } from '@/components/account/entry-page';
import { ResetConfirmPanel } from '@/components/account/reset-confirm-panel';
import { ResetRequestPanel } from '@/components/account/reset-request-panel';
import { useSentCode } from '@/components/account/use-sent-code';
import { Button } from '@/components/ui/button';
import { resetFlow } from '@/lib/account/code-flows';

export default function ForgotPasswordScreen(): ReactElement {
  const { sent, send, forget } = useSentCode(resetFlow);
  return (
    <EntryPage
      title="Forgot password"
      subtitle={sent ? 'Step 2 of 2: choose a new password' : 'Step 1 of 2: ask for a code'}
      backTo="/sign-in"
    >
      {sent === null && <ResetRequestPanel send={send} />}
      {sent && (
        <>
          <ResetConfirmPanel sent={sent} send={send} />
          <Button look="soft" label="Use another address" onPress={forget} />
        </>
      )}
    </EntryPage>
  );
}

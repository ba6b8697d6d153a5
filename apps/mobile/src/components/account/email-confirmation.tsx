import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { confirmEmail, requestConfirmation } from '@/lib/account/code-flows';
import { useAccountNote, useSentCode } from '@/lib/account/hooks';
import { noteBroughtCode } from '@/lib/account/sent-codes';
import { useSignedIn } from '@/lib/workspace/hooks';

import { CodeEntry } from './code-entry';
import { ProblemNotice } from './problem-notice';
import { useServerAction } from './use-server-action';

/** The "Confirm e-mail" button, which gives way to the code field once a code is out. */
export function EmailConfirmation(): ReactElement | null {
  const { user, workspace } = useSignedIn();
  const note = useAccountNote('confirmation-code');
  const sent = useSentCode(note);
  const action = useServerAction();
  const send = (): Promise<boolean> => requestConfirmation(workspace, user.email);

  if (sent === undefined) return null;
  if (sent === null) {
    return (
      <>
        <ProblemNotice problem={action.problem} />
        <Button label="Confirm e-mail" busy={action.busy} onPress={() => action.run(send)} />
        <Button
          small
          look="bare"
          label="I have a code"
          disabled={action.busy}
          onPress={() => action.run(() => noteBroughtCode(note, user.email))}
        />
      </>
    );
  }
  return (
    <CodeEntry
      sent={sent}
      action={action}
      onCode={(form) => confirmEmail(workspace, form).then(() => showToast('E-mail confirmed'))}
      onResend={send}
      onWrongAddress={() => router.push('/account-email')}
    />
  );
}

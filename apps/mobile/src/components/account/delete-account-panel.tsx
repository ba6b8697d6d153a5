import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccountForm, readableAddress, type DeleteAccountForm } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { showToast } from '@/components/ui/toast';
import { deleteAccount } from '@/lib/account/account-calls';
import { useSignedIn } from '@/lib/workspace/hooks';

import { knownPasswordKind, thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { useServerAction } from './use-server-action';

export function DeleteAccountPanel(): ReactElement {
  const { user, workspace } = useSignedIn();
  const { busy, problem, run, inDoubt } = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteAccountForm),
    defaultValues: { password: '' },
  });

  async function erase(form: DeleteAccountForm): Promise<void> {
    await deleteAccount(workspace, form, inDoubt('the account was deleted'));
    showToast('Your data has been deleted');
  }
  const submit = handleSubmit((form) => run(() => erase(form)));

  return (
    <Panel>
      <Notice
        tone="amber"
        title="This cannot be undone"
        detail={`The account of ${readableAddress(user.email)} is erased at once, with all its rooms, participants and attendance, from the server and from your devices. Printed cards stop working.`}
      />
      <InputField
        control={control}
        name="password"
        label="Password"
        {...knownPasswordKind}
        {...thenSubmit(submit)}
      />
      <ProblemNotice problem={problem} />
      <Button look="danger" label="Delete my account" busy={busy} onPress={submit} />
    </Panel>
  );
}

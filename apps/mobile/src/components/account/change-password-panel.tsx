import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordForm, type ChangePasswordForm } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { leaveTo } from '@/components/ui/page-heading';
import { Panel } from '@/components/ui/panel';
import { showToast } from '@/components/ui/toast';
import { changePassword } from '@/lib/account/account-calls';
import { useSignedIn } from '@/lib/workspace/hooks';

import { knownPasswordKind, newPasswordKind, thenFocus, thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { useServerAction } from './use-server-action';

export function ChangePasswordPanel(): ReactElement {
  const { user, workspace } = useSignedIn();
  const { busy, problem, run, ifStillHere, inDoubt } = useServerAction();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(changePasswordForm),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  async function change(form: ChangePasswordForm): Promise<void> {
    await changePassword(
      workspace,
      { ...form, email: user.email },
      inDoubt('the password was changed'),
    );
    showToast('Password changed');
    ifStillHere(() => leaveTo('/account'));
  }
  const submit = handleSubmit((form) => run(() => change(form)));

  return (
    <Panel>
      <InputField
        control={control}
        name="currentPassword"
        label="Current password"
        autoFocus
        {...knownPasswordKind}
        {...thenFocus(() => setFocus('newPassword'))}
      />
      <InputField
        control={control}
        name="newPassword"
        label="New password"
        {...newPasswordKind}
        {...thenSubmit(submit)}
      />
      <ProblemNotice problem={problem} />
      <Button label="Change password" busy={busy} onPress={submit} />
    </Panel>
  );
}

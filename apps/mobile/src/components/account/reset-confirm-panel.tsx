import { zodResolver } from '@hookform/resolvers/zod';
import { readableAddress, resetConfirmForm } from '@qr-attendance/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { Panel } from '@/components/ui/panel';
import { showToast } from '@/components/ui/toast';
import { requestReset, resetPassword } from '@/lib/account/code-flows';
import { isCodeRefusal } from '@/lib/account/problem';
import { noteSentCode, resetNote, type SentCode } from '@/lib/account/sent-codes';

import { CodeField } from './code-field';
import { CodeWhereabouts } from './code-whereabouts';
import { newPasswordKind, thenFocus, thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { ResendButton } from './resend-button';
import { useTypedAddress } from './typed-address';
import { useServerAction } from './use-server-action';

export function ResetConfirmPanel({ sent }: { sent: SentCode }): ReactElement {
  const { busy, problem, run, ifStillHere } = useServerAction();
  const { control, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(resetConfirmForm),
    defaultValues: { email: sent.email, code: '', password: '' },
  });
  const focusPassword = (): void => setFocus('password');

  function clearCode(): void {
    resetField('code');
    setFocus('code');
  }

  function finish(): Promise<void> {
    showToast('Password changed');
    ifStillHere(() => {
      useTypedAddress.setState(readableAddress(sent.email), true);
      router.dismissTo('/sign-in');
    });
    return noteSentCode(resetNote, null);
  }

  const submit = handleSubmit((form) =>
    run(
      () => resetPassword(form).then(finish),
      (error) => isCodeRefusal(error) && clearCode(),
    ),
  );

  async function resend(): Promise<void> {
    if (!(await requestReset(sent.email))) return;
    clearCode();
    showToast('New code requested');
  }

  return (
    <Panel>
      <CodeWhereabouts sent={sent} ifRegistered />
      <CodeField
        control={control}
        name="code"
        autoFocus
        onComplete={focusPassword}
        {...thenFocus(focusPassword)}
      />
      <InputField
        control={control}
        name="password"
        label="New password"
        {...newPasswordKind}
        {...thenSubmit(submit)}
      />
      <ProblemNotice problem={problem} />
      <Button label="Set new password" busy={busy} onPress={submit} />
      <ResendButton resendAt={sent.resendAt} disabled={busy} onPress={() => run(resend)} />
    </Panel>
  );
}

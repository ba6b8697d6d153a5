import { zodResolver } from '@hookform/resolvers/zod';
import { resetConfirmForm } from '@qr-attendance/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { Panel } from '@/components/ui/panel';
import { showToast } from '@/components/ui/toast';
import { resetPassword, type SentCode } from '@/lib/account/code-flows';
import { isCodeRefusal } from '@/lib/account/problem';

import { CodeField } from './code-field';
import { CodeWhereabouts } from './code-whereabouts';
import { newPasswordKind, thenFocus, thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { ResendButton } from './resend-button';
import { useTypedAddress } from './typed-address';
import { useServerAction } from './use-server-action';

type Props = { sent: SentCode; send: (email: string) => Promise<boolean> };

export function ResetConfirmPanel({ sent, send }: Props): ReactElement {
  const { busy, problem, run } = useServerAction();
  const { control, handleSubmit, resetField, setFocus } = useForm({
    resolver: zodResolver(resetConfirmForm),
    defaultValues: { email: sent.email, code: '', password: '' },
  });
  const focusPassword = (): void => setFocus('password');

  function clearCode(): void {
    resetField('code');
    setFocus('code');
  }

  function finish(): void {
    useTypedAddress.setState(sent.email, true);
    showToast('Password changed');
    router.dismissTo('/sign-in');
  }

  const submit = handleSubmit((form) =>
    run(
      () => resetPassword(form).then(finish),
      (error) => isCodeRefusal(error) && clearCode(),
    ),
  );

  async function resend(): Promise<void> {
    if (!(await send(sent.email))) return;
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

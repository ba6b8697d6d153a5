import { zodResolver } from '@hookform/resolvers/zod';
import { codeForm } from '@qr-attendance/rules';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { confirmationFlow, confirmEmail } from '@/lib/account/code-flows';
import { useSignedIn } from '@/lib/workspace/hooks';
import { isCodeRefusal } from '@/lib/account/problem';

import { CodeField } from './code-field';
import { CodeWhereabouts } from './code-whereabouts';
import { thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { ResendButton } from './resend-button';
import { useSentCode } from './use-sent-code';
import { useServerAction } from './use-server-action';

/** The "Confirm e-mail" button, which gives way to the code field once a code is out. */
export function EmailConfirmation(): ReactElement | null {
  const { user, workspace } = useSignedIn();
  const [flow] = useState(() => confirmationFlow(workspace));
  const { sent, send } = useSentCode(flow);
  const { busy, problem, run } = useServerAction();
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });

  function startAgain(): void {
    reset(undefined, { keepFieldsRef: true });
    setFocus('code');
  }

  const confirm = handleSubmit((form) =>
    run(
      () => confirmEmail(workspace, form).then(() => showToast('E-mail confirmed')),
      (error) => isCodeRefusal(error) && startAgain(),
    ),
  );

  async function resend(): Promise<void> {
    if (!(await send(user.email))) return;
    startAgain();
    showToast('New code requested');
  }

  if (sent === undefined) return null;
  if (sent === null) {
    return (
      <>
        <ProblemNotice problem={problem} />
        <Button label="Confirm e-mail" busy={busy} onPress={() => run(() => send(user.email))} />
      </>
    );
  }
  return (
    <>
      <CodeWhereabouts sent={sent} />
      <CodeField
        control={control}
        name="code"
        autoFocus
        onComplete={confirm}
        {...thenSubmit(confirm)}
      />
      <ProblemNotice problem={problem} />
      <Button label="Confirm" busy={busy} onPress={confirm} />
      <ResendButton resendAt={sent.resendAt} disabled={busy} onPress={() => run(resend)} />
    </>
  );
}

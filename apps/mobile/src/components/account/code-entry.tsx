import { zodResolver } from '@hookform/resolvers/zod';
import { codeForm, type CodeForm } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { isCodeRefusal } from '@/lib/account/problem';
import type { SentCode } from '@/lib/account/sent-codes';

import { CodeField } from './code-field';
import { CodeWhereabouts } from './code-whereabouts';
import { thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { ResendButton } from './resend-button';
import type { ServerAction } from './use-server-action';

type Props = {
  sent: SentCode;
  action: ServerAction;
  onCode: (form: CodeForm) => Promise<void>;
  /** True if a new code went out. */
  onResend: () => Promise<boolean>;
  onWrongAddress: () => void;
};

/** Takes a mailed code, and sends it on its sixth digit. */
export function CodeEntry({ sent, action, onCode, onResend, onWrongAddress }: Props): ReactElement {
  const { busy, problem, run } = action;
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });

  function startAgain(): void {
    reset(undefined, { keepFieldsRef: true });
    setFocus('code');
  }

  const submit = handleSubmit((form) =>
    run(
      () => onCode(form),
      (error) => isCodeRefusal(error) && startAgain(),
    ),
  );

  async function resend(): Promise<void> {
    if (!(await onResend())) return;
    action.ifStillHere(startAgain);
    showToast('New code requested');
  }

  return (
    <>
      <CodeWhereabouts sent={sent} />
      <CodeField
        control={control}
        name="code"
        autoFocus
        onComplete={submit}
        {...thenSubmit(submit)}
      />
      <ProblemNotice problem={problem} />
      <Button label="Confirm" busy={busy} onPress={submit} />
      <ResendButton resendAt={sent.resendAt} disabled={busy} onPress={() => run(resend)}>
        <Button small look="bare" label="Wrong address?" disabled={busy} onPress={onWrongAddress} />
      </ResendButton>
    </>
  );
}

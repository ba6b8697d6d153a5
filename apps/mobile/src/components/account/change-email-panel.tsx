import { zodResolver } from '@hookform/resolvers/zod';
import { changeEmailForm, readableAddress, type CodeForm } from '@qr-attendance/rules';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { Notice } from '@/components/ui/notice';
import { leaveTo } from '@/components/ui/page-heading';
import { Panel } from '@/components/ui/panel';
import { showToast } from '@/components/ui/toast';
import { confirmEmailChange, requestEmailChange } from '@/lib/account/code-flows';
import { useAccountNote, useSentCode } from '@/lib/account/hooks';
import { noteBroughtCode, noteSentCode, type SentCode } from '@/lib/account/sent-codes';
import { useSignedIn } from '@/lib/workspace/hooks';

import { CodeEntry } from './code-entry';
import { emailKind, knownPasswordKind, thenFocus, thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { useServerAction } from './use-server-action';

/** The code for a new address, unless another device has finished that change. */
function usePendingChange(currentEmail: string): SentCode | null | undefined {
  const sent = useSentCode(useAccountNote('new-address-code'));
  return sent?.email === currentEmail ? null : sent;
}

/** Leads from My account back to the field for that code. */
export function PendingChangeNotice(): ReactElement | null {
  const sent = usePendingChange(useSignedIn().user.email);
  if (!sent?.email) return null;
  return (
    <Notice
      tone="blue"
      title="Finish changing your address"
      detail={`Enter the code for ${readableAddress(sent.email)}.`}
      onPress={() => router.push('/account-email')}
    />
  );
}

export function ChangeEmailPanel(): ReactElement | null {
  const { user, workspace } = useSignedIn();
  const [oldEmail] = useState(user.email);
  const note = useAccountNote('new-address-code');
  const sent = usePendingChange(oldEmail);
  const action = useServerAction();
  const { control, getValues, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(changeEmailForm),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((form) => action.run(() => requestEmailChange(workspace, form)));

  async function finish(form: CodeForm): Promise<void> {
    await confirmEmailChange(workspace, form, oldEmail);
    showToast('E-mail changed and confirmed');
    action.ifStillHere(() => leaveTo('/account'));
    await noteSentCode(note, null);
  }

  function backToForm(): Promise<void> {
    if (sent?.email) setValue('email', readableAddress(sent.email));
    return noteSentCode(note, null);
  }

  /** The password is never stored, so after a reload it has to be typed again. */
  function resend(): Promise<boolean> {
    const { data: form } = changeEmailForm.safeParse(getValues());
    if (form && form.email === sent?.email) return requestEmailChange(workspace, form);
    return backToForm().then(() => false);
  }

  if (sent === undefined) return null;
  if (sent) {
    return (
      <Panel>
        <CodeEntry
          sent={sent}
          action={action}
          onCode={finish}
          onResend={resend}
          onWrongAddress={() => action.run(backToForm)}
        />
      </Panel>
    );
  }
  return (
    <Panel>
      <InputField
        control={control}
        name="email"
        label="New e-mail"
        autoFocus
        {...emailKind}
        // A password manager would fill in the old address.
        autoComplete="off"
        {...thenFocus(() => setFocus('password'))}
      />
      <InputField
        control={control}
        name="password"
        label="Password"
        {...knownPasswordKind}
        {...thenSubmit(submit)}
      />
      <ProblemNotice problem={action.problem} />
      <Button label="Send code" busy={action.busy} onPress={submit} />
      <Button
        small
        look="bare"
        label="I have a code"
        disabled={action.busy}
        onPress={() => action.run(() => noteBroughtCode(note, ''))}
      />
    </Panel>
  );
}

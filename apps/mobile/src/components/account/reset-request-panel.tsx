import { zodResolver } from '@hookform/resolvers/zod';
import { readableAddress, resetRequestForm } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { Panel } from '@/components/ui/panel';
import { requestReset } from '@/lib/account/code-flows';
import { noteBroughtCode, resetNote } from '@/lib/account/sent-codes';

import { emailKind, thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { useTypedAddress } from './typed-address';
import { useServerAction } from './use-server-action';

export function ResetRequestPanel(): ReactElement {
  const { busy, problem, run } = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestForm),
    defaultValues: { email: useTypedAddress() },
  });

  function withAddress(work: (email: string) => Promise<unknown>): () => Promise<void> {
    return handleSubmit(({ email }) => {
      useTypedAddress.setState(readableAddress(email), true);
      return run(() => work(email));
    });
  }
  const submit = withAddress(requestReset);
  const bringCode = withAddress((email) => noteBroughtCode(resetNote, email));

  return (
    <Panel>
      <InputField
        control={control}
        name="email"
        label="E-mail"
        autoFocus
        {...emailKind}
        {...thenSubmit(submit)}
      />
      <ProblemNotice problem={problem} />
      <Button label="Send code" busy={busy} onPress={submit} />
      <Button small look="bare" label="I have a code" disabled={busy} onPress={bringCode} />
    </Panel>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { resetRequestForm } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { Panel } from '@/components/ui/panel';

import { emailKind, thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { useTypedAddress } from './typed-address';
import { useServerAction } from './use-server-action';

type Props = { send: (email: string) => Promise<unknown> };

export function ResetRequestPanel({ send }: Props): ReactElement {
  const { busy, problem, run } = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestForm),
    defaultValues: { email: useTypedAddress() },
  });
  const submit = handleSubmit(({ email }) => run(() => send(email)));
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
    </Panel>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { registerForm } from '@qr-attendance/rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { Panel } from '@/components/ui/panel';
import { createAccount } from '@/lib/account/account-calls';

import { emailKind, newPasswordKind, thenFocus, thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { useTypedAddress } from './typed-address';
import { useServerAction } from './use-server-action';

const IF_TAKEN = 'Go back to sign in, or to reset its password.';

export function CreateAccountPanel(): ReactElement {
  const { busy, problem, run } = useServerAction();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(registerForm),
    defaultValues: { name: '', email: useTypedAddress(), password: '' },
  });
  const submit = handleSubmit((form) => run(() => createAccount(form)));
  return (
    <Panel>
      <InputField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        {...thenFocus(() => setFocus('email'))}
      />
      <InputField
        control={control}
        name="email"
        label="E-mail"
        {...emailKind}
        {...thenFocus(() => setFocus('password'))}
      />
      <InputField
        control={control}
        name="password"
        label="Password"
        {...newPasswordKind}
        {...thenSubmit(submit)}
      />
      <ProblemNotice
        problem={problem?.code === 'email_taken' ? { ...problem, detail: IF_TAKEN } : problem}
      />
      <Button label="Create account" busy={busy} onPress={submit} />
    </Panel>
  );
}

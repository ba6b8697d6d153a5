import { zodResolver } from '@hookform/resolvers/zod';
import { signInForm } from '@qr-attendance/rules';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { InputField } from '@/components/ui/input-field';
import { Panel } from '@/components/ui/panel';
import { signIn } from '@/lib/account/account-calls';

import { emailKind, knownPasswordKind, thenFocus, thenSubmit } from './field-kinds';
import { ProblemNotice } from './problem-notice';
import { useTypedAddress } from './typed-address';
import { useServerAction } from './use-server-action';

export function SignInPanel({ email }: { email: string }): ReactElement {
  const { busy, problem, run } = useServerAction();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInForm),
    defaultValues: { email, password: '' },
  });
  const submit = handleSubmit((form) => run(() => signIn(form)));

  function open(screen: Href): void {
    useTypedAddress.setState(getValues('email'), true);
    router.push(screen);
  }

  return (
    <>
      <Panel>
        <InputField
          control={control}
          name="email"
          label="E-mail"
          {...emailKind}
          {...thenFocus(() => (getValues('password') ? submit() : setFocus('password')))}
        />
        <InputField
          control={control}
          name="password"
          label="Password"
          {...knownPasswordKind}
          {...thenSubmit(submit)}
        />
        <ProblemNotice problem={problem} />
        <Button label="Sign in" busy={busy} onPress={submit} />
        <Button
          small
          look="bare"
          label="Forgot password"
          onPress={() => open('/forgot-password')}
        />
      </Panel>
      <Button look="soft" label="Create account" onPress={() => open('/create-account')} />
    </>
  );
}

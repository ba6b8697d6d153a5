import { screen } from 'expo-router/testing-library';

import {
  answers,
  bodiesTo,
  codeField,
  killAndReopen,
  ok,
  open,
  press,
  refusal,
  type,
  user,
  withPhone,
} from './phone';

const REQUEST = '/auth/change-email';
const CONFIRM = '/auth/change-email-confirm';
const STORED = 'ana@xn--bcher-kva.example';
const changed = ok({ user: { ...user, email: STORED, emailVerified: true } });

withPhone();
beforeEach(async () => {
  Object.assign(answers, { [REQUEST]: ok({ delivery: 'smtp' }), [CONFIRM]: changed });
  await open();
  await press('Change e-mail');
  await type('Ana@Bücher.example', screen.getByLabelText('New e-mail'));
  await type('correct horse', screen.getByLabelText('Password'));
});

it('changes the address with a code that outlasts a kill', async () => {
  await press('Send code');
  expect(bodiesTo(REQUEST)).toEqual([{ email: STORED, password: 'correct horse' }]);
  await killAndReopen(5000);
  expect(screen.getByText(user.email)).toBeOnTheScreen();

  await press(/Finish changing your address/);
  await type('012345');
  expect(screen).toHavePathname('/account');
  expect(screen.getByText('ana@bücher.example')).toBeOnTheScreen();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

it('goes back to the typed address when that is wrong too', async () => {
  await press('Send code');
  await press('Wrong address?');
  expect(screen.getByLabelText('New e-mail')).toHaveDisplayValue('ana@bücher.example');
});

it('finds out that a code whose reply was lost did change the address', async () => {
  await press('Send code');
  delete answers[CONFIRM];
  await type('012345');
  expect(codeField()).toHaveDisplayValue('012345');

  answers[CONFIRM] = refusal(400, 'code_incorrect', 'Code incorrect');
  answers['/me'] = changed;
  await press('Confirm');
  expect(screen.getByText('E-mail changed and confirmed')).toBeOnTheScreen();
});

it('offers to sign in when the token is refused', async () => {
  answers[REQUEST] = refusal(401, 'signed_out', 'Sign in again');
  await press('Send code');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

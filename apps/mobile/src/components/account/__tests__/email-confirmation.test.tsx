import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import {
  answers,
  bodiesTo,
  codeField,
  goOffline,
  killAndReopen,
  moveTo,
  ok,
  open,
  press,
  refusal,
  settle,
  type,
  user,
  withPhone,
  type Answer,
} from './phone';

const REQUEST = '/auth/verify-request';
const CONFIRM = '/auth/verify-confirm';
const confirmed = ok({ user: { ...user, emailVerified: true } });

withPhone();
beforeEach(async () => {
  Object.assign(answers, { [REQUEST]: ok({ delivery: 'smtp' }), [CONFIRM]: confirmed });
  await open();
});

it('opens a one-time-code number pad that names the address', async () => {
  expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
  await press('Confirm e-mail');
  expect(screen.getByText(/We sent a code to ana@example\.com/)).toBeOnTheScreen();
  expect(codeField().props).toMatchObject({
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    textContentType: 'oneTimeCode',
  });
});

it.each([' 012 345 ', '012345 is your code', '٠١٢٣٤٥', '০১২৩৪৫'])(
  'takes %j as 012345',
  async (text) => {
    await press('Confirm e-mail');
    await type(text);
    expect(bodiesTo(CONFIRM)).toEqual([{ code: '012345' }]);
    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  },
);

it('submits once, on the sixth digit', async () => {
  answers[CONFIRM] = new Promise(() => {});
  await press('Confirm e-mail');
  await type('01234');
  expect(bodiesTo(CONFIRM)).toEqual([]);
  await type('012345');
  await type('0123456');
  fireEvent(codeField(), 'submitEditing');
  await settle();
  expect(bodiesTo(CONFIRM)).toEqual([{ code: '012345' }]);
});

it('has the field and the right countdown after a kill, and sends nothing new', async () => {
  await press('Confirm e-mail');
  expect(screen.getByText('Wait 60 s to resend')).toBeOnTheScreen();
  await killAndReopen(18_000);
  expect(codeField()).toBeOnTheScreen();
  expect(screen.getByText('Wait 42 s to resend')).toBeOnTheScreen();
  expect(bodiesTo(REQUEST)).toHaveLength(1);

  await settle(42_000);
  await press('Resend code');
  expect(bodiesTo(REQUEST)).toHaveLength(2);
  expect(screen.getByText('Wait 60 s to resend')).toBeOnTheScreen();
});

it('offers a fresh start a day later', async () => {
  await press('Confirm e-mail');
  await killAndReopen(24 * 3600_000);
  expect(screen.getByRole('button', { name: 'Confirm e-mail' })).toBeOnTheScreen();
});

it("counts down from the server's Retry-After", async () => {
  const wait = refusal(429, 'resend_wait', 'Wait 60 s to resend', {
    delivery: 'smtp',
    codeSent: true,
  });
  answers[REQUEST] = { ...wait, headers: { 'retry-after': '17' } };
  await press('Confirm e-mail');
  await settle(1000);
  expect(screen.getByText('Wait 16 s to resend')).toBeOnTheScreen();
  expect(codeField()).toBeOnTheScreen();
});

it('takes a wait without a usable code for no code', async () => {
  const wait = { delivery: 'smtp', codeSent: false };
  answers[REQUEST] = refusal(429, 'resend_wait', 'Wait 60 s to resend', wait);
  await press('Confirm e-mail');
  expect(screen.getByText('Wait 60 s to resend')).toBeOnTheScreen();
  expect(screen.queryByText(/We sent/)).toBeNull();
});

it.each([
  [
    refusal(400, 'code_incorrect', 'Code incorrect', { triesLeft: 3 }),
    'Code incorrect',
    /3 tries left/,
  ],
  [refusal(400, 'code_void', 'Void'), 'Code incorrect', /a new code is needed/],
  [refusal(400, 'code_expired', 'Code expired'), 'Code expired', /Ask for a new one/],
])('explains a refused code and empties the field: %#', async (answer, title, detail) => {
  answers[CONFIRM] = answer;
  await press('Confirm e-mail');
  await type('012345');
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(detail)).toBeOnTheScreen();
  expect(codeField()).toHaveDisplayValue('');
});

it.each([
  refusal(429, 'too_many_codes', 'Too many codes for one day. Try again in 3 hours.'),
  refusal(502, 'mail_failed', 'The e-mail could not be sent. Try again.'),
])('says why no code went out, and starts no countdown: %#', async (answer) => {
  answers[REQUEST] = answer;
  await press('Confirm e-mail');
  expect(screen.getByText(/Try again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm e-mail' })).toBeEnabled();
});

it('keeps the code without a connection, and stays confirmed offline afterwards', async () => {
  await press('Confirm e-mail');
  goOffline();
  await type('012345');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  answers[CONFIRM] = confirmed;
  await press('Confirm');
  goOffline();
  await killAndReopen(1000);
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

it('claims no e-mail for a message that was only filed', async () => {
  answers[REQUEST] = ok({ delivery: 'outbox' });
  await press('Confirm e-mail');
  expect(screen.getByText('This server does not send e-mail')).toBeOnTheScreen();
  expect(screen.queryByText(/inbox/)).toBeNull();
});

it('goes on when the storage is full', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk is full'));
  await press('Confirm e-mail');
  expect(codeField()).toBeOnTheScreen();
});

it('ends on Confirmed when another device was first', async () => {
  answers[REQUEST] = refusal(409, 'already_verified', 'Confirmed before');
  answers['/me'] = confirmed;
  await press('Confirm e-mail');
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

it('learns of a confirmation and a plan on returning to the foreground', async () => {
  await moveTo('background');
  answers['/me'] = ok({ user: { ...user, emailVerified: true, plan: 'paid' } });
  await moveTo('active');
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  expect(screen.getByText(/^Paid plan/)).toBeOnTheScreen();
});

it('is not unconfirmed again by a slow answer from before', async () => {
  let answerLate = (_answer: Answer) => {};
  answers['/me'] = new Promise((resolve) => (answerLate = resolve));
  await settle(10_000);
  await press('Confirm e-mail');
  await type('012345');
  answerLate(ok({ user: { ...user, plan: 'paid' } }));
  await settle();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

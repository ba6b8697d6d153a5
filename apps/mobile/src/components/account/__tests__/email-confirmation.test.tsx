import type { User } from '@qr-attendance/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import SignedInLayout from '@/app/(signed-in)/_layout';
import AccountScreen from '@/app/(signed-in)/account';
import {
  accountState,
  enterAccount,
  leaveAccount,
  restoreAccount,
} from '@/lib/account/account-state';

const REQUEST = '/auth/verify-request';
const CONFIRM = '/auth/verify-confirm';

const user: User = {
  id: 'ana',
  name: 'Ana Lima',
  email: 'ana@example.com',
  emailVerified: false,
  plan: 'free',
  createdAt: '2027-01-05T09:00:00.000Z',
};

type Answer = { status: number; data: object; headers?: object };
const ok = (data: object): Answer => ({ status: 200, data });
const refusal = (status: number, code: string, message: string, more = {}): Answer => ({
  status,
  data: { code, message, ...more },
});
const confirmed = ok({ user: { ...user, emailVerified: true } });

/** A path without an answer has no connection. */
let answers: Record<string, Answer | Promise<Answer> | undefined>;
let sent: { url?: string; data?: unknown }[];
const bodiesTo = (path: string) => sent.filter(({ url }) => url === path).map(({ data }) => data);

const settle = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const codeField = () => screen.getByLabelText('6-digit code');

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function type(text: string) {
  fireEvent.changeText(codeField(), text);
  await settle();
}

async function moveTo(state: AppStateStatus) {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, tell]) => tell(state)));
  await settle();
}

async function open() {
  const blank = () => null;
  const sheets = ['new-room', 'sync-status', 'account-password', 'account-deletion'];
  const now = Date.now();
  renderRouter(
    {
      _layout: SignedInLayout,
      account: AccountScreen,
      ...Object.fromEntries(['index', ...sheets].map((name) => [name, blank])),
    },
    { initialUrl: '/account' },
  );
  // renderRouter installs a clock of its own.
  jest.setSystemTime(now);
  await settle();
}

async function killAndReopen(afterMilliseconds: number) {
  screen.unmount();
  await accountState.getState().workspace?.close('never');
  accountState.setState(accountState.getInitialState());
  jest.setSystemTime(Date.now() + afterMilliseconds);
  await restoreAccount();
  await open();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
  sent = [];
  answers = { [REQUEST]: ok({ delivery: 'smtp' }), [CONFIRM]: confirmed };
  jest.spyOn(axios, 'request').mockImplementation(async (call) => {
    sent.push(call);
    const answer = await answers[call.url ?? ''];
    if (!answer) throw new Error('Network Error');
    return { headers: {}, ...answer };
  });
  await enterAccount({ user, token: 'token' });
  await open();
});

afterEach(() => leaveAccount('always'));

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

it.each([' 012 345 ', '012345 is your code', '٠١٢٣٤٥'])('takes %j as 012345', async (text) => {
  await press('Confirm e-mail');
  await type(text);
  expect(bodiesTo(CONFIRM)).toEqual([{ code: '012345' }]);
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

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
  const wait = refusal(429, 'resend_wait', 'Wait 60 s to resend', { delivery: 'smtp' });
  answers[REQUEST] = { ...wait, headers: { 'retry-after': '17' } };
  await press('Confirm e-mail');
  await settle(1000);
  expect(screen.getByText('Wait 16 s to resend')).toBeOnTheScreen();
  expect(codeField()).toBeOnTheScreen();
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
  answers = {};
  await type('012345');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  answers[CONFIRM] = confirmed;
  await press('Confirm');
  answers = {};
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
  answers = { [REQUEST]: refusal(409, 'already_verified', 'Confirmed before'), '/me': confirmed };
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

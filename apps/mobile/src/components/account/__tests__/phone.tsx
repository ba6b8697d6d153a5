import type { User } from '@qr-attendance/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import SignedInLayout from '@/app/(signed-in)/_layout';
import AccountScreen from '@/app/(signed-in)/account';
import ChangeEmailScreen from '@/app/(signed-in)/account-email';
import {
  accountState,
  enterAccount,
  leaveAccount,
  restoreAccount,
} from '@/lib/account/account-state';
import { writeVault } from '@/lib/account/credential-vault';
import { leftoverState } from '@/lib/account/upkeep';

export const user: User = {
  id: 'ana',
  name: 'Ana Lima',
  email: 'ana@example.com',
  emailVerified: false,
  plan: 'free',
  createdAt: '2027-01-05T09:00:00.000Z',
};

export type Answer = { status: number; data: object; headers?: object };
export const ok = (data: object): Answer => ({ status: 200, data });
export const refusal = (status: number, code: string, message: string, more = {}): Answer => ({
  status,
  data: { code, message, ...more },
});

/** A path without an answer has no connection. */
export const answers: Record<string, Answer | Promise<Answer> | undefined> = {};
let sent: { url?: string; data?: unknown; headers?: object }[];
export const callsTo = (path: string) => sent.filter(({ url }) => url === path);
export const bodiesTo = (path: string) => callsTo(path).map(({ data }) => data);

export function goOffline() {
  for (const path of Object.keys(answers)) delete answers[path];
}

export const settle = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
export const codeField = () => screen.getByLabelText('6-digit code');

export async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

export async function type(text: string, field = codeField()) {
  fireEvent.changeText(field, text);
  await settle();
}

export async function moveTo(state: AppStateStatus) {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, tell]) => tell(state)));
  await settle();
}

/** Shows My account. */
export async function open() {
  const blank = () => null;
  const others = ['index', 'new-room', 'sync-status', 'account-password', 'account-deletion'];
  const now = Date.now();
  renderRouter(
    {
      _layout: SignedInLayout,
      account: AccountScreen,
      'account-email': ChangeEmailScreen,
      ...Object.fromEntries(others.map((name) => [name, blank])),
    },
    { initialUrl: '/account' },
  );
  // renderRouter installs a clock of its own.
  jest.setSystemTime(now);
  await settle();
}

/** Forgets all that is only in memory, and starts again without a screen. */
export async function restart() {
  await accountState.getState().workspace?.close('never');
  accountState.setState(accountState.getInitialState());
  leftoverState.setState(leftoverState.getInitialState());
  await restoreAccount();
}

export async function killAndReopen(afterMilliseconds: number) {
  screen.unmount();
  jest.setSystemTime(Date.now() + afterMilliseconds);
  await restart();
  await open();
}

/** Call at the top of a test file: each test starts on a clean phone, signed in and offline. */
export function withPhone() {
  beforeEach(async () => {
    jest.useFakeTimers();
    jest.mocked(AppState.addEventListener).mockClear();
    sent = [];
    goOffline();
    jest.spyOn(axios, 'request').mockImplementation(async (call) => {
      sent.push(call);
      const answer = await answers[call.url ?? ''];
      if (!answer) throw new Error('Network Error');
      return { headers: {}, ...answer };
    });
    await enterAccount({ user, token: 'token' });
  });

  afterEach(async () => {
    await act(() => leaveAccount('always'));
    await writeVault('sign-outs', null);
    await AsyncStorage.clear();
  });
}

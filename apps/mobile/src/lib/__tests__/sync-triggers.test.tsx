import type { User } from '@qr-attendance/rules';
import axios from 'axios';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { defineTask } from 'expo-task-manager';

import { accountState, enterAccount, leaveAccount } from '@/lib/account/account-state';

import '../background-sync';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

const user: User = {
  id: 'ana',
  name: 'Ana Lima',
  email: 'ana@example.com',
  emailVerified: true,
  plan: 'free',
  createdAt: '2027-01-05T09:00:00.000Z',
};
const DEAD_WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: false } as NetworkState;
const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true } as NetworkState;
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false } as NetworkState;

const [taskName, task] = jest.mocked(defineTask).mock.calls[0];
const runTask = () => task({} as never);
const calls = jest.spyOn(axios, 'request');

async function announce(network: NetworkState, thenWait = 0) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(network);
  jest.mocked(addNetworkStateListener).mock.lastCall![0](network);
  await jest.advanceTimersByTimeAsync(thenWait);
}

// A change waits on a Wi-Fi that leads nowhere, long enough to reach the longest back-off.
beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.999);
  calls.mockRejectedValue(new axios.AxiosError('Network Error', 'ERR_NETWORK'));
  jest.mocked(getNetworkStateAsync).mockResolvedValue(DEAD_WIFI);
  await enterAccount({ user, token: 'token' });
  await accountState.getState().workspace!.actions.createRoom({ name: 'Choir', description: null });
  await jest.advanceTimersByTimeAsync(60_000);
  calls.mockClear();
});

afterEach(async () => {
  await leaveAccount('always');
  jest.useRealTimers();
});

test('a network that repeats its state leaves the back-off alone', async () => {
  for (let second = 0; second < 20; second++) await announce(DEAD_WIFI, 1000);
  expect(calls).toHaveBeenCalledTimes(1);
});

test.each([
  ['another network', [CELLULAR]],
  ['the same network with internet', [{ ...DEAD_WIFI, isInternetReachable: true }]],
  ['the same network after a break', [NONE, DEAD_WIFI]],
])('%s is tried at once', async (_, networks) => {
  for (const network of networks) await announce(network);
  expect(calls).toHaveBeenCalledTimes(1);
});

test('a break that only the background task saw does not stop sending', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce(NONE);
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(calls).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(5000);
  expect(calls).toHaveBeenCalled();
});

test('the background task sends what waits, and reports that it got no answer', async () => {
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(JSON.stringify(calls.mock.calls)).toContain('Choir');
});

import { cardText, today, type User } from '@qr-attendance/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AccessibilityInfo, AppState } from 'react-native';

import { accountState, enterAccount, leaveAccount } from '@/lib/account/account-state';
import '@/lib/background-sync';

const mockPhone = {
  granted: true,
  connected: false,
  networkListeners: [] as ((state: object) => void)[],
};

jest.mock('expo-camera', () => {
  const permission = async () => ({ granted: mockPhone.granted });
  return {
    CameraView: 'CameraView',
    useCameraPermissions: require('expo-modules-core').createPermissionHook({
      getMethod: permission,
      requestMethod: permission,
    }),
  };
});
jest.mock('expo-network', () => ({
  // A LAN without internet, as Android reports it.
  getNetworkStateAsync: async () => ({
    isConnected: mockPhone.connected,
    isInternetReachable: false,
  }),
  addNetworkStateListener: (listener: () => void) => (
    mockPhone.networkListeners.push(listener),
    { remove() {} }
  ),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

const [[taskName, runBackgroundTask]] = jest.mocked(defineTask).mock.calls;
const [[registeredName]] = jest.mocked(registerTaskAsync).mock.calls;

const user: User = {
  id: 'olive',
  name: 'Olive',
  email: 'olive@example.com',
  emailVerified: true,
  plan: 'free',
  createdAt: '',
};
const workspace = () => accountState.getState().workspace!;
const settle = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const camera = () => screen.UNSAFE_getByType('CameraView' as never);
const result = () => within(screen.getByLabelText('Scan result'));
const counter = () => screen.getByTestId('counter', { includeHiddenElements: true });

let roomId: string;
let cards: string[];
let marksSent: number;

async function see(data: string) {
  act(() => camera().props.onBarcodeScanned({ type: 'qr', data }));
  await settle();
}

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await settle();
}

async function openScanner() {
  renderRouter('src/app', { initialUrl: '/' });
  await settle();
  await press(/Choir/);
  await press('Take attendance');
}

async function comeToForeground() {
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([type, tell]) => type === 'change' && tell('active')),
  );
  await settle();
}

async function killApp() {
  screen.unmount();
  await workspace().close('never');
  accountState.setState(accountState.getInitialState());
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(mockPhone, { granted: true, connected: false, networkListeners: [] });
  marksSent = 0;
  // Sync itself is tested against the real routes; this only acknowledges what the phone sends.
  jest.spyOn(axios, 'request').mockImplementation(async ({ data: { ops = [] } = {} }) => {
    marksSent += ops.filter(({ entity }) => entity === 'mark').length;
    const changes = { rooms: [], participants: [], sessions: [], marks: [], corrections: [] };
    const page = {
      changes,
      cursor: '1',
      more: false,
      remaining: 0,
      generation: '1',
      serverTime: new Date().toISOString(),
    };
    return {
      status: 200,
      headers: {},
      data: { ...page, user, results: ops.map(({ id }) => ({ id, status: 200 })) },
    };
  });
  await enterAccount({ user, token: 'token' });
  const { actions, store } = workspace();
  roomId = await actions.createRoom({ name: 'Choir', description: null });
  for (let number = 1; number <= 13; number++) {
    await actions.addParticipant(roomId, {
      name: `Singer ${number}`,
      externalId: null,
      notes: null,
    });
  }
  cards = store.view.in(roomId).participants().map(cardText);
});

afterEach(() => act(() => leaveAccount('always')));

test('check 4: green with a tick, silent while in view, then amber', async () => {
  await openScanner();
  expect(camera().props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  expect(useKeepAwake).toHaveBeenCalled();
  for (let frame = 0; frame < 6; frame++) {
    await see(cards[0]);
    await settle(500);
  }
  expect(result().getByText('Singer 1')).toHaveStyle({ color: '#007948' });
  expect(counter()).toHaveTextContent('1/13');
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(notificationAsync).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Singer 1. Present');

  await settle(1500);
  await see(cards[0]);
  expect(result().getByText('Already marked')).toHaveStyle({ color: '#9a5600' });
  expect(notificationAsync).toHaveBeenLastCalledWith('warning');
  expect(counter()).toHaveTextContent('1/13');
});

test('check 5: a card from another room is red and writes nothing', async () => {
  await openScanner();
  await see(cards[0].replace(roomId, '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d'));
  expect(result().getByText('Not in this room')).toHaveStyle({ color: '#c21a1a' });
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
  expect(workspace().store.queue.markCount).toBe(0);
});

test('check 6: Finish after five scans gives 5 present and 8 absent', async () => {
  await openScanner();
  // Android gives one code a frame, so cards in view together take turns.
  for (const card of [...cards.slice(0, 5), ...cards.slice(0, 5)]) await see(card);
  expect(notificationAsync).not.toHaveBeenCalled();
  await press('Finish');
  expect(screen.getByText(/^8 will be marked absent/)).toBeOnTheScreen();
  await press('Finish');
  expect(screen.getByText('Finished: 5 present, 8 absent')).toBeOnTheScreen();
});

test('check 8: offline scans outlive the app, and go when a network appears', async () => {
  await openScanner();
  for (const card of cards.slice(0, 3)) await see(card);
  await killApp();
  await openScanner();
  expect(counter()).toHaveTextContent('3/13');
  expect(screen.getByText('3 waiting to sync')).toBeOnTheScreen();
  expect(axios.request).not.toHaveBeenCalledWith(expect.objectContaining({ url: '/sync' }));

  mockPhone.connected = true;
  act(() => mockPhone.networkListeners.at(-1)!({ isConnected: true, isInternetReachable: false }));
  await settle();
  expect(marksSent).toBe(3);
  expect(screen.queryByText(/waiting to sync/)).toBeNull();
});

test('check 11: denied, it explains, links to settings, marks by hand and starts on return', async () => {
  mockPhone.granted = false;
  const openSettings = jest
    .spyOn(require('expo-linking'), 'openSettings')
    .mockResolvedValue(undefined);
  await openScanner();
  expect(screen.getByText('Camera permission is denied')).toBeOnTheScreen();
  await press(/Singer 2/, 'checkbox');
  expect(counter()).toHaveTextContent('1/13');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  mockPhone.granted = true;
  await comeToForeground();
  await see(cards[0]);
  expect(counter()).toHaveTextContent('2/13');
});

test.each([
  ['in use by another app: No available camera can be found', 'No camera found'],
  ['Camera could not be started - Cannot use Back Camera', 'The camera is busy'],
])('the error “%s” reads as “%s”', async (message, explanation) => {
  await openScanner();
  act(() => camera().props.onMountError({ message }));
  expect(screen.getByText(explanation)).toBeOnTheScreen();
  await press('Try again');
  expect(camera()).toBeDefined();
});

test('the torch goes on and off', async () => {
  await openScanner();
  await press('Turn torch on');
  expect(camera().props.enableTorch).toBe(true);
  await press('Turn torch off');
  expect(camera().props.enableTorch).toBe(false);
});

test('green and the tick wait for the write, and a failed write is red', async () => {
  await openScanner();
  let fail = (_: Error) => {};
  jest
    .mocked(AsyncStorage.multiSet)
    .mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  await see(cards[0]);
  expect(result().queryByText('Singer 1')).toBeNull();
  fail(new Error('database or disk is full'));
  await settle();
  expect(result().getByText('Not saved')).toBeOnTheScreen();
  expect(impactAsync).not.toHaveBeenCalled();
  expect(counter()).toHaveTextContent('0/13');
});

test('the background task sends the queue with no screen open, on a locked phone', async () => {
  await openScanner();
  await see(cards[0]);
  expect(workspace().store.view.in(roomId).sessions.has(today())).toBe(true);
  await killApp();
  mockPhone.connected = true;
  expect(registeredName).toBe(taskName);
  expect(await runBackgroundTask({} as never)).toBe(BackgroundTaskResult.Success);
  expect(marksSent).toBe(1);
  expect(getItemAsync).toHaveBeenLastCalledWith('credentials', {
    keychainAccessible: 'after-first-unlock',
  });
});

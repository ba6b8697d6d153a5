import { cardText, shortDay, today, type User } from '@qr-attendance/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import axios from 'axios';
import { setAudioModeAsync } from 'expo-audio';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import { accountState, enterAccount, leaveAccount } from '@/lib/account/account-state';
import '@/lib/background-sync';
import { useScannerPreferences } from '@/lib/scanner/preferences';

const mockPhone = {
  granted: true,
  features: [] as string[],
  played: [] as string[],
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
jest.mock('expo-device', () => ({
  hasPlatformFeatureAsync: async (name: string) => mockPhone.features.includes(name),
}));
jest.mock('@/lib/scanner/sounds/files', () => ({
  SOUND_FILES: { green: 'green', amber: 'amber', red: 'red' },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: (file: string) => ({
    seekTo: async () => {},
    play: () => mockPhone.played.push(file),
    release() {},
  }),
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
const fill = () => result().getAllByTestId('result').at(-1);
const counter = () => screen.getByTestId('counter', { includeHiddenElements: true });

let roomId: string;
let cards: string[];
let marksSent: number;

/** A code 80 points wide, with its top at `top` in a preview of 328 by 260. */
async function see(data: string, top = 90) {
  const cornerPoints = [120, 200].flatMap((x) => [top, top + 80].map((y) => ({ x, y })));
  act(() => {
    const { onLayout, onBarcodeScanned } = camera().props;
    onLayout({ nativeEvent: { layout: { width: 328, height: 260 } } });
    onBarcodeScanned({ type: 'qr', data, cornerPoints });
  });
  await settle();
}

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await settle();
}

async function openScanner() {
  renderRouter('src/app', { initialUrl: '/' });
  await settle();
  await press('Scan: Choir');
}

async function comeToForeground() {
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([type, tell]) => type === 'change' && tell('active')),
  );
  await settle();
}

async function connect() {
  mockPhone.connected = true;
  act(() =>
    mockPhone.networkListeners.forEach((tell) =>
      tell({ isConnected: true, isInternetReachable: false }),
    ),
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
  Object.assign(mockPhone, {
    granted: true,
    connected: false,
    networkListeners: [],
    features: [],
    played: [],
  });
  useScannerPreferences.setState({ muted: false, cameraId: null });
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
afterEach(() => void (Platform.OS = 'ios'));

test('check 4: green with a tick, silent while in view, then amber', async () => {
  await openScanner();
  expect(camera().props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  expect(useKeepAwake).toHaveBeenCalled();
  for (let frame = 0; frame < 6; frame++) {
    await see(cards[0]);
    await settle(500);
  }
  expect(result().getByText('Singer 1')).toHaveStyle({ fontSize: 28 });
  expect(fill()).toHaveStyle({ backgroundColor: '#007948' });
  expect(counter()).toHaveTextContent('present 1 / total 13');
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(notificationAsync).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Singer 1. Present');

  await settle(1500);
  await see(cards[0]);
  expect(fill()).toHaveTextContent(/Already marked/);
  expect(fill()).toHaveStyle({ backgroundColor: '#ffb224' });
  expect(notificationAsync).toHaveBeenLastCalledWith('warning');
  expect(counter()).toHaveTextContent('present 1 / total 13');
});

test('check 5: a card from another room is red and writes nothing', async () => {
  await openScanner();
  await see(cards[0].replace(roomId, '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d'));
  expect(fill()).toHaveTextContent('Not in this room');
  expect(fill()).toHaveStyle({ backgroundColor: '#c21a1a' });
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
  expect(workspace().store.queue.markCount).toBe(0);
});

test('check 6: Finish after five scans gives 5 present and 8 absent', async () => {
  await openScanner();
  await connect();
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
  expect(counter()).toHaveTextContent('present 3 / total 13');
  expect(screen.getByText('3 waiting to sync')).toBeOnTheScreen();
  expect(axios.request).not.toHaveBeenCalledWith(expect.objectContaining({ url: '/sync' }));

  await connect();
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
  expect(counter()).toHaveTextContent('present 1 / total 13');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  mockPhone.granted = true;
  await comeToForeground();
  await see(cards[0]);
  expect(counter()).toHaveTextContent('present 2 / total 13');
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

test('a code outside the preview, across its edge or in no known place is not read', async () => {
  await openScanner();
  await see(cards[0], -200);
  await see(cards[1], 220);
  act(() => camera().props.onBarcodeScanned({ type: 'qr', data: cards[3], cornerPoints: [] }));
  await see(cards[2], 170);
  expect(counter()).toHaveTextContent('present 1 / total 13');
  expect(fill()).toHaveTextContent(/Singer 3/);
});

test('on Android, which reads one code a frame, a card left lying is asked to be moved', async () => {
  Platform.OS = 'android';
  await openScanner();
  for (const [card, top, hint] of [
    [cards[0], 90, /Move this card away/],
    [cards[1], -200, /just outside the picture/],
  ] as const) {
    for (let frame = 0; frame < 7; frame++) {
      await settle(500);
      await see(card, top);
    }
    expect(screen.getByText(hint)).toBeOnTheScreen();
    await settle(1000);
    expect(screen.queryByText(hint)).toBeNull();
  }
});

test('a camera that never becomes ready says so, until it does', async () => {
  await openScanner();
  await settle(4000);
  expect(screen.getByText('The camera gives no picture')).toBeOnTheScreen();
  act(() => camera().props.onCameraReady());
  await settle(10_000);
  expect(screen.queryByText('The camera gives no picture')).toBeNull();
});

test('the torch is offered once the camera runs, and is out after each new start', async () => {
  await openScanner();
  expect(screen.queryByLabelText('Turn torch on')).toBeNull();
  act(() => camera().props.onCameraReady());
  await press('Turn torch on');
  expect(camera().props.enableTorch).toBe(true);
  await comeToForeground();
  act(() => camera().props.onCameraReady());
  expect(camera().props.enableTorch).toBe(false);
  expect(screen.getByLabelText('Turn torch on')).toBeOnTheScreen();
});

test.each([
  [[], []],
  [['android.hardware.camera.flash'], ['Turn torch on']],
  [['android.hardware.camera.front'], ['Switch camera']],
])('an Android phone with %j offers %j', async (features, offered) => {
  Platform.OS = 'android';
  mockPhone.features = features;
  await openScanner();
  act(() => camera().props.onCameraReady());
  const controls = ['Turn torch on', 'Switch camera'];
  expect(controls.filter((name) => screen.queryByLabelText(name))).toEqual(offered);
});

test('an iPhone switches through its lenses and the front, and stores the choice', async () => {
  await openScanner();
  act(() => camera().props.onAvailableLensesChanged({ lenses: ['Main', 'Ultra Wide'] }));
  const inUse = [];
  for (let turn = 0; turn < 5; turn++) {
    await press('Switch camera');
    inUse.push(camera().props.selectedLens ?? camera().props.facing);
  }
  expect(inUse).toEqual(['Main', 'Ultra Wide', 'front', 'back', 'Main']);
  expect(await AsyncStorage.getItem('scanner-preferences')).toContain('"cameraId":"Main"');
});

test('each colour has its sound, which mixes with other audio and can be muted', async () => {
  await openScanner();
  for (const card of [cards[0], 'hello', cards[0]]) {
    await see(card);
    await settle(2000);
  }
  await press('Turn sound off');
  await see(cards[1]);
  expect(mockPhone.played).toEqual(['green', 'red', 'amber']);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
  });
  expect(await AsyncStorage.getItem('scanner-preferences')).toContain('"muted":true');
});

test('a recent scan is undone after the app was killed', async () => {
  await openScanner();
  await see(cards[0]);
  await killApp();
  await openScanner();
  await press('Undo: Singer 1');
  expect(counter()).toHaveTextContent('present 0 / total 13');
  expect(workspace().store.view.in(roomId).sessions.size).toBe(0);
});

test('left open overnight, it stops the camera and asks; finishing starts today', async () => {
  await openScanner();
  await connect();
  await see(cards[0]);
  const yesterday = today();
  jest.setSystemTime(new Date(`${yesterday}T12:00`).getTime() + 24 * 60 * 60 * 1000);
  await see(cards[1]);
  await settle(1000);
  expect(screen.UNSAFE_queryByType('CameraView' as never)).toBeNull();
  await press('Finish yesterday and start today');
  await press('Finish');
  await see(cards[1]);
  const room = workspace().store.view.in(roomId);
  expect(room.sessionList()).toMatchObject([
    { date: today(), status: 'open' },
    { date: yesterday, status: 'finished' },
  ]);
  expect([yesterday, today()].map((date) => room.days.get(date)?.presentCount)).toEqual([1, 1]);
});

test.each(['ios', 'android'] as const)(
  'on %s no card is read under the calendar, and the day that is picked gets it',
  async (system) => {
    Platform.OS = system;
    const opened = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    const calendar = () =>
      opened.mock.lastCall?.[0] ?? screen.UNSAFE_getByProps({ display: 'inline' }).props;
    await openScanner();
    await press(`Date: Today, ${shortDay(today())}`);
    await see(cards[0]);
    if (system === 'ios') {
      act(() => calendar().onValueChange({}, new Date(2020, 0, 20)));
      await see(cards[0]);
    }
    act(() => calendar().onValueChange({}, new Date(2020, 0, 6)));
    if (system === 'ios') await press('Done');
    await see(cards[0]);
    expect(workspace().store.view.in(roomId).sessionList()).toMatchObject([{ date: '2020-01-06' }]);
    expect(screen.queryByText('Cancel')).toBeNull();

    await press('Date: Mon 6 Jan 2020');
    await see(cards[1]);
    expect(counter()).toHaveTextContent('present 1 / total 13');
    if (system === 'ios') await press('Cancel');
    else act(() => calendar().onDismiss());
    await see(cards[1]);
    expect(counter()).toHaveTextContent('present 2 / total 13');
  },
);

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
  expect(result().getByText(/^Not saved · .*storage is full/)).toBeOnTheScreen();
  expect(impactAsync).not.toHaveBeenCalled();
  expect(counter()).toHaveTextContent('present 0 / total 13');
});

test('the background task sends the queue with no screen open', async () => {
  await openScanner();
  await see(cards[0]);
  expect(workspace().store.view.in(roomId).sessions.has(today())).toBe(true);
  await killApp();
  mockPhone.connected = true;
  expect(registeredName).toBe(taskName);
  expect(await runBackgroundTask({} as never)).toBe(BackgroundTaskResult.Success);
  expect(marksSent).toBe(1);
});

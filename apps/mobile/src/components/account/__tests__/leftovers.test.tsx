import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';

import { createAccount, signOut } from '@/lib/account/account-calls';
import { accountState, leaveAccount } from '@/lib/account/account-state';
import { keptCopies } from '@/lib/account/leftovers';
import { accountNote, noteBroughtCode } from '@/lib/account/sent-codes';
import { eraseDeletedAccount, keepUp, leftoverState, sendCopy } from '@/lib/account/upkeep';
import { DoorLog } from '@/lib/scanner/door-log';

import { answers, callsTo, ok, open, press, refusal, restart, user, withPhone } from './phone';

const STATUS = '/auth/account-status';
const refused = refusal(401, 'signed_out', 'Sign in again');

const workspace = () => accountState.getState().workspace!;
const waiting = () =>
  workspace()
    .store.queue.ops()
    .map(({ change }) => change);
const keysOfAna = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${user.id}/`));

withPhone();
beforeEach(async () => {
  const { actions } = workspace();
  const roomId = await actions.createRoom({ name: 'Choir', description: null });
  const person = { name: 'Ben Okoro', externalId: null, notes: null };
  const participantId = await actions.addParticipant(roomId, person);
  await actions.mark({ roomId, participantId, date: '2020-01-06' }, 'present', 'scan');
});

async function haveTokenRefused(status: string) {
  Object.assign(answers, { '/sync': refused, [STATUS]: ok({ status }) });
  await workspace().sync.now();
  delete answers['/sync'];
}

async function registerAgain() {
  answers['/auth/register'] = ok({ user: { ...user, id: 'anew' }, token: 'new-token' });
  await createAccount({ name: user.name, email: user.email, password: 'correct horse' });
  await keepUp();
}

/** Lets the storage take `count` more writes, as if the app were then killed. Gives the way back. */
function killAfterWrites(count: number) {
  const mocks = [AsyncStorage.multiSet, AsyncStorage.multiRemove].map(
    (write) => write as jest.Mock,
  );
  const originals = mocks.map((mock) => mock.getMockImplementation()!);
  mocks.forEach((mock, index) =>
    mock.mockImplementation((...given) =>
      count-- > 0 ? originals[index](...given) : Promise.reject(new Error('Killed')),
    ),
  );
  return () => mocks.forEach((mock, index) => mock.mockImplementation(originals[index]));
}

describe('the last copy', () => {
  it('is offered to a new account with its address, and then goes', async () => {
    const changes = waiting();
    await haveTokenRefused('unknown');
    await registerAgain();
    await open();
    expect(screen.getByText(/This device holds “Choir”/)).toBeOnTheScreen();
    await press('Send to this account');
    expect(waiting()).toEqual(changes);
    expect([await keysOfAna(), await keptCopies.read()]).toEqual([[], []]);
  });

  it.each([0, 1, 2, 3, 4, 5])('loses nothing to a kill after %i writes', async (writes) => {
    const changes = waiting();
    await haveTokenRefused('unknown');
    await registerAgain();
    const revive = killAfterWrites(writes);
    await sendCopy((await keptCopies.read())[0], workspace()).catch(() => {});
    revive();

    await restart();
    for (const copy of await keptCopies.read()) await sendCopy(copy, workspace());
    expect(waiting()).toEqual(expect.arrayContaining(changes));
    expect(await keysOfAna()).toEqual([]);
  });

  it('stays where it is if its account turns up again', async () => {
    await haveTokenRefused('unknown');
    await registerAgain();
    await open();
    answers[STATUS] = ok({ status: 'exists' });
    await press('Send to this account');
    expect(waiting()).toEqual([]);
    expect(await keysOfAna()).not.toEqual([]);
    expect(screen.queryByText(/earlier rooms/)).toBeNull();
  });
});

describe('an erased account', () => {
  it('gets no address back from a request for a code that ends late', async () => {
    const note = accountNote(workspace(), 'confirmation-code');
    await eraseDeletedAccount(user.id);
    await noteBroughtCode(note, user.email);
    expect(await keysOfAna()).toEqual([]);
  });

  it('gets no recent scans back from a scan that ends late', async () => {
    const { store } = workspace();
    const log = await DoorLog.open(store, store.view.rooms()[0].id);
    await eraseDeletedAccount(user.id);
    log.noteActivity('2020-01-06');
    expect(await store.device.storage.exclusive((access) => access.keys(''))).toEqual([]);
  });

  it('is not written to when it is erased again', async () => {
    await eraseDeletedAccount(user.id);
    jest.mocked(AsyncStorage.multiSet).mockClear();
    await eraseDeletedAccount(user.id);
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });
});

describe('a refused token', () => {
  it.each(['exists', 'unknown', 'a page of the Wi-Fi'])('erases nothing on %j', async (status) => {
    const changes = waiting();
    await haveTokenRefused(status);
    await keepUp();
    await restart();
    expect(waiting()).toEqual(changes);
  });

  it.each([2, 3, 4, 5, 6, Infinity])(
    "erases all on the word 'deleted' and says so, despite a kill after %d writes",
    async (writes) => {
      await haveTokenRefused('deleted');
      const revive = killAfterWrites(writes);
      await keepUp();
      revive();
      await restart();
      await keepUp();
      expect([accountState.getState().credentials, await keysOfAna()]).toEqual([null, []]);
      expect(leftoverState.getState()).toEqual({ copies: [], deletedElsewhere: true });
    },
  );
});

it('revokes the token of an offline sign-out after a restart, once, and keeps what waits', async () => {
  await signOut();
  await keepUp();
  await restart();
  Object.assign(answers, { '/me': ok({ user }), '/auth/logout': ok({}) });
  await keepUp();
  await keepUp();
  expect(callsTo('/auth/logout')).toMatchObject([{ headers: { Authorization: 'Bearer token' } }]);
  expect(leftoverState.getState().copies).toMatchObject([{ email: user.email, rooms: ['Choir'] }]);
});

it("moves release 0.1.0's token into an item that no backup holds", async () => {
  const released = JSON.stringify({ user, token: 'released' });
  await leaveAccount('never');
  await SecureStore.setItemAsync('credentials', released);
  await restart();
  expect(accountState.getState().credentials?.token).toBe('released');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('this-device.credentials', released, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await SecureStore.getItemAsync('credentials')).toBeNull();
});

import { userRow, type User } from '@qr-attendance/rules';
import { Mutex } from 'async-mutex';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { CallError } from '../api/call-error';
import { request, type Call } from '../api/request';
import { serverAddress } from '../api/server-address';
import type { LocalStore } from '../store/local-store';
import { describeStorageError, readStored } from '../store/storage';
import { eraseStore, openStore, openWorkspace, type Workspace } from '../workspace/workspace';
import { onVaultChangedElsewhere, readVault, writeVault } from './credential-vault';

// One stored value, so that no kill can pair one account's token with another's queue.
// A null token has expired: the data stays open until the organizer signs in again.
const storedCredentials = z.object({ user: userRow, token: z.string().nullable() });
export type Credentials = z.output<typeof storedCredentials>;

export type AccountState = {
  restored: boolean;
  credentials: Credentials | null;
  workspace: Workspace | null;
  /** Why the account's data could not be opened. */
  failure: string | null;
};

export const accountState = createStore<AccountState>(() => ({
  restored: false,
  credentials: null,
  workspace: null,
  failure: null,
}));

const turn = new Mutex();

async function callAs<Reply>(userId: string, call: Call<Reply>): Promise<Reply> {
  const { credentials } = accountState.getState();
  const token = credentials?.user.id === userId ? credentials.token : null;
  if (!token) throw new CallError('signed_out', 'Sign in again to continue');
  try {
    return await request(serverAddress(), token, call);
  } catch (error) {
    if (error instanceof CallError && error.code === 'signed_out') {
      await updateCredentials(userId, (known) => (known.token === token ? { token: null } : {}));
    }
    throw error;
  }
}

async function show(credentials: Credentials | null): Promise<void> {
  const { workspace: open, credentials: before } = accountState.getState();
  let workspace = open;
  if (open?.userId !== credentials?.user.id) {
    const userId = credentials?.user.id;
    workspace = userId ? await openWorkspace(userId, (call) => callAs(userId, call)) : null;
  }
  accountState.setState({ restored: true, credentials, workspace, failure: null });
  if (workspace !== open || credentials?.token !== before?.token) {
    workspace?.sync.setLink({ signedIn: Boolean(credentials?.token) });
  }
  if (workspace !== open) await open?.close('never');
}

async function readCredentials(): Promise<Credentials | null> {
  return readStored(storedCredentials, await readVault('credentials'));
}

/** Starts from what is stored, since another tab may have signed in or out. */
function revise(update: (known: Credentials | null) => Credentials | null): Promise<void> {
  return turn.runExclusive(async () => {
    const known = await readCredentials();
    const credentials = update(known);
    if (credentials !== known)
      await writeVault('credentials', credentials && JSON.stringify(credentials));
    await show(credentials);
  });
}

/** Opens the account that was signed in when the app last ran. It needs no connection. */
export async function restoreAccount(): Promise<void> {
  await revise((known) => known).catch((error: unknown) =>
    accountState.setState({ restored: true, failure: describeStorageError(error) }),
  );
}

/** An account that was open is closed, and its data stays on the device. */
export function enterAccount(credentials: { user: User; token: string }): Promise<void> {
  return revise(() => credentials);
}

function unlessSignedIn<Result>(
  userId: string,
  work: () => Promise<Result>,
): Promise<Result | null> {
  return turn.runExclusive(async () =>
    (await readCredentials())?.user.id === userId ? null : work(),
  );
}

/** Lends the data of an account that is not signed in. Null, with nothing done, if it is. */
export function withClosedStore<Result>(
  userId: string,
  work: (store: LocalStore) => Promise<Result>,
): Promise<Result | null> {
  return unlessSignedIn(userId, async () => {
    const store = await openStore(userId);
    // It refuses to close twice, and `work` may have closed it.
    return work(store).finally(() => store.close('never').catch(() => {}));
  });
}

export async function eraseClosedStore(userId: string): Promise<void> {
  await unlessSignedIn(userId, () => eraseStore(userId));
}

/** Closes this account, and never one that has taken its place meanwhile. */
export async function leaveAccount(
  erase: 'never' | 'always',
  userId = accountState.getState().workspace?.userId,
): Promise<void> {
  await revise((known) => (known?.user.id === userId ? null : known));
  if (userId && erase === 'always') await eraseClosedStore(userId);
}

/** Changes what is stored for this account, unless it has been signed out meanwhile. */
export function updateCredentials(
  userId: string,
  update: (known: Credentials) => Partial<Credentials>,
): Promise<void> {
  return revise((known) => (known?.user.id === userId ? { ...known, ...update(known) } : known));
}

onVaultChangedElsewhere(() => void restoreAccount());

import { userRow, type User } from '@qr-attendance/rules';
import { Mutex } from 'async-mutex';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { CallError } from '../api/call-error';
import { request, type Call } from '../api/request';
import { serverAddress } from '../api/server-address';
import { describeStorageError } from '../store/storage-error';
import { readStored } from '../store/stored-json';
import { onVaultChangedElsewhere, readVault, writeVault } from './credential-vault';
import { openWorkspace, type Workspace } from '../workspace/workspace';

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

type Erase = Parameters<Workspace['close']>[0];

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
      await amend((known) => (known.token === token ? { ...known, token: null } : known));
    }
    throw error;
  }
}

async function show(credentials: Credentials | null, erasePrevious: Erase): Promise<void> {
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
  if (workspace !== open) await open?.close(erasePrevious);
}

function replace(credentials: Credentials | null, erasePrevious: Erase): Promise<void> {
  return turn.runExclusive(async () => {
    await writeVault(credentials && JSON.stringify(credentials));
    await show(credentials, erasePrevious);
  });
}

/** Starts from what is stored, since another tab may have signed in or out. */
function amend(update: (known: Credentials) => Credentials): Promise<void> {
  return turn.runExclusive(async () => {
    const known = readStored(storedCredentials, await readVault());
    const credentials = known && update(known);
    if (credentials !== known) await writeVault(JSON.stringify(credentials));
    await show(credentials, 'never');
  });
}

/** Opens the account that was signed in when the app last ran. It needs no connection. */
export async function restoreAccount(): Promise<void> {
  await amend((known) => known).catch((error: unknown) =>
    accountState.setState({ restored: true, failure: describeStorageError(error) }),
  );
}

export function enterAccount(credentials: { user: User; token: string }): Promise<void> {
  return replace(credentials, 'unless-ops-wait');
}

export function leaveAccount(erase: Exclude<Erase, 'never'>): Promise<void> {
  return replace(null, erase);
}

/** Changes what is stored for this account, unless it has been signed out meanwhile. */
export function updateCredentials(
  userId: string,
  update: (known: Credentials) => Partial<Credentials>,
): Promise<void> {
  return amend((known) => (known.user.id === userId ? { ...known, ...update(known) } : known));
}

onVaultChangedElsewhere(() => void restoreAccount());

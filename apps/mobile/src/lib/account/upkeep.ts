import { accountStatusReply, userReply, type AccountStatus } from '@qr-attendance/rules';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import { CallError } from '../api/call-error';
import { request } from '../api/request';
import { serverAddress } from '../api/server-address';
import type { Workspace } from '../workspace/workspace';
import { accountState, eraseClosedStore, leaveAccount, withClosedStore } from './account-state';
import {
  deletionNews,
  forgetCopy,
  keptCopies,
  noteCopy,
  noteStatus,
  signOuts,
  type KeptCopy,
  type SignOut,
} from './leftovers';
import { isRefusal } from './problem';

// A store is erased on the server's word that it holds the account or has deleted it, or on the
// organizer's word. A refused token is neither: the server may have lost the account.

export const emptyReply = z.object({});

export const leftoverState = createStore<{ copies: KeptCopy[]; deletedElsewhere: boolean }>(() => ({
  copies: [],
  deletedElsewhere: false,
}));

async function publish(): Promise<void> {
  const [copies, news] = await Promise.all([keptCopies.read(), deletionNews.read()]);
  leftoverState.setState({ copies, deletedElsewhere: news !== null });
}

export async function askStatus(id: string): Promise<AccountStatus> {
  const call = { path: '/auth/account-status', body: { id }, reply: accountStatusReply };
  return (await request(serverAddress(), null, call)).status;
}

export async function revoke(token: string): Promise<void> {
  await request(serverAddress(), token, { path: '/auth/logout', reply: emptyReply });
}

/** Notes whose the open store is, so that it can be found once its account is closed. */
export async function noteOpenCopy(): Promise<void> {
  const { credentials, workspace } = accountState.getState();
  if (!credentials || !workspace) return;
  const rooms = workspace.store.view.rooms().map(({ name }) => name);
  await noteCopy(credentials.user, rooms);
}

async function eraseUnlessOpsWait(userId: string): Promise<void> {
  await withClosedStore(userId, async (store) => {
    await store.close('unless-ops-wait');
    if (store.queue.size + store.queue.unreadable.length === 0) await forgetCopy(userId);
  });
}

/** For an account that the server has deleted, whether or not it is the open one. */
export async function eraseDeletedAccount(userId: string): Promise<void> {
  // These let the next start finish after a kill. A storage too full for them is erased all the same.
  await noteOpenCopy()
    .then(() => noteStatus(userId, 'deleted'))
    .catch(() => {});
  await leaveAccount('always', userId);
  await forgetCopy(userId);
}

async function finishSignOut({ userId, token }: SignOut): Promise<void> {
  // A kill came before the account was closed, so it is still signed in.
  if (token === accountState.getState().credentials?.token) return;
  try {
    await request(serverAddress(), token, { method: 'GET', path: '/me', reply: userReply });
    await eraseUnlessOpsWait(userId).finally(() => revoke(token));
  } catch (error) {
    if (!isRefusal(error, 'signed_out')) throw error;
  }
  await signOuts.revise((waiting) => waiting.filter((signOut) => signOut.token !== token));
}

async function reviewCopy({ userId, rooms, status }: KeptCopy): Promise<void> {
  if (status === 'deleted') return eraseDeletedAccount(userId);
  const { credentials } = accountState.getState();
  if (credentials?.user.id === userId && credentials.token) return;

  const latest = await askStatus(userId);
  if (latest === 'deleted') {
    if (!credentials || credentials.user.id === userId)
      await deletionNews.write('unseen').catch(() => {});
    return eraseDeletedAccount(userId);
  }
  await noteStatus(userId, latest);
  if (rooms.length === 0) await eraseUnlessOpsWait(userId);
}

async function settleLeftovers(): Promise<void> {
  if (accountState.getState().credentials?.token === null) await noteOpenCopy();
  await Promise.allSettled((await signOuts.read()).map(finishSignOut));
  await Promise.allSettled((await keptCopies.read()).map(reviewCopy));
  await publish();
}

let running: Promise<void> = Promise.resolve();
let following: Promise<void> | undefined;

/**
 * Revokes the tokens of sign-outs, and asks what became of each account whose store is kept. It
 * starts no earlier than this call and never throws: what fails is done by a later run.
 */
export function keepUp(): Promise<void> {
  return (following ??= running.then(() => {
    following = undefined;
    return (running = settleLeftovers().catch(() => {}));
  }));
}

export async function dismissDeletionNews(): Promise<void> {
  await deletionNews.write(null);
  await publish();
}

/** On the organizer's word. */
export async function eraseCopy({ userId }: KeptCopy): Promise<void> {
  await eraseClosedStore(userId);
  await forgetCopy(userId);
  await publish();
}

/**
 * Queues all of a lost account's rooms in the open one, with their ids and so their cards. The old
 * store goes only once that is durable, and after a kill halfway it can simply be sent again.
 */
export async function sendCopy(copy: KeptCopy, { store }: Workspace): Promise<void> {
  // While its account exists, the server would refuse these rooms to any other.
  if ((await askStatus(copy.userId)) !== 'unknown') {
    await keepUp();
    throw new CallError(
      'copy_not_lost',
      'The server knows that account after all. Nothing was sent.',
    );
  }
  await withClosedStore(copy.userId, async (old) => {
    const changes = (await old.readServerRows()).concat(old.queue.ops().map((op) => op.change));
    await store.act(() => changes);
  });
  await eraseCopy(copy);
}

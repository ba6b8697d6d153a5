import { addNetworkStateListener } from 'expo-network';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useWorkspace } from '../workspace/hooks';
import { accountState } from './account-state';
import type { KeptCopy } from './leftovers';
import { accountNote, watchSentCode, type CodeNote, type SentCode } from './sent-codes';
import { keepUp, leftoverState } from './upkeep';

const UPKEEP_MS = 15_000;

/** Runs `keepUp` when the token changes, the network or the foreground returns, and now and then. */
export function useUpkeep(): void {
  const token = useStore(accountState, ({ credentials }) => credentials?.token);
  useEffect(() => {
    const run = (): void => void keepUp();
    const network = addNetworkStateListener(run);
    const appState = AppState.addEventListener('change', run);
    const timer = setInterval(run, UPKEEP_MS);
    run();
    return () => {
      network.remove();
      appState.remove();
      clearInterval(timer);
    };
  }, [token]);
}

/** The kept copies that hold rooms, apart from the open account's. */
export function useClosedCopies(): KeptCopy[] {
  const openId = useStore(accountState, ({ credentials }) => credentials?.user.id);
  return useStore(leftoverState).copies.filter(
    ({ userId, rooms, status }) => userId !== openId && rooms.length > 0 && status !== 'deleted',
  );
}

/** True when the server has said that it does not know the open account. */
export function useAccountLost(): boolean {
  const credentials = useStore(accountState, (state) => state.credentials);
  const { copies } = useStore(leftoverState);
  return (
    credentials?.token === null &&
    copies.some(({ userId, status }) => userId === credentials.user.id && status === 'unknown')
  );
}

export function useAccountNote(key: Parameters<typeof accountNote>[1]): CodeNote {
  const workspace = useWorkspace();
  return useMemo(() => accountNote(workspace, key), [workspace, key]);
}

/** The code that waits to be entered. Undefined until the device's note has been read. */
export function useSentCode(note: CodeNote): SentCode | null | undefined {
  const [sent, setSent] = useState<SentCode | null>();
  useEffect(() => watchSentCode(note, setSent), [note]);
  return sent;
}

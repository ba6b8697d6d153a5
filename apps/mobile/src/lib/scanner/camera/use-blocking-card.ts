import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { Camera } from './camera-contract';

const BLOCKS_AFTER_MS = 2500;
// expo-camera repeats a code that lies quite still only every 500 ms.
const GONE_AFTER_MS = 1000;

type Watch = { card: Camera['blockedBy']; note: (text: string, shown: boolean) => void };

/** On Android expo-camera reports one code a frame, so a card left lying there may hide the next. */
export function useBlockingCard(): Watch {
  const [card, setCard] = useState<Watch['card']>(null);
  const held = useRef<{ text: string; since: number; timer: ReturnType<typeof setTimeout> }>(null);
  useEffect(() => () => clearTimeout(held.current?.timer), []);

  function gone(): void {
    held.current = null;
    setCard(null);
  }

  function note(text: string, shown: boolean): void {
    if (Platform.OS !== 'android') return;
    const now = Date.now();
    const since = held.current?.text === text ? held.current.since : now;
    clearTimeout(held.current?.timer);
    held.current = { text, since, timer: setTimeout(gone, GONE_AFTER_MS) };
    const where = shown ? 'shown card' : 'hidden card';
    setCard(now - since >= BLOCKS_AFTER_MS ? where : null);
  }

  return { card, note };
}

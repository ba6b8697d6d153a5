import type { SessionKey } from '@qr-attendance/rules';
import { startTransition, useEffect, useState } from 'react';

import { useWorkspace } from '../workspace/hooks';
import { signal } from './feedback';
import { scanCard, type ScanResult } from './scan-card';
import { GATE_TICK_MS, SightingGate } from './sighting-gate';

const SHOWN_MS = 3500;
// Results this close together come from cards that were in view at once, so both stay up.
const TOGETHER_MS = 250;
const RECENT_SCANS = 20;

export type ShownResult = ScanResult & { at: number; key: number };

export type Door = {
  /** Give it every code that the camera sees, as often as it sees it. */
  see: (text: string) => void;
  results: ShownResult[];
  /** Participant ids, newest first. */
  recent: string[];
};

/** One roll call's stream of cards. */
export function useDoor(day: SessionKey): Door {
  const workspace = useWorkspace();
  const [gate] = useState(() => new SightingGate());
  const [results, setResults] = useState<ShownResult[]>([]);
  const [recent, setRecent] = useState({ date: day.date, ids: [] as string[] });

  useEffect(() => {
    const timer = setInterval(() => gate.tick(), GATE_TICK_MS);
    return () => clearInterval(timer);
  }, [gate]);

  useEffect(() => {
    if (results.length === 0) return;
    const timer = setTimeout(() => setResults([]), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [results]);

  function show(result: ScanResult): void {
    signal(result);
    const at = performance.now();
    setResults((shown) => {
      const last = shown.at(-1);
      const next = { ...result, at, key: (last?.key ?? 0) + 1 };
      return last && at - last.at < TOGETHER_MS ? [last, next] : [next];
    });
    const { participantId } = result;
    if (!participantId) return;
    // The list may follow a frame later; the result must not wait for it.
    startTransition(() =>
      setRecent(({ date, ids }) => {
        const others = date === day.date ? ids.filter((id) => id !== participantId) : [];
        return { date: day.date, ids: [participantId, ...others].slice(0, RECENT_SCANS) };
      }),
    );
  }

  function see(text: string): void {
    if (gate.admits(text)) void scanCard(workspace, day, text).then(show);
  }

  return { see, results, recent: recent.date === day.date ? recent.ids : [] };
}

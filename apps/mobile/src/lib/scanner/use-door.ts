import type { SessionKey } from '@qr-attendance/rules';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { startTransition, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useWorkspace } from '../workspace/hooks';
import { Door } from './door';
import { DoorLog } from './door-log';
import { useScannerPreferences } from './preferences';
import type { Scan } from './scan-card';
import { wordScan, type ScanWording, type Tone } from './scan-wording';
import type { Speaker } from './sounds/files';
import { openSpeaker } from './sounds/speaker';

const HAPTICS: Record<Tone, () => Promise<void>> = {
  green: () => impactAsync(ImpactFeedbackStyle.Medium),
  amber: () => notificationAsync(NotificationFeedbackType.Warning),
  red: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Tells the hand and the ear what the screen shows. A device that can do neither still scans. */
function signal({ tone, verdict, name, detail }: ScanWording, speaker: Speaker | null): void {
  speaker?.play(tone).catch(() => {});
  HAPTICS[tone]().catch(() => {});
  AccessibilityInfo.announceForAccessibility([name, verdict, detail].filter(Boolean).join('. '));
}

/** Null while it is being read. Only the first `askedDate` counts. */
export function useDoorLog(roomId: string, askedDate: string | undefined): DoorLog | null {
  const { store } = useWorkspace();
  const [firstAsked] = useState(askedDate);
  const [log, setLog] = useState<DoorLog | null>(null);
  useEffect(
    () => void DoorLog.open(store, roomId, firstAsked).then(setLog),
    [store, roomId, firstAsked],
  );
  return log;
}

export function useDoor({ roomId, date }: SessionKey, log: DoorLog, paused: boolean): Door {
  const workspace = useWorkspace();
  const muted = useScannerPreferences((preferences) => preferences.muted);
  const speaker = useRef<Speaker>(null);
  const door = useMemo(
    () => new Door(workspace, { roomId, date }, log),
    [workspace, roomId, date, log],
  );

  useEffect(() => {
    if (muted) return;
    speaker.current = openSpeaker();
    return () => {
      speaker.current?.close();
      speaker.current = null;
    };
  }, [muted]);

  useEffect(
    () => door.open((scan) => signal(wordScan(workspace.store.view, scan), speaker.current)),
    [door, workspace],
  );
  // A later effect would let a new day's door see a frame first.
  useLayoutEffect(() => (paused ? door.pause() : undefined), [door, paused]);
  return door;
}

/** The list follows a frame later, so that the result on the camera does not wait for it. */
export function useRecentScans(door: Door): Scan[] {
  const [listed, setListed] = useState<{ door: Door; recent: Scan[] }>();
  useEffect(
    () =>
      door.state.subscribe(({ recent }, before) => {
        if (recent === before.recent) return;
        requestAnimationFrame(() => startTransition(() => setListed({ door, recent })));
      }),
    [door],
  );
  return listed?.door === door ? listed.recent : door.state.getInitialState().recent;
}

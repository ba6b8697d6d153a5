import type { ReactElement } from 'react';

/** How long a camera may give no picture before the screen says so. */
export const STALL_MS = 4000;

export type CameraProblem = 'denied' | 'missing' | 'busy' | 'insecure' | 'decoder';

export type CameraRequest = {
  active: boolean;
  /** Called again and again for each code that the preview shows, and for no other. */
  onCode: (text: string) => void;
};

export type Camera = {
  /** The live picture, which fills its parent. */
  preview: ReactElement | null;
  /** Why the camera could not be started. */
  problem: CameraProblem | null;
  /** It was started but gives no picture. This clears when one comes. */
  stalled: boolean;
  /** Where a card lies that keeps the camera from reading any other. */
  blockedBy: 'shown card' | 'hidden card' | null;
  torch: { on: boolean; toggle: () => void } | null;
  /** Moves to the next camera and remembers it. Null where there is no other. */
  switchCamera: (() => void) | null;
  retry: () => void;
};

/** The id after `current`, round and round. */
export function nextOf(ids: string[], current: string | null | undefined): string {
  return ids[(ids.indexOf(current ?? ids[0]) + 1) % ids.length];
}

import type { ReactElement } from 'react';

export type CameraProblem = 'denied' | 'missing' | 'busy' | 'insecure' | 'decoder';

export type CameraRequest = { active: boolean; torch: boolean; onCode: (text: string) => void };

export type Camera = {
  /** The live picture, which fills its parent. */
  preview: ReactElement | null;
  problem: CameraProblem | null;
  hasTorch: boolean;
  retry: () => void;
};

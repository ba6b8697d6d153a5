import type { Tone } from '../scan-wording';
import amber from './amber.wav';
import green from './green.wav';
import red from './red.wav';

/** Written by scripts/compose-sounds.ts. */
export const SOUND_FILES: Record<Tone, number> = { green, amber, red };

export type Speaker = { play: (tone: Tone) => Promise<void>; close: () => void };

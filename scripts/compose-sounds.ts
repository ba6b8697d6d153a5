// npx tsx scripts/compose-sounds.ts: writes the scanner's three sounds.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { APP, runMain } from './lib/tools';

const RATE = 22_050;
const FADE_MS = 6;

/** A pitch of 0 is a rest. */
type Note = [hertz: number, ms: number];

// They differ in pitch, rhythm and timbre at once, so that noise or a small speaker leaves a difference.
const SOUNDS: Record<string, { notes: Note[]; overtones: number[] }> = {
  // One bright chirp upwards.
  green: {
    notes: [
      [1568, 50],
      [2093, 90],
    ],
    overtones: [1],
  },
  // Two level knocks.
  amber: {
    notes: [
      [880, 80],
      [0, 70],
      [880, 80],
    ],
    overtones: [1, 0.4],
  },
  // A long, rough fall. Its overtones carry where a phone's speaker has no bass.
  red: {
    notes: [
      [330, 170],
      [220, 280],
    ],
    overtones: [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4],
  },
};

function samplesOf([hertz, ms]: Note, overtones: number[]): number[] {
  return Array.from({ length: Math.round((RATE * ms) / 1000) }, (_, index) => {
    const at = (index * 1000) / RATE;
    const phase = (2 * Math.PI * hertz * index) / RATE;
    const wave = overtones.reduce((sum, level, n) => sum + level * Math.sin(phase * (n + 1)), 0);
    return wave * Math.min(1, at / FADE_MS, (ms - at) / FADE_MS);
  });
}

/** 16-bit mono PCM, at nearly full scale. */
function wavOf(samples: number[]): Buffer {
  const peak = Math.max(...samples.map(Math.abs));
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF....WAVEfmt ');
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, n) =>
    file.writeInt16LE(Math.round((sample / peak) * 29_000), 44 + n * 2),
  );
  return file;
}

runMain(async () => {
  for (const [name, { notes, overtones }] of Object.entries(SOUNDS)) {
    const samples = notes.flatMap((note) => samplesOf(note, overtones));
    await writeFile(join(APP, `src/lib/scanner/sounds/${name}.wav`), wavOf(samples));
  }
});

import { Asset } from 'expo-asset';

import { SOUND_FILES, type Speaker } from './files';

// A sound that could not start by then would be taken for the next card's.
const LATEST_START_MS = 500;
// A running context keeps the audio hardware awake, silent or not.
const REST_AFTER_MS = 4000;

/** Web Audio, because an <audio> element, which expo-audio uses, stops an iPhone's music. */
export function openSpeaker(): Speaker {
  const context = new AudioContext();
  const listening = new AbortController();
  let rest: ReturnType<typeof setTimeout>;

  async function load(file: number): Promise<AudioBuffer | null> {
    try {
      const response = await fetch(Asset.fromModule(file).uri);
      return await context.decodeAudioData(await response.arrayBuffer());
    } catch {
      return null;
    }
  }

  function wake(): Promise<void> {
    clearTimeout(rest);
    rest = setTimeout(() => void context.suspend(), REST_AFTER_MS);
    return context.resume().catch(() => {});
  }

  const { green, amber, red } = SOUND_FILES;
  const sounds = { green: load(green), amber: load(amber), red: load(red) };
  void wake();
  // After a reload, a browser may allow sound only from the first touch on.
  for (const gesture of ['pointerup', 'keydown'])
    window.addEventListener(gesture, wake, { capture: true, signal: listening.signal });

  return {
    async play(tone) {
      const askedAt = performance.now();
      const [buffer] = await Promise.all([sounds[tone], wake()]);
      if (performance.now() - askedAt > LATEST_START_MS) return;
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
    },
    close() {
      listening.abort();
      clearTimeout(rest);
      void context.close();
    },
  };
}

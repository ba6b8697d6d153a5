import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { SOUND_FILES, type Speaker } from './files';

function load(file: number): AudioPlayer {
  // Starting iOS's audio session anew for each card would delay its sound.
  return createAudioPlayer(file, { keepAudioSessionActive: true });
}

/** Plays over other audio, and in silent mode too: the scanner has a mute of its own. */
export function openSpeaker(): Speaker {
  setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true }).catch(() => {});
  const { green, amber, red } = SOUND_FILES;
  const players = { green: load(green), amber: load(amber), red: load(red) };
  return {
    async play(tone) {
      await players[tone].seekTo(0);
      players[tone].play();
    },
    close: () => Object.values(players).forEach((player) => player.release()),
  };
}

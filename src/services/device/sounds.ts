import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundName, SoundPlayer } from '@/services/feedback';
import { runSafely } from '@/services/logger';

import { logger } from './logger';
import { SOUND_ASSETS } from './sound-assets';

const players: Partial<Record<SoundName, Promise<AudioPlayer>>> = {};
/** Lets a `stop` cancel a `play` that is still loading or seeking. */
const stoppedSounds = new Set<SoundName>();

async function createPlayer(sound: SoundName): Promise<AudioPlayer> {
  await runSafely(logger, 'audio_mode_failed', () =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  );
  // Otherwise iOS deactivates the audio session between two beats of the metronome.
  return createAudioPlayer(SOUND_ASSETS[sound], { keepAudioSessionActive: true });
}

const loadPlayer = (sound: SoundName): Promise<AudioPlayer> =>
  (players[sound] ??= createPlayer(sound));

async function playSound(sound: SoundName): Promise<void> {
  stoppedSounds.delete(sound);
  const player = await loadPlayer(sound);
  // With the default tolerances, iOS may seek to any position.
  await player.seekTo(0, 0, 0);
  if (!stoppedSounds.has(sound)) player.play();
}

async function stopSound(sound: SoundName): Promise<void> {
  stoppedSounds.add(sound);
  const player = await players[sound];
  player?.pause();
}

export function createSoundPlayer(): SoundPlayer {
  return {
    preload: (sound) => void runSafely(logger, 'sound_load_failed', () => loadPlayer(sound)),
    play: (sound) => void runSafely(logger, 'sound_play_failed', () => playSound(sound)),
    stop: (sound) => void runSafely(logger, 'sound_stop_failed', () => stopSound(sound)),
  };
}

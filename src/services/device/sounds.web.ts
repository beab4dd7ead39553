import type { SoundName, SoundPlayer } from '../feedback';
import { runSafely } from '../logger';
import { logger } from './logger';
import { SOUND_ASSETS } from './sound-assets';

const audioElements: Partial<Record<SoundName, HTMLAudioElement>> = {};

const loadAudio = (sound: SoundName): HTMLAudioElement =>
  (audioElements[sound] ??= new Audio(String(SOUND_ASSETS[sound])));

/** Uses the audio element, because expo-audio leaves a blocked autoplay as an unhandled rejection. */
export const sounds: SoundPlayer = {
  preload: (sound) => void loadAudio(sound),
  play(sound) {
    void runSafely(logger, 'sound_play_failed', () => {
      const audio = loadAudio(sound);
      // An element whose download failed does not retry by itself.
      if (audio.error !== null) audio.load();
      audio.currentTime = 0;
      return audio.play();
    });
  },
  stop: (sound) => audioElements[sound]?.pause(),
};

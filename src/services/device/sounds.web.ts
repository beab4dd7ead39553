import type { SoundName, SoundPlayer } from '@/services/feedback';
import { runSafely } from '@/services/logger';

import { logger } from './logger';
import { SOUND_ASSETS } from './sound-assets';

// Audio elements, because expo-audio leaves a blocked autoplay as an unhandled rejection.
const downloads: Partial<Record<SoundName, Promise<HTMLAudioElement>>> = {};

async function downloadAudio(sound: SoundName): Promise<HTMLAudioElement> {
  const response = await fetch(String(SOUND_ASSETS[sound]), { priority: 'low' });
  return new Audio(URL.createObjectURL(await response.blob()));
}

function startDownload(sound: SoundName): void {
  downloads[sound] = downloadAudio(sound);
  downloads[sound].catch(() =>
    window.addEventListener('online', () => startDownload(sound), { once: true }),
  );
}

export function playSound(sound: SoundName): void {
  void runSafely(logger, 'sound_play_failed', async () => {
    const audio = await downloads[sound];
    if (audio === undefined) return;
    audio.currentTime = 0;
    await audio.play();
  });
}

function stopSound(sound: SoundName): void {
  void runSafely(logger, 'sound_stop_failed', async () => (await downloads[sound])?.pause());
}

/**
 * Downloads every sound at once. A download on first play would fail offline, and would reveal to
 * the web server that this browser is near an alert.
 */
export function createSoundPlayer(): SoundPlayer {
  for (const sound of Object.keys(SOUND_ASSETS) as SoundName[]) startDownload(sound);
  return { preload() {}, play: playSound, stop: stopSound };
}

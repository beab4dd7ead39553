import metronomeBeat from '@assets/sounds/metronome_beat.wav';
import realAlert from '@assets/sounds/real_alert.wav';
import testAlert from '@assets/sounds/test_alert.wav';

import type { SoundName } from '@/services/feedback';

export const SOUND_ASSETS: Record<SoundName, number | string> = {
  metronomeBeat,
  realAlert,
  testAlert,
};

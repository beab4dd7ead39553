export type HapticPattern = 'heavy' | 'success';

export interface Haptics {
  /** Never throws. */
  play(pattern: HapticPattern): void;
}

export type SoundName = 'realAlert' | 'testAlert' | 'metronomeBeat';

/** Mixes with other audio, so that it never interrupts a call. No method throws. */
export interface SoundPlayer {
  /** Loads the sound, so that its first `play` has no delay. */
  preload(sound: SoundName): void;
  /** Plays the sound once, from its start. */
  play(sound: SoundName): void;
  stop(sound: SoundName): void;
}

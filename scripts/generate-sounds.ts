// Synthesises the app's sounds into assets/sounds, as 16-bit mono PCM.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 16_000;
const MAX_SAMPLE_VALUE = 2 ** 15 - 1;

interface Sound {
  durationS: number;
  /** The loudest sample, as a fraction of full scale. */
  peakLevel: number;
  computeSample(timeS: number): number;
}

function computeSine(cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount);
}

/** Bursts of three rising sweeps. Odd harmonics carry them through a phone's small speaker. */
function computeRealAlertSample(timeS: number): number {
  const burstIntervalS = 1;
  const sweepIntervalS = 0.28;
  const sweepDurationS = 0.24;
  const fadeDurationS = 0.008;
  const startFrequencyHz = 520;
  const endFrequencyHz = 1400;

  const burstTimeS = timeS % burstIntervalS;
  const sweepTimeS = burstTimeS % sweepIntervalS;
  if (burstTimeS >= 3 * sweepIntervalS || sweepTimeS >= sweepDurationS) return 0;

  const slopeHzPerS = (endFrequencyHz - startFrequencyHz) / sweepDurationS;
  const cycleCount = startFrequencyHz * sweepTimeS + (slopeHzPerS * sweepTimeS ** 2) / 2;
  const gain = Math.min(fadeDurationS, sweepTimeS, sweepDurationS - sweepTimeS) / fadeDurationS;
  return [1, 3, 5].reduce(
    (sum, harmonic) => sum + (gain * computeSine(harmonic * cycleCount)) / harmonic,
    0,
  );
}

/** A soft chime on a falling major triad, played twice. */
function computeTestAlertSample(timeS: number): number {
  const chimeIntervalS = 1.5;
  const noteIntervalS = 0.2;
  const attackDurationS = 0.01;
  const decayTimeS = 0.19;

  return [1047, 880, 698].reduce((sum, frequencyHz, noteIndex) => {
    const noteTimeS = (timeS % chimeIntervalS) - noteIndex * noteIntervalS;
    if (noteTimeS < 0) return sum;
    const gain = Math.min(1, noteTimeS / attackDurationS) * Math.exp(-noteTimeS / decayTimeS);
    return sum + gain * computeSine(frequencyHz * noteTimeS);
  }, 0);
}

/** A woodblock click, at full level in its first cycle. */
function computeBeatSample(timeS: number): number {
  const decayTimeS = 0.014;
  return (
    Math.exp(-timeS / decayTimeS) * (computeSine(1500 * timeS) + computeSine(2450 * timeS) / 2)
  );
}

// Android resource names allow only lower-case letters, digits and underscores.
const SOUNDS: Record<string, Sound> = {
  real_alert: { durationS: 8, peakLevel: 0.98, computeSample: computeRealAlertSample },
  test_alert: { durationS: 3, peakLevel: 0.6, computeSample: computeTestAlertSample },
  metronome_beat: { durationS: 0.1, peakLevel: 0.95, computeSample: computeBeatSample },
};

function encodeSound({ durationS, peakLevel, computeSample }: Sound): Uint8Array {
  const samples = Array.from({ length: durationS * SAMPLE_RATE_HZ }, (_, index) =>
    computeSample(index / SAMPLE_RATE_HZ),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const gain = (peakLevel * MAX_SAMPLE_VALUE) / peak;
  const pcmSamples = samples.map((sample) => Math.round(sample * gain));

  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', pcmSamples);
  return file.toBuffer();
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeSound(sound));
}

import { createEnvironment } from '@test/fakes/environment';

import { createMetronomeStore } from '../metronome';

const BEAT_INTERVAL_MS = 60_000 / 110;

async function createMetronome({ timerDelayMs = 0 } = {}) {
  const { clock, createPhone } = createEnvironment();
  const phone = await createPhone();
  const { services } = phone.runtime;
  const beatTimes: number[] = [];
  const startTime = clock.now();
  const metronome = createMetronomeStore(
    {
      haptics: services.haptics,
      sounds: { ...services.sounds, play: () => beatTimes.push(clock.now() - startTime) },
      clock: {
        now: services.clock.now,
        setTimer: (delayMs, callback) => services.clock.setTimer(delayMs + timerDelayMs, callback),
      },
    },
    'continuous',
  );
  const advanceBeats = (beatCount: number) =>
    clock.advance(Math.ceil(beatCount * BEAT_INTERVAL_MS) + 1);
  return { advanceBeats, beatTimes, clock, metronome, phone };
}

it('plays the first beat at once', async () => {
  const { beatTimes, metronome } = await createMetronome();

  metronome.start();

  expect(beatTimes).toEqual([0]);
});

it('plays 110 beats a minute without a pause', async () => {
  const { beatTimes, clock, metronome } = await createMetronome();

  metronome.start();
  await clock.advance(59_999);

  expect(beatTimes).toHaveLength(110);
});

it('does not drift in 10 minutes when every timer is 80 ms late', async () => {
  const { advanceBeats, beatTimes, metronome } = await createMetronome({ timerDelayMs: 80 });

  metronome.start();
  await advanceBeats(1101);

  expect(Math.abs(beatTimes[1100] - 600_080)).toBeLessThanOrEqual(1);
});

it('resumes at the normal interval after its timers were frozen', async () => {
  const { advanceBeats, beatTimes, clock, metronome, phone } = await createMetronome();
  metronome.start();

  await phone.setForeground(false);
  await clock.advance(20_000);
  await phone.setForeground(true);
  await advanceBeats(2);

  expect(beatTimes).toEqual([0, 20_000, 20_546, 21_091]);
});

it.each([-3_600_000, 3_600_000])(
  'keeps its rate when the system time changes by %i ms',
  async (offsetMs) => {
    const { beatTimes, clock, metronome, phone } = await createMetronome();
    metronome.start();

    phone.device.clockOffsetMs = offsetMs;
    await clock.advance(59_999);

    expect(beatTimes).toHaveLength(110);
  },
);

it('ignores start while it is running', async () => {
  const { advanceBeats, beatTimes, metronome } = await createMetronome();

  metronome.start();
  metronome.start();
  await advanceBeats(1);

  expect(beatTimes).toEqual([0, 546]);
});

it('plays no beat after stop', async () => {
  const { advanceBeats, beatTimes, metronome } = await createMetronome();
  metronome.start();

  metronome.stop();
  await advanceBeats(5);

  expect(beatTimes).toEqual([0]);
});

it('counts from 1 after a restart', async () => {
  const { advanceBeats, metronome } = await createMetronome();
  metronome.start();
  await advanceBeats(5);

  metronome.stop();
  metronome.start();

  expect(metronome.state.getState().compressionCount).toBe(1);
});

it('plays only haptics while muted', async () => {
  const { advanceBeats, beatTimes, metronome, phone } = await createMetronome();

  metronome.setMuted(true);
  metronome.start();
  await advanceBeats(1);

  expect(beatTimes).toEqual([]);
  expect(phone.device.playedHaptics).toEqual(['heavy', 'heavy']);
});

describe('with breaths', () => {
  async function startWithBreaths() {
    const fixture = await createMetronome();
    fixture.metronome.setMode('withBreaths');
    fixture.metronome.start();
    return fixture;
  }

  it('pauses after 30 compressions', async () => {
    const { advanceBeats, beatTimes, metronome } = await startWithBreaths();

    await advanceBeats(37);

    expect(beatTimes).toHaveLength(30);
    expect(metronome.state.getState().phase).toBe('breaths');
  });

  it('starts the next cycle 4.9 s after the last compression', async () => {
    const { advanceBeats, beatTimes, metronome } = await startWithBreaths();

    await advanceBeats(38);

    expect(beatTimes[30] - beatTimes[29]).toBe(4909);
    expect(metronome.state.getState()).toMatchObject({
      phase: 'compressions',
      compressionCount: 1,
    });
  });

  it('ends the pause on the next beat after a switch to continuous', async () => {
    const { advanceBeats, beatTimes, metronome } = await startWithBreaths();
    await advanceBeats(31);

    metronome.setMode('continuous');
    await advanceBeats(1);

    expect(beatTimes).toHaveLength(31);
  });

  it('keeps the count when the current mode is selected again', async () => {
    const { advanceBeats, metronome } = await startWithBreaths();
    await advanceBeats(9);

    metronome.setMode('withBreaths');
    await advanceBeats(1);

    expect(metronome.state.getState().compressionCount).toBe(11);
  });
});

import { createEnvironment } from '@test/fakes/environment';
import { pressButton, pressControl } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

async function renderOfflineAndSignedOut(path: string) {
  const { clock, createPhone } = createEnvironment();
  const phone = await createPhone({ behaviors: { request: 'fail' } });
  await renderApp(phone, path);
  return { clock, device: phone.device };
}

describe('first aid', () => {
  it('names its basis and says that no clinician has reviewed it', async () => {
    await renderOfflineAndSignedOut('/first-aid');

    expect(
      screen.getByText(/European Resuscitation Council.*No clinician has reviewed/),
    ).toBeVisible();
  });

  it.each(['/first-aid', '/first-aid/choking', '/metronome'])(
    'gives the dispatcher priority on %s',
    async (path) => {
      await renderOfflineAndSignedOut(path);

      expect(screen.getByText('The dispatcher’s instructions come first.')).toBeVisible();
    },
  );

  it.each([
    [
      'adult-cpr',
      [
        /Look for danger/,
        /on speaker/,
        /Gasping.*drowning, give 5 breaths/,
        /lower half of the breastbone/,
        /5–6\scm/,
        /2 breaths after every 30/,
      ],
    ],
    [
      'child-cpr',
      [
        /Look for danger/,
        /on speaker/,
        /Gasping/,
        /5 breaths first/,
        /a third.*100–120/,
        /15 compressions to 2/,
      ],
    ],
    [
      'infant-cpr',
      [
        /Look for danger/,
        /on speaker/,
        /Gasping/,
        /5 breaths first/,
        /two thumbs/,
        /30 compressions, 2 breaths/,
      ],
    ],
    [
      'defibrillator',
      [
        /Anyone may use/,
        /right collarbone.*left armpit/,
        /under 25\skg/,
        /Hands off/,
        /Resume CPR at once/,
      ],
    ],
    [
      'choking',
      [
        /Encourage coughing/,
        /abdominal thrusts. Never give those to an infant/,
        /5 abdominal thrusts/,
        /No blind finger sweeps/,
        /Start CPR/,
      ],
    ],
    [
      'infant-choking',
      [/5 back blows/, /Never press on the abdomen/, /No blind finger sweeps/, /Start CPR/],
    ],
    ['bleeding', [/Press firmly/, /5–7\scm above the wound, not on a joint/, /leave it on/]],
    [
      'recovery-position',
      [
        /breathe normally and are not injured/,
        /Near arm/,
        /Far hand/,
        /far knee/,
        /towards you/,
        /Keep checking the breathing/,
      ],
    ],
  ])('shows the steps of %s in order', async (topic, expectedTexts) => {
    await renderOfflineAndSignedOut(`/first-aid/${topic}`);

    for (const [index, expectedText] of expectedTexts.entries()) {
      if (index > 0) fireEvent.press(screen.getByText('Next'));
      expect(screen.getByText(expectedText)).toBeVisible();
    }
    expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
  });

  it('opens CPR at its first step from the last step of choking', async () => {
    await renderOfflineAndSignedOut('/first-aid/choking');
    for (let step = 1; step < 5; step += 1) await pressButton('Next');

    await pressButton(/^CPR for a child/);

    expect(screen.getByRole('heading', { name: 'CPR for a child' })).toBeVisible();
    expect(screen.getByLabelText('Step 1 of 6')).toBeVisible();
  });

  it('offers only infant CPR at the last step of a choking infant', async () => {
    await renderOfflineAndSignedOut('/first-aid/infant-choking');

    for (let step = 1; step < 4; step += 1) await pressButton('Next');

    expect(screen.getByRole('button', { name: /^CPR for/ })).toHaveTextContent('CPR for an infant');
  });

  it('leads from an unknown topic to the list', async () => {
    await renderOfflineAndSignedOut('/first-aid/unknown');

    await pressButton('Show all guides');

    expect(screen.getByRole('button', { name: /^CPR for an adult/ })).toBeVisible();
  });
});

describe('the metronome', () => {
  it.each([
    ['/first-aid', 'Continuous'],
    ['/first-aid/adult-cpr', 'Continuous'],
    ['/first-aid/child-cpr', '30:2'],
    ['/first-aid/infant-cpr', '30:2'],
  ])('opens from %s with %s selected', async (path, expectedMode) => {
    await renderOfflineAndSignedOut(path);

    await pressButton('CPR metronome');

    expect(screen.getByRole('radio', { name: expectedMode })).toBeChecked();
  });

  it.each([
    { elapsedMs: 6_100, expectedText: '12' },
    { elapsedMs: 17_000, expectedText: 'Give 2 breaths' },
  ])('shows "$expectedText" after $elapsedMs ms of 30:2', async ({ elapsedMs, expectedText }) => {
    const { clock } = await renderOfflineAndSignedOut('/metronome');
    await pressControl('radio', '30:2');

    await pressButton('Start');
    await act(() => clock.advance(elapsedMs));

    expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it.each(['Stop', 'Turn sound off', 'Back'])(
    'plays no further sound after "%s"',
    async (label) => {
      const { clock, device } = await renderOfflineAndSignedOut('/metronome');
      await pressButton('Start');

      await pressButton(label);
      await act(() => clock.advance(5_000));

      expect(device.playedSounds).toEqual(['metronomeBeat']);
    },
  );

  it('stops when another screen covers it', async () => {
    const { clock, device } = await renderOfflineAndSignedOut('/metronome');
    await pressButton('Start');

    await act(async () => router.push('/instructions'));
    await act(() => clock.advance(5_000));

    expect(device.playedSounds).toEqual(['metronomeBeat']);
  });

  it('keeps the screen awake until it is closed', async () => {
    const { device } = await renderOfflineAndSignedOut('/metronome');
    expect(device.screenLockCount).toBe(1);

    await pressButton('Back');

    expect(device.screenLockCount).toBe(0);
  });
});

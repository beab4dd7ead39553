import { createEnvironment } from '@test/fakes/environment';
import { TOKYO } from '@test/fixtures/positions';
import { renderApp } from '@test/screens/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

it('opens on the Home tab when signed in', async () => {
  await renderApp(await createEnvironment().createSignedInPhone());

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('leads from an unknown link to Home', async () => {
  await renderApp(await createEnvironment().createSignedInPhone(), '/no-such-screen');

  expect(screen.getByRole('button', { name: /^Emergency/ })).toBeOnTheScreen();
});

it("follows the phone's language", async () => {
  await renderApp(await createEnvironment().createSignedInPhone({ languageTags: ['de-AT'] }));

  expect(screen.getByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});

it('offers the local emergency call before sign-in', async () => {
  const phone = await createEnvironment().createPhone({ position: TOKYO });
  await renderApp(phone);

  fireEvent.press(screen.getByRole('button', { name: 'Call 119' }));

  expect(phone.device.dialedNumbers).toEqual(['119']);
});

describe('after a screen has crashed', () => {
  // React reports a caught render error on the console.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it.each([
    [false, '112'],
    [true, '+493023125042'],
  ])('an alert with isTest %s can still call %s', async (isTest, expectedNumber) => {
    const { clock, createSignedInPhone } = createEnvironment();
    const phone = await createSignedInPhone({
      profile: { testNumber: '+493023125042' },
      services: {
        keepScreenAwake() {
          throw new Error('Injected failure.');
        },
      },
    });
    phone.runtime.alert.raiseAlert({ isTest });
    await clock.advance(0);
    await renderApp(phone);

    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: `Call ${expectedNumber}` })),
    );

    expect(screen.getByText('Nearhand ran into a problem')).toBeOnTheScreen();
    expect(phone.device.dialedNumbers).toEqual([expectedNumber, expectedNumber]);
  });
});

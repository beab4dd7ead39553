import { HOUR_MS } from '@nearhand/domain/duration';
import { createEnvironment } from '@test/fakes/environment';
import { TOKYO, VIENNA } from '@test/fixtures/positions';
import { renderApp } from '@test/screens/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openHome(options = {}) {
  const environment = createEnvironment();
  const phone = await environment.createSignedInPhone(options);
  await renderApp(phone);
  await act(() => environment.clock.advance(0));
  return { ...environment, phone };
}

const getHoldButton = () => screen.getByRole('button', { name: /Hold for 2 seconds/ });

it('shows the number that the button will dial', async () => {
  await openHome({ position: TOKYO });

  expect(getHoldButton()).toHaveTextContent(/Calls 119/);
});

it('raises the alert after a hold of 2 s', async () => {
  const { clock, phone } = await openHome();

  fireEvent(getHoldButton(), 'pressIn');
  await act(() => clock.advance(2000));

  expect(screen.getByRole('heading', { name: 'Alert in progress' })).toBeOnTheScreen();
  expect(phone.device.dialedNumbers).toEqual(['112']);
});

it('drops a hold when the app leaves the foreground', async () => {
  const { clock, phone } = await openHome();
  fireEvent(getHoldButton(), 'pressIn');

  await act(() => phone.setForeground(false));
  await act(() => clock.advance(5000));
  await act(() => phone.setForeground(true));

  expect(phone.device.dialedNumbers).toEqual([]);
});

it.each(['accessibilityTap', 'accessibilityAction'])(
  'asks for confirmation instead of a hold on %s',
  async (eventName) => {
    const { clock, phone } = await openHome();
    fireEvent(getHoldButton(), eventName, { nativeEvent: { actionName: 'activate' } });
    expect(phone.device.dialedNumbers).toEqual([]);

    fireEvent.press(screen.getByRole('button', { name: 'Call 112' }));
    await act(() => clock.advance(0));

    expect(phone.device.dialedNumbers).toEqual(['112']);
  },
);

describe('test mode', () => {
  async function openTestMode() {
    const setup = await openHome();
    fireEvent.press(screen.getByRole('radio', { name: 'Test' }));
    return setup;
  }

  it('shows its banner', async () => {
    await openTestMode();

    expect(screen.getByText('TEST MODE')).toBeOnTheScreen();
  });

  it('blocks the hold without a test number', async () => {
    const { clock, phone } = await openTestMode();

    fireEvent(getHoldButton(), 'pressIn');
    await act(() => clock.advance(5000));

    expect(screen.getByText('Set a test number in Settings')).toBeOnTheScreen();
    expect(phone.device.dialedNumbers).toEqual([]);
  });

  it('leads back to Real after an hour away', async () => {
    const { clock, phone } = await openTestMode();
    await act(() => phone.setForeground(false));
    await act(() => clock.advance(HOUR_MS));
    await act(() => phone.setForeground(true));

    fireEvent.press(screen.getByRole('button', { name: 'Back to Real' }));
    await act(() => clock.advance(0));

    expect(getHoldButton()).toHaveTextContent(/Calls 112/);
  });
});

describe('the notice', () => {
  it('warns when no country is known', async () => {
    await openHome({ position: null, region: null });

    expect(screen.getByText(/cannot tell which country you are in/)).toBeOnTheScreen();
  });

  it('says when the override disagrees with the position', async () => {
    await openHome({ position: VIENNA, profile: { countryOverride: 'US' } });

    expect(screen.getByText('Your position is in another country: Austria')).toBeOnTheScreen();
  });

  describe('for a denied location permission', () => {
    const openDeniedHome = () =>
      openHome({
        locationAccess: { foreground: 'denied', isPrecise: true, areServicesEnabled: true },
      });

    it('links to system settings', async () => {
      const { phone } = await openDeniedHome();

      fireEvent.press(screen.getByRole('button', { name: 'Open system settings' }));

      expect(phone.device.openedSettingsPages).toEqual(['app']);
    });

    it('goes when the permission is granted', async () => {
      const { phone } = await openDeniedHome();
      await act(() => phone.setForeground(false));
      phone.device.locationAccess.foreground = 'granted';

      await act(() => phone.setForeground(true));

      expect(screen.queryByText('Location is not allowed')).toBeNull();
    });
  });
});

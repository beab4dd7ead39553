import { HOUR_MS, SECOND_MS } from '@nearhand/domain/duration';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  createNativePhone,
  createSignedInNativePhone,
  type NativePhoneOptions,
} from './harness/native-phone';
import { system } from './harness/system';
import { startTouch } from './harness/touch';

const MUNICH = { lat: 48.137, lon: 11.575 };

async function openHome(options?: NativePhoneOptions) {
  const phone = await createSignedInNativePhone(options);
  await renderApp(phone);
  await advanceTime(phone, 0);
  return phone;
}

const advanceTime = (phone, durationMs: number) => act(() => phone.clock.advance(durationMs));
const getEmergencyButton = () => screen.getByRole('button', { name: /^(Emergency|Notruf)\./ });

async function holdButton(phone, durationMs = 2 * SECOND_MS) {
  const touch = await startTouch(getEmergencyButton());
  await advanceTime(phone, durationMs);
  await touch.release();
}

describe('dialer', () => {
  it('opens although canOpenURL says no', async () => {
    const phone = await openHome();
    expect(await Linking.canOpenURL('tel:112')).toBe(false);

    await holdButton(phone);

    expect(system.openedUrls).toEqual(['tel:112']);
  });

  it.each([
    ['rejects', 'fail'],
    ['never settles', 'hang'],
  ] as const)(
    'continues the alert with the number and Call again when openURL %s',
    async (_, dialer) => {
      const phone = await openHome({ behaviors: { dialer } });

      await holdButton(phone);
      await advanceTime(phone, 5 * SECOND_MS);
      await pressButton('Call again');

      expect(phone.server.getIncidents()).toMatchObject([{ status: 'active' }]);
      expect(screen.getByText(/^\W?112\W?$/)).toBeOnTheScreen();
      expect(system.openedUrls).toEqual(['tel:112', 'tel:112']);
    },
  );
});

describe('position', () => {
  it('dials within 2 s and texts "location unavailable" when both position calls hang', async () => {
    const phone = await openHome({ behaviors: { currentFix: 'hang', lastKnownFix: 'hang' } });

    await holdButton(phone);
    await advanceTime(phone, 2 * SECOND_MS);
    expect(system.openedUrls).toEqual(['tel:112']);

    await advanceTime(phone, 15 * SECOND_MS);
    expect(phone.device.composedMessages).toEqual([
      { to: '112', body: expect.stringContaining('location unavailable') },
    ]);
  });

  it('neither gives out nor alerts at a cached fix that is 6 hours old, in another city', async () => {
    const phone = await createSignedInNativePhone({ behaviors: { currentFix: 'hang' } });
    const timestamp = phone.clock.now() - 6 * HOUR_MS;
    phone.device.lastKnownFix = { ...MUNICH, accuracyM: 10, timestamp };
    await renderApp(phone);

    await holdButton(phone);
    await advanceTime(phone, 30 * SECOND_MS);

    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
    expect(JSON.stringify([phone.device.requests, phone.device.composedMessages])).not.toContain(
      '48.13',
    );
    expect(phone.server.getIncidents()).toEqual([]);
  });

  it('dials with no dialog and no 0,0 when permission is granted but location services are off', async () => {
    const phone = await openHome({
      locationAccess: {
        foreground: 'granted',
        background: 'granted',
        isPrecise: true,
        areServicesEnabled: false,
      },
    });

    await holdButton(phone);
    await advanceTime(phone, 2 * SECOND_MS);

    expect(system.openedUrls).toEqual(['tel:112']);
    expect(system.shownDialogs).toEqual([]);
    expect(phone.server.getIncidents()).toEqual([]);
    expect(screen.getByText(/Location services are off/)).toBeOnTheScreen();
  });
});

describe('message', () => {
  it('claims neither sent nor failed when the composer answers unknown', async () => {
    const phone = await openHome({ hasSmsGateway: false, composerResult: 'unknown' });
    await holdButton(phone);
    await advanceTime(phone, 10 * SECOND_MS);

    system.closeComposer();
    await advanceTime(phone, 10 * SECOND_MS);

    expect(screen.getByText('Text opened in your messages app')).toBeOnTheScreen();
    expect(screen.queryByText(/Text sent|failed/)).toBeNull();
    expect(phone.server.getIncidents()).toMatchObject([{ smsStatus: 'pending' }]);
  });

  it('opens one composer when Retry is tapped twice', async () => {
    const phone = await openHome({ hasSmsGateway: false, behaviors: { composer: 'fail' } });
    await holdButton(phone);
    await advanceTime(phone, 10 * SECOND_MS);
    phone.device.behaviors.composer = 'succeed';
    const retryButton = screen.getByRole('button', { name: 'Retry' });

    await act(async () => {
      fireEvent.press(retryButton);
      fireEvent.press(retryButton);
    });
    await advanceTime(phone, 10 * SECOND_MS);

    expect(phone.device.composedMessages).toHaveLength(1);
  });

  it('opens the composer only after the return from the dialer', async () => {
    const phone = await openHome({ hasSmsGateway: false });
    await holdButton(phone);

    await act(() => phone.setForeground(false));
    await advanceTime(phone, 60 * SECOND_MS);
    expect(phone.device.composedMessages).toHaveLength(0);

    await act(() => phone.setForeground(true));
    await advanceTime(phone, 10 * SECOND_MS);
    expect(phone.device.composedMessages).toHaveLength(1);
  });

  it('writes 52.52, 13.405 with decimal points in German, and a map link without a comma', async () => {
    const phone = await openHome({ hasSmsGateway: false, languageTags: ['de-DE'] });

    await holdButton(phone);
    await advanceTime(phone, 10 * SECOND_MS);

    const [{ body }] = phone.device.composedMessages;
    expect(body).toContain('52.52000, 13.40500');
    expect(body.split(' ').at(-1)).toBe('https://osm.org/?mlat=52.52000&mlon=13.40500');
    expect(screen.getByText(/52\.52000, 13\.40500/)).toBeOnTheScreen();
  });
});

describe('hold', () => {
  it('raises one alert when a 2 s hold drifts 25 points', async () => {
    const phone = await openHome();

    const touch = await startTouch(getEmergencyButton());
    await advanceTime(phone, SECOND_MS);
    await touch.moveBy(25);
    await advanceTime(phone, SECOND_MS);
    await touch.release();
    await advanceTime(phone, 5 * SECOND_MS);

    expect(system.openedUrls).toEqual(['tel:112']);
    expect(phone.server.getIncidents()).toHaveLength(1);
  });

  it('raises no alert when the hold ends at 1.9 s', async () => {
    const phone = await openHome();

    await holdButton(phone, 1900);
    await advanceTime(phone, 5 * SECOND_MS);

    expect(system.openedUrls).toEqual([]);
    expect(phone.server.getIncidents()).toEqual([]);
  });

  it('raises no alert when the finger slides far off the button', async () => {
    const phone = await openHome();

    const touch = await startTouch(getEmergencyButton());
    await advanceTime(phone, SECOND_MS);
    await touch.moveBy(200);
    await advanceTime(phone, 5 * SECOND_MS);

    expect(system.openedUrls).toEqual([]);
  });
});

it('makes no second incident when the upload times out after the server stored it', async () => {
  const phone = await openHome();
  phone.device.behaviors.response = 'hang';
  await holdButton(phone);
  expect(phone.server.getIncidents()).toHaveLength(1);

  phone.device.behaviors.response = 'succeed';
  await advanceTime(phone, 30 * SECOND_MS);

  const uploads = phone.device.requests.filter(({ path }) => path === '/incidents');
  expect(uploads.map(({ body }) => body.id)).toEqual(
    Array(2).fill(phone.server.getIncidents()[0].id),
  );
  expect(phone.server.getIncidents()).toHaveLength(1);
});

it.each(['123456', '123 456'])(
  'fills all six cells when the code "%s" is pasted',
  async (pastedText) => {
    const phone = await createNativePhone();
    phone.runtime.preferences.updatePreferences({ hasFinishedOnboarding: true });
    await renderApp(phone);
    fireEvent.changeText(screen.getByLabelText('E-mail address'), 'alex@example.org');
    await pressButton('Send code');
    const [firstCell] = await screen.findAllByLabelText('Code digit');
    // Keeps the screen on the code, which submits itself.
    phone.device.behaviors.request = 'hang';

    await act(async () => fireEvent.changeText(firstCell, pastedText));

    const digits = screen.getAllByLabelText('Code digit').map((cell) => cell.props.value);
    expect(digits).toEqual(['1', '2', '3', '4', '5', '6']);
  },
);

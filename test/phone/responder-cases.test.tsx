import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@nearhand/domain/duration';
import { formatCoordinates, formatDegrees } from '@nearhand/domain/geo';
import { BERLIN, offsetFromBerlin } from '@test/fixtures/positions';
import { pressButton } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, screen } from '@testing-library/react-native';

import { deliverPush, tapNotification } from './harness/fake-notifications';
import { createSignedInNativePhone, type NativePhoneOptions } from './harness/native-phone';
import { system } from './harness/system';

const SCENE = offsetFromBerlin(1000);
const DRAWN_MAP_LABEL = /^Map: the scene is .* to the south-west/;

/** A responder in Berlin whose phone has measured its position once. */
async function createResponder(options?: NativePhoneOptions) {
  const profile = { isResponder: true, responderCountry: 'DE', pushEndpoint: 'endpoint' };
  const phone = await createSignedInNativePhone({ ...options, profile });
  await phone.runtime.position.refreshFix();
  return phone;
}

/** Raises another user's alert. Resolves with the payload that the server pushes to the responder. */
async function raiseAlert({ server, clock }, position = SCENE) {
  const incident = { id: randomUUID(), isTest: false, ...position, accuracyM: 10, country: 'DE' };
  await server.createUser({ firstName: 'Robin' }).request('POST', '/incidents', incident);
  await clock.advance(0);
  return server.pushes.at(-1).payload;
}

/** Kills the app, raises an alert, and starts the app headless for its push after `delayMs`. */
async function wakeByPush(phone, { delayMs = 0 } = {}) {
  phone.kill();
  const payload = await raiseAlert(phone);
  await phone.clock.advance(delayMs);
  await phone.launch({ isHeadless: true });
  void deliverPush(payload);
  await phone.clock.advance(0);
  return payload;
}

const listNotifiedIds = () =>
  system.presentedNotifications.map(({ request }) => request.identifier);

describe('pushes', () => {
  it('shows one notification and sends no request for pushes from 1 km and 8 km with nothing rendered', async () => {
    const phone = await createResponder();
    phone.kill();
    const nearPush = await raiseAlert(phone);
    const farPush = await raiseAlert(phone, offsetFromBerlin(8000));
    await phone.clock.advance(MINUTE_MS);
    phone.device.requests.length = 0;

    await phone.launch({ isHeadless: true });
    await deliverPush(farPush);
    await deliverPush(nearPush);
    expect(listNotifiedIds()).toEqual([nearPush.incidentId]);

    await phone.clock.advance(MINUTE_MS);
    expect(phone.device.requests).toEqual([]);
  });

  it('matches against the stored fix when the background task gets no fresh one', async () => {
    const phone = await createResponder();
    phone.device.locationAccess.background = 'denied';

    const { incidentId } = await wakeByPush(phone, { delayMs: MINUTE_MS });

    expect(listNotifiedIds()).toEqual([incidentId]);
  });

  it('shows the request and stays signed in when a push arrives while the keychain is locked', async () => {
    const phone = await createResponder();
    system.isLocked = true;

    const { incidentId } = await wakeByPush(phone);
    expect(listNotifiedIds()).toEqual([incidentId]);

    system.isLocked = false;
    await phone.setForeground(true);
    expect(phone.runtime.session.getProfile()).toMatchObject({ firstName: 'Alex' });
  });

  it('shows the request on opening when a push arrived before the first unlock', async () => {
    const phone = await createResponder();
    phone.device.behaviors.keychain = 'fail';
    const { incidentId } = await wakeByPush(phone);

    phone.device.behaviors.keychain = 'succeed';
    await phone.setForeground(true);

    expect(listNotifiedIds()).toEqual([incidentId]);
  });

  it('alerts once for an alert by listener, task and stream, then again after Decline and a restart', async () => {
    const phone = await createResponder();
    const payload = await raiseAlert(phone);
    await deliverPush(payload);

    phone.runtime.responder.declineOffer(payload.incidentId);
    await deliverPush(payload);
    await phone.launch();
    await deliverPush(payload);

    expect(listNotifiedIds()).toEqual([payload.incidentId]);
  });

  it('offers nothing to accept for a push that arrives 11 minutes late', async () => {
    const phone = await createResponder();

    await wakeByPush(phone, { delayMs: 11 * MINUTE_MS });

    expect(listNotifiedIds()).toEqual([]);
    expect(phone.runtime.responder.state.getState().offers).toEqual([]);
  });

  it('shows a punctual push on a phone whose clock is 15 minutes fast', async () => {
    const phone = await createResponder({ clockOffsetMs: 15 * MINUTE_MS });

    const { incidentId } = await wakeByPush(phone);

    expect([...system.visibleNotificationIds]).toEqual([incidentId]);
  });

  it('clears the notification when the end arrives in a later headless start', async () => {
    const phone = await createResponder();
    const { incidentId } = await wakeByPush(phone);
    await phone.launch({ isHeadless: true });
    expect(system.visibleNotificationIds.size).toBe(1);

    await deliverPush({ kind: 'ended', incidentId, status: 'cancelled' });

    expect(system.visibleNotificationIds.size).toBe(0);
  });

  it('opens the request from a tap that starts the app', async () => {
    const phone = await createResponder();
    await wakeByPush(phone);

    tapNotification(system.presentedNotifications[0]);
    await phone.launch();
    await renderApp(phone);

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });
});

describe('map', () => {
  async function acceptRequest(options?: NativePhoneOptions) {
    const phone = await createResponder(options);
    const { incidentId } = await raiseAlert(phone);
    await renderApp(phone, `/request/${incidentId}`);
    await pressButton('Accept');
    return phone;
  }

  it('shows the drawn route, coordinates and maps button, with no Mapbox call, without a token', async () => {
    await acceptRequest({ mapboxToken: null });

    await pressButton('Maps app');

    expect(screen.getByLabelText(DRAWN_MAP_LABEL)).toBeOnTheScreen();
    expect(screen.getByText(formatCoordinates(SCENE), { exact: false })).toBeOnTheScreen();
    expect(system.openedUrls).toEqual([expect.stringContaining(formatDegrees(SCENE.lat))]);
    expect(system.mapboxCalls).toEqual([]);
  });

  it('sets the token, then turns telemetry off, then mounts the map', async () => {
    await acceptRequest({ mapboxToken: 'pk.example' });

    expect(system.mapboxCalls).toEqual([
      'setAccessToken(pk.example)',
      'setTelemetryEnabled(false)',
      'mount',
    ]);
  });

  it('passes the route to Mapbox as [lon, lat]', async () => {
    await acceptRequest({ mapboxToken: 'pk.example' });

    expect(screen.UNSAFE_getByType('ShapeSource').props.shape.coordinates).toEqual([
      [BERLIN.lon, BERLIN.lat],
      [SCENE.lon, SCENE.lat],
    ]);
  });

  it('falls back on the drawn route when Mapbox reports neither a load nor an error', async () => {
    const phone = await acceptRequest({ mapboxToken: 'pk.example' });

    await act(() => phone.clock.advance(MINUTE_MS));

    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
    expect(screen.getByLabelText(DRAWN_MAP_LABEL)).toBeOnTheScreen();
  });
});

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { OFFER_TTL_MS } from '@nearhand/domain/limits';
import { createResponderScenario } from '@test/fakes/responder-scenario';
import { offsetFromBerlin } from '@test/fixtures/positions';
import { pressButton, pressControl } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, screen } from '@testing-library/react-native';

const queryRealRequest = () => screen.queryByRole('heading', { name: 'Emergency near you' });

describe('the request screen', () => {
  it('opens with the distance, the age and the safety reminder', async () => {
    const { phone, raiseIncident } = await createResponderScenario();
    await renderApp(phone);

    await act(() => raiseIncident({ delayMs: 2 * MINUTE_MS }));

    expect(queryRealRequest()).toBeOnTheScreen();
    expect(screen.getByText('1 km')).toBeOnTheScreen();
    expect(screen.getByText('Raised 2 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Your safety comes first')).toBeOnTheScreen();
  });

  it('gives the age of an old fix', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario({ position: null });
    phone.device.lastKnownFix = {
      ...offsetFromBerlin(1000),
      accuracyM: 20,
      timestamp: clock.now() - 3 * HOUR_MS,
    };
    await raiseIncident();

    await renderApp(phone);

    expect(screen.getByText('Measured from where you were 3 hours ago.')).toBeOnTheScreen();
  });

  it('marks a test alarm', async () => {
    const { phone, raiseIncident } = await createResponderScenario();
    await raiseIncident({ isTest: true });

    await renderApp(phone);

    expect(screen.getByText('Test')).toBeOnTheScreen();
    expect(screen.getByText('This is a drill. Nobody is in danger.')).toBeOnTheScreen();
  });

  it('shows a real request as real in test mode', async () => {
    const { phone, raiseIncident } = await createResponderScenario();
    phone.runtime.mode.switchMode('test');
    await raiseIncident({ isTest: true });
    await renderApp(phone);

    await act(() => raiseIncident());

    expect(queryRealRequest()).toBeOnTheScreen();
    expect(screen.queryByText(/test/i)).toBeNull();
  });

  it('returns to Home on Decline', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    await raiseIncident();
    await renderApp(phone);
    await act(() => clock.advance(SECOND_MS));

    await pressButton('Decline');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('offers nothing to accept once the request has expired', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    await raiseIncident();
    await renderApp(phone);

    await act(() => clock.advance(OFFER_TTL_MS));

    expect(screen.getByText('This request has expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  it('disables Accept during another acceptance', async () => {
    const { phone, raiseIncident, acceptIncident } = await createResponderScenario();
    await acceptIncident();
    await raiseIncident();
    await renderApp(phone);

    await pressButton('Also waiting: an emergency');

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });
});

describe('routing', () => {
  it('keeps the first of two requests on screen and links to the second', async () => {
    const { phone, raiseIncident } = await createResponderScenario();
    await renderApp(phone);
    await act(() => raiseIncident());
    await act(() => raiseIncident(offsetFromBerlin(3000)));
    expect(screen.getByText('1 km')).toBeOnTheScreen();

    await pressButton('Also waiting: an emergency');

    expect(screen.getByText('2 km')).toBeOnTheScreen();
  });

  it('opens the second request when the first is declined', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    await raiseIncident();
    await raiseIncident(offsetFromBerlin(3000));
    await renderApp(phone);
    await act(() => clock.advance(SECOND_MS));

    await pressButton('Decline');

    expect(screen.getByText('2 km')).toBeOnTheScreen();
  });

  it('opens a real request over a drill', async () => {
    const { phone, raiseIncident, acceptIncident } = await createResponderScenario();
    await acceptIncident({ isTest: true });
    await renderApp(phone);

    await act(() => raiseIncident());

    expect(queryRealRequest()).toBeOnTheScreen();
  });

  it("covers the user's own alert only after a tap on the notification", async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    phone.runtime.alert.raiseAlert({ isTest: false });
    await clock.advance(MINUTE_MS);
    await renderApp(phone);

    const { id } = await act(() => raiseIncident());
    expect(queryRealRequest()).toBeNull();
    await act(() => phone.tapNotification({ screen: 'request', incidentId: id }));
    expect(queryRealRequest()).toBeOnTheScreen();
  });

  it('opens the tapped one of two requests from a cold start', async () => {
    const { phone, raiseIncident } = await createResponderScenario();
    await raiseIncident();
    const { id } = await raiseIncident(offsetFromBerlin(3000));
    await phone.launch({ launchTarget: { screen: 'request', incidentId: id } });

    await renderApp(phone);

    expect(screen.getByText('2 km')).toBeOnTheScreen();
  });

  it("opens the user's own alert from its notification", async () => {
    const { clock, phone } = await createResponderScenario();
    phone.runtime.alert.raiseAlert({ isTest: false });
    await clock.advance(MINUTE_MS);
    await renderApp(phone, '/first-aid');

    await act(() => phone.tapNotification({ screen: 'alert' }));

    expect(screen.getByRole('button', { name: /Call again/ })).toBeOnTheScreen();
  });

  it('does not cover first-aid guidance with a stand-down', async () => {
    const { phone, acceptIncident } = await createResponderScenario();
    const incident = await acceptIncident();
    await renderApp(phone);
    await pressButton('First aid');

    await act(() => incident.endIncident('close'));
    expect(screen.queryByText('You can stand down')).toBeNull();
    await pressButton('Back');
    expect(screen.getByText('You can stand down')).toBeOnTheScreen();
  });
});

describe('the responder card', () => {
  it('says that alerts need the open app when there is no push gateway', async () => {
    const { phone } = await createResponderScenario({ profile: { isResponder: false } });
    await renderApp(phone);

    await pressControl('switch', /Volunteer as a first aider/);

    expect(
      await screen.findByText('Alerts reach you only while Nearhand is open'),
    ).toBeOnTheScreen();
  });

  it('shows a failed switch in place', async () => {
    const { phone } = await createResponderScenario({ profile: { isResponder: false } });
    await phone.setOnline(false);
    await renderApp(phone);

    await pressControl('switch', /Volunteer as a first aider/);

    expect(await screen.findByText(/cannot reach its server/)).toBeOnTheScreen();
  });

  it('removes a problem once its remedy has worked', async () => {
    const { phone } = await createResponderScenario({
      notificationAccess: { permission: 'undetermined', bypassesDoNotDisturb: null },
    });
    await renderApp(phone);
    await pressButton(/Alerts reach you/);

    await pressButton('Allow');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('plays the alarm', async () => {
    const { phone } = await createResponderScenario();
    await renderApp(phone);
    await pressButton(/Alerts reach you/);

    await pressButton('Play the alarm');

    expect(phone.device.playedSounds).toEqual(['realAlert']);
  });

  it('pauses requests for the chosen time', async () => {
    const { clock, phone } = await createResponderScenario();
    await renderApp(phone);
    await pressButton(/Alerts reach you/);

    await pressButton('4 hours');

    expect(phone.runtime.responder.quietTime.state.getState().pausedUntil).toBe(
      clock.now() + 4 * HOUR_MS,
    );
  });
});

it('sets quiet hours in Settings', async () => {
  const { phone } = await createResponderScenario();
  await renderApp(phone, '/settings');
  await pressButton(/Quiet hours/);

  await pressControl('switch', 'Quiet hours every day');
  await pressButton('Start later');
  await pressButton('Close');

  expect(screen.getByText(/^22:30 to 0?7:00$/)).toBeOnTheScreen();
});

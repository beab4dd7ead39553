import { SECOND_MS } from '@nearhand/domain/duration';
import { createResponderScenario } from '@test/fakes/responder-scenario';
import { BERLIN, offsetFromBerlin } from '@test/fixtures/positions';
import { pressButton, pressControl } from '@test/screens/actions';
import { renderApp } from '@test/screens/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

const queryRealRequest = () => screen.queryByRole('heading', { name: 'Emergency near you' });
const queryOwnAlert = () => screen.queryByRole('heading', { name: 'Alert in progress' });

describe('the composer', () => {
  /** The gateway has failed, so the composer is due 2 s after the call. */
  async function openAlertWithPendingComposer() {
    const { clock, server, phone } = await createResponderScenario();
    server.setSmsGatewayFailing(true);
    phone.runtime.alert.raiseAlert({ isTest: false });
    await clock.advance(0);
    await renderApp(phone);
    return { clock, phone };
  }

  it.each([
    ['First aid', 'Back'],
    ['Add a note', 'Close'],
    ['Cancel alert', 'Close'],
  ])('waits from "%s" until "%s"', async (openLabel, closeLabel) => {
    const { clock, phone } = await openAlertWithPendingComposer();

    await pressButton(openLabel);
    await act(() => clock.advance(4 * SECOND_MS));
    expect(phone.device.composedMessages).toEqual([]);

    await pressButton(closeLabel);
    await act(() => clock.advance(SECOND_MS));
    expect(phone.device.composedMessages).toHaveLength(1);
  });
});

describe('a real request', () => {
  it('does not interrupt the hold', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    await renderApp(phone);
    fireEvent(screen.getByRole('button', { name: /^Emergency/ }), 'pressIn');

    await act(() => raiseIncident());
    expect(queryRealRequest()).toBeNull();

    await act(() => clock.advance(2 * SECOND_MS));
    expect(queryOwnAlert()).toBeOnTheScreen();
  });

  it("opens over the user's own test alarm", async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario({
      profile: { testNumber: '+493023125042' },
    });
    phone.runtime.alert.raiseAlert({ isTest: true });
    await clock.advance(0);
    await renderApp(phone);

    await act(() => raiseIncident());

    expect(queryRealRequest()).toBeOnTheScreen();
  });

  it('is not declined by the second half of a double tap on the previous one', async () => {
    const { clock, phone, raiseIncident, getOffer } = await createResponderScenario();
    await raiseIncident();
    const { id } = await raiseIncident(offsetFromBerlin(3000));
    await renderApp(phone);
    await act(() => clock.advance(SECOND_MS));

    await pressButton('Decline');
    await pressButton('Decline');

    expect(getOffer(id).phase).toBe('offered');
  });

  it('replaces an ended request instead of piling up on it', async () => {
    const { phone, raiseIncident } = await createResponderScenario();
    await renderApp(phone);
    const firstIncident = await act(() => raiseIncident());
    await act(() => firstIncident.endIncident('cancel'));
    await act(() => raiseIncident());

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('a list from the server', () => {
  it.each(['/history', '/groups'])(
    'on %s is not refetched when an unanswered request closes',
    async (path) => {
      const { phone, raiseIncident } = await createResponderScenario();
      await renderApp(phone, path);
      await act(() => raiseIncident());
      phone.device.requests.length = 0;

      await pressButton('Back');

      expect(phone.device.requests).toEqual([]);
    },
  );

  it('is refetched after a reconnect, also below a request', async () => {
    const { phone, raiseIncident } = await createResponderScenario();
    await renderApp(phone, '/history');
    await act(() => raiseIncident());
    phone.device.requests.length = 0;

    await act(() => phone.setOnline(true));

    expect(phone.device.requests.map(({ path }) => path)).toContain('/history');
  });

  it('shows a decline once it is delivered', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    await renderApp(phone, '/history');
    await act(() => raiseIncident());
    await act(() => clock.advance(SECOND_MS));

    await pressButton('Decline');

    expect(screen.getByText('You declined')).toBeOnTheScreen();
  });

  it('is refetched when its tab is selected again', async () => {
    const { phone } = await createResponderScenario();
    await renderApp(phone, '/history');
    await pressControl('tab', 'Home');
    phone.device.requests.length = 0;

    await pressControl('tab', 'History');

    expect(phone.device.requests).toMatchObject([{ path: '/history' }]);
  });
});

it('opens First aid once on a double tap', async () => {
  const { clock, phone } = await createResponderScenario();
  phone.runtime.alert.raiseAlert({ isTest: false });
  await clock.advance(0);
  await renderApp(phone);
  const button = screen.getByRole('button', { name: 'First aid' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await pressButton('Back');

  expect(queryOwnAlert()).toBeOnTheScreen();
});

it('says when the alert was sent with a position that has since been corrected', async () => {
  const { clock, phone } = await createResponderScenario({
    position: { ...offsetFromBerlin(1500), accuracyM: 2000 },
  });
  phone.runtime.alert.raiseAlert({ isTest: false });
  await clock.advance(0);
  await renderApp(phone);

  phone.device.position = BERLIN;
  await act(() => clock.advance(2 * SECOND_MS));

  expect(screen.getByText(/sent with a position 1\.5 km from here/)).toBeOnTheScreen();
});

describe('when Android recreates the activity and the runtime lives on', () => {
  it('reopens the alert', async () => {
    const { clock, phone } = await createResponderScenario();
    phone.runtime.alert.raiseAlert({ isTest: false });
    await clock.advance(0);
    await renderApp(phone);

    screen.unmount();
    await renderApp(phone);

    expect(queryOwnAlert()).toBeOnTheScreen();
  });

  it('reopens an acceptance', async () => {
    const { phone, acceptIncident } = await createResponderScenario();
    await acceptIncident();
    await renderApp(phone);

    screen.unmount();
    await renderApp(phone);

    expect(screen.getByRole('heading', { name: 'Go to the patient' })).toBeOnTheScreen();
  });
});

describe('signing out offline', () => {
  async function attemptSignOut(phone) {
    await renderApp(phone, '/settings');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
  }

  it('does not lose the end of an alert', async () => {
    const { clock, server, phone } = await createResponderScenario();
    phone.runtime.alert.raiseAlert({ isTest: false });
    await clock.advance(0);
    await phone.setOnline(false);

    await attemptSignOut(phone);
    await act(() => phone.setOnline(true));

    expect(server.getIncidents()).toMatchObject([{ status: 'cancelled' }]);
  });

  it('does not lose an earlier withdrawal', async () => {
    const { server, phone, acceptIncident } = await createResponderScenario();
    const { id } = await acceptIncident();
    await phone.setOnline(false);
    phone.runtime.responder.withdrawAcceptance(id);

    await attemptSignOut(phone);
    await act(() => phone.setOnline(true));

    expect(server.getResponses()).toMatchObject([{ status: 'withdrawn' }]);
  });
});

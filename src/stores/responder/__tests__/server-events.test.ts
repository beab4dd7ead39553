import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { OFFER_TTL_MS } from '@nearhand/domain/limits';
import { createResponderScenario } from '@test/fakes/responder-scenario';
import { offsetFromBerlin } from '@test/fixtures/positions';

const NEAR = offsetFromBerlin(1000);
const FAR = offsetFromBerlin(8000);

describe('the distance check', () => {
  it('notifies a responder within the radius', async () => {
    const { phone, raiseIncident } = await createResponderScenario();

    const { id } = await raiseIncident();

    expect(phone.device.shownNotifications).toEqual([
      {
        id,
        channel: 'realAlert',
        title: 'Emergency near you',
        body: 'About 1 km away. Can you go?',
        target: { screen: 'request', incidentId: id },
      },
    ]);
  });

  it.each([
    [2990, 3, 'offered'],
    [3010, 3, undefined],
    [8000, 10, 'offered'],
  ])(
    'at %i m with a radius of %i km gives the phase %s',
    async (distanceM, alertRadiusKm, expectedPhase) => {
      const { raiseIncident, getOffer } = await createResponderScenario({
        position: offsetFromBerlin(distanceM),
        profile: { alertRadiusKm },
      });

      const { id } = await raiseIncident();

      expect(getOffer(id)?.phase).toBe(expectedPhase);
    },
  );

  it('stores nothing of a far alert', async () => {
    const { phone, raiseIncident } = await createResponderScenario({ position: FAR });
    const storedItems = new Map(phone.device.storedItems);

    await raiseIncident();

    expect(phone.device.storedItems).toEqual(storedItems);
  });

  it('drops the alert when the phone has no fix', async () => {
    const { clock, raiseIncident, getOffer } = await createResponderScenario({ position: null });

    const { id } = await raiseIncident();
    await clock.advance(MINUTE_MS);

    expect(getOffer(id)).toBeUndefined();
  });

  it("falls back on the system's last known fix", async () => {
    const { clock, phone, raiseIncident, getOffer } = await createResponderScenario({
      position: null,
    });
    phone.device.lastKnownFix = { ...NEAR, accuracyM: 20, timestamp: clock.now() - 6 * HOUR_MS };

    const { id } = await raiseIncident();

    expect(getOffer(id).phase).toBe('offered');
  });

  it('prefers a prompt fresh fix to the stored one', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    await clock.advance(MINUTE_MS);
    phone.device.position = FAR;

    await raiseIncident();

    expect(phone.device.shownNotifications).toEqual([]);
  });

  it.each([
    ['foreground', true, 80],
    ['background', false, 0],
  ])('does not wait for a hanging GPS in the %s', async (_state, isForeground, maxDelayMs) => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    await clock.advance(MINUTE_MS);
    Object.assign(phone.device.behaviors, { currentFix: 'hang', lastKnownFix: 'hang' });
    await phone.setForeground(isForeground);

    await raiseIncident();
    await clock.advance(maxDelayMs);

    expect(phone.device.shownNotifications).toHaveLength(1);
  });

  it('offers the alert once a slow fix puts it in range', async () => {
    const { clock, phone, raiseIncident, getOffer } = await createResponderScenario({
      position: FAR,
    });
    await clock.advance(MINUTE_MS);
    phone.device.position = NEAR;
    phone.device.behaviors.currentFix = 3 * SECOND_MS;

    const { id } = await raiseIncident();
    await clock.advance(3 * SECOND_MS);

    expect(getOffer(id).phase).toBe('offered');
  });

  it('closes the offer once a slow fix puts it out of range', async () => {
    const { clock, phone, raiseIncident, getOffer } = await createResponderScenario();
    await clock.advance(MINUTE_MS);
    phone.device.position = FAR;
    phone.device.behaviors.currentFix = 3 * SECOND_MS;

    const { id } = await raiseIncident();
    await clock.advance(3 * SECOND_MS);

    expect(getOffer(id).outcome).toBe('outOfRange');
  });

  it('skips the distance and the switch for a test alarm', async () => {
    const { phone, raiseIncident } = await createResponderScenario({
      position: offsetFromBerlin(500_000),
      profile: { isResponder: false },
    });

    await raiseIncident({ isTest: true });

    expect(phone.device.shownNotifications).toMatchObject([
      { channel: 'testAlert', title: 'Test alarm' },
    ]);
  });

  it('ignores a real alert that is pushed to a switched-off responder', async () => {
    const { phone, raiseIncident } = await createResponderScenario({
      profile: { isResponder: false },
    });

    await phone.receivePush((await raiseIncident()).push);

    expect(phone.device.shownNotifications).toEqual([]);
  });
});

describe('privacy', () => {
  it.each([
    ['near', NEAR],
    ['far', FAR],
  ])('sends no request from a %s phone between an alert and its end', async (_label, position) => {
    const { clock, phone, raiseIncident } = await createResponderScenario({ position });
    await clock.advance(MINUTE_MS);

    const incident = await raiseIncident();
    await clock.advance(5 * MINUTE_MS);
    await incident.endIncident('cancel');

    expect(phone.device.requests).toEqual([]);
  });

  it('notifies in a headless start without a request', async () => {
    const { phone, raiseIncident } = await createResponderScenario({ languageTags: ['de-DE'] });
    await phone.launch({ isHeadless: true });

    await phone.receivePush((await raiseIncident()).push);

    expect(phone.device.shownNotifications).toMatchObject([{ title: 'Notfall in deiner Nähe' }]);
    expect(phone.device.requests).toEqual([]);
  });
});

describe('repeated and reordered deliveries', () => {
  it('notifies once for deliveries that all wait for the same fix', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario({ position: FAR });
    await clock.advance(MINUTE_MS);
    phone.device.position = NEAR;
    phone.device.behaviors.currentFix = SECOND_MS;

    const { push } = await raiseIncident();
    await phone.receivePush(push);
    await phone.receivePush(push);
    await clock.advance(SECOND_MS);

    expect(phone.device.shownNotifications).toHaveLength(1);
  });

  it('does not notify again after a restart', async () => {
    const { phone, raiseIncident } = await createResponderScenario();
    const { push } = await raiseIncident();

    await phone.launch();
    await phone.receivePush(push);

    expect(phone.device.shownNotifications).toHaveLength(1);
  });

  it('does not reopen an offer that was declined offline', async () => {
    const { phone, raiseIncident, getOffer } = await createResponderScenario();
    const { id } = await raiseIncident();
    await phone.setOnline(false);
    phone.runtime.responder.declineOffer(id);

    await phone.launch();
    await phone.setOnline(true);

    expect(getOffer(id).outcome).toBe('declined');
  });

  it('ignores an alert whose end came first, also across a restart', async () => {
    const { phone, raiseIncident } = await createResponderScenario();
    await phone.launch({ isHeadless: true });
    const { id, push } = await raiseIncident();

    await phone.receivePush({ kind: 'ended', incidentId: id, status: 'cancelled' });
    await phone.launch({ isHeadless: true });
    await phone.receivePush(push);

    expect(phone.device.shownNotifications).toEqual([]);
  });

  it('ignores an alert that ends during the distance check', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario({ position: FAR });
    await clock.advance(MINUTE_MS);
    phone.device.position = NEAR;
    phone.device.behaviors.currentFix = SECOND_MS;

    const incident = await raiseIncident();
    await incident.endIncident('cancel');
    await clock.advance(SECOND_MS);

    expect(phone.device.shownNotifications).toEqual([]);
  });
});

describe('snapshots', () => {
  it('adds an alert that was missed offline', async () => {
    const { phone, raiseIncident, getOffer } = await createResponderScenario();
    await phone.setOnline(false);
    const { id } = await raiseIncident();

    await phone.setOnline(true);

    expect(getOffer(id).phase).toBe('offered');
  });

  it('closes an offer whose end was missed offline', async () => {
    const { phone, raiseIncident, getOffer } = await createResponderScenario();
    const incident = await raiseIncident();
    await phone.setOnline(false);
    await incident.endIncident('cancel');

    await phone.setOnline(true);

    expect(getOffer(incident.id).outcome).toBe('unlisted');
  });

  it('restores an offer after switching off and on again', async () => {
    const { clock, phone, raiseIncident, getOffer } = await createResponderScenario();
    const { id } = await raiseIncident();

    await phone.runtime.responder.setResponding(false);
    await clock.advance(0);
    await phone.runtime.responder.setResponding(true);
    await clock.advance(0);

    expect(getOffer(id).phase).toBe('offered');
  });

  it('keeps an acceptance', async () => {
    const { phone, acceptIncident, getOffer } = await createResponderScenario();
    const { id } = await acceptIncident();

    await phone.launch();

    expect(getOffer(id).phase).toBe('accepted');
  });
});

describe('expiry', () => {
  it('times an offer out after exactly 10 minutes', async () => {
    const { clock, raiseIncident, getOffer } = await createResponderScenario();
    const { id } = await raiseIncident();

    await clock.advance(OFFER_TTL_MS - 1);
    expect(getOffer(id).phase).toBe('offered');
    await clock.advance(1);
    expect(getOffer(id).outcome).toBe('timedOut');
  });

  it('ignores a push that arrives 11 minutes late', async () => {
    const { clock, phone, raiseIncident, getOffer } = await createResponderScenario();
    await phone.launch({ isHeadless: true });
    const { id, push } = await raiseIncident();
    await clock.advance(11 * MINUTE_MS);

    await phone.receivePush(push);

    expect(getOffer(id)).toBeUndefined();
  });

  it("uses the server's time when the device's clock is 15 minutes fast", async () => {
    const { phone, raiseIncident, getOffer } = await createResponderScenario({
      clockOffsetMs: 15 * MINUTE_MS,
    });
    await phone.launch({ isHeadless: true });
    const { id, push } = await raiseIncident();

    await phone.receivePush(push);

    expect(getOffer(id).phase).toBe('offered');
  });

  it('ends an acceptance after an hour without a connection', async () => {
    const { clock, phone, acceptIncident, getOffer } = await createResponderScenario();
    const { id } = await acceptIncident();
    await phone.setOnline(false);
    await phone.setForeground(false);

    await clock.advance(HOUR_MS);
    await phone.setForeground(true);

    expect(getOffer(id).outcome).toBe('expired');
  });

  it('prunes offers and tombstones after two hours', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    const incident = await raiseIncident();
    await incident.endIncident('close');
    phone.kill();

    await clock.advance(2 * HOUR_MS);
    await phone.launch();

    expect(phone.runtime.responder.state.getState()).toEqual({ offers: [], tombstones: [] });
  });
});

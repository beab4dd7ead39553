import { MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { OFFER_TTL_MS, RATE_LIMITS } from '@nearhand/domain/limits';
import { createResponderScenario } from '@test/fakes/responder-scenario';
import { BERLIN, offsetFromBerlin } from '@test/fixtures/positions';

const listAnswers = ({ device }) =>
  device.requests.filter(({ path }) => path.endsWith('/respond')).map(({ body }) => body);

describe('delivery', () => {
  it('sends the position with Accept and with nothing else', async () => {
    const { clock, phone, acceptIncident } = await createResponderScenario();
    const { id } = await acceptIncident();

    phone.runtime.responder.reportArrival(id);
    await clock.advance(0);
    phone.runtime.responder.withdrawAcceptance(id);
    await clock.advance(0);

    expect(listAnswers(phone)).toEqual([
      { action: 'accept', ...offsetFromBerlin(1000) },
      { action: 'arrived' },
      { action: 'withdraw' },
    ]);
  });

  it('sends one Accept for a double tap', async () => {
    const { clock, phone, raiseIncident } = await createResponderScenario();
    const { id } = await raiseIncident();

    phone.runtime.responder.acceptOffer(id);
    phone.runtime.responder.acceptOffer(id);
    await clock.advance(0);

    expect(listAnswers(phone)).toHaveLength(1);
  });

  it('accepts a test alarm without a position', async () => {
    const { acceptIncident } = await createResponderScenario({ position: null });

    const incident = await acceptIncident({ isTest: true });

    expect((await incident.getReporterView()).responders).toMatchObject([
      { status: 'accepted', distanceM: null },
    ]);
  });

  it('retries on a timer with the position of the first attempt', async () => {
    const { clock, phone, acceptIncident } = await createResponderScenario();
    phone.device.behaviors.request = 'fail';
    const incident = await acceptIncident();

    await phone.moveTo(offsetFromBerlin(200));
    await phone.runtime.position.refreshFix();
    phone.device.behaviors.request = 'succeed';
    await clock.advance(5 * SECOND_MS);

    expect((await incident.getReporterView()).responders).toMatchObject([{ distanceM: 1000 }]);
  });

  it('repeats a request that timed out without a further delay', async () => {
    const { clock, phone, acceptIncident } = await createResponderScenario();
    phone.device.behaviors.request = 'hang';
    await acceptIncident();

    await clock.advance(10 * SECOND_MS);

    expect(listAnswers(phone)).toHaveLength(2);
  });

  it('delivers Accept and then Arrived after a restart', async () => {
    const { phone, acceptIncident } = await createResponderScenario();
    phone.device.behaviors.request = 'fail';
    const incident = await acceptIncident();
    phone.runtime.responder.reportArrival(incident.id);
    await phone.launch();

    await phone.setOnline(true);

    expect((await incident.getReporterView()).responders).toMatchObject([{ status: 'arrived' }]);
  });

  it('delivers nothing in a headless start until the app is opened', async () => {
    const { phone, acceptIncident } = await createResponderScenario();
    phone.device.behaviors.request = 'fail';
    await acceptIncident();
    await phone.launch({ isHeadless: true });
    phone.device.requests.length = 0;

    await phone.setOnline(true);
    expect(listAnswers(phone)).toEqual([]);
    await phone.setForeground(true);
    expect(listAnswers(phone)).toMatchObject([{ action: 'accept' }]);
  });

  it('never sends the position of an Accept that was withdrawn offline', async () => {
    const { clock, phone, acceptIncident } = await createResponderScenario();
    phone.device.behaviors.request = 'fail';
    const { id } = await acceptIncident();
    phone.runtime.responder.withdrawAcceptance(id);
    await clock.advance(0);
    phone.device.requests.length = 0;

    await phone.setOnline(true);
    await clock.advance(MINUTE_MS);

    expect(listAnswers(phone)).toEqual([{ action: 'withdraw' }]);
  });

  it('withdraws an acceptance whose response was lost', async () => {
    const { clock, server, phone, acceptIncident } = await createResponderScenario();
    phone.device.behaviors.response = 'hang';
    const incident = await acceptIncident();
    phone.device.behaviors.response = 'succeed';

    phone.runtime.responder.withdrawAcceptance(incident.id);
    await clock.advance(15 * SECOND_MS);

    expect(server.getResponses()).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('sends Accept ahead of an undelivered Decline', async () => {
    const { phone, raiseIncident, acceptIncident } = await createResponderScenario();
    phone.device.behaviors.request = 'fail';
    phone.runtime.responder.declineOffer((await raiseIncident()).id);
    await acceptIncident();
    phone.device.requests.length = 0;

    await phone.setOnline(true);

    expect(listAnswers(phone)).toMatchObject([{ action: 'accept' }, { action: 'decline' }]);
  });

  it('delivers a false alarm report after the end', async () => {
    const { clock, server, phone, acceptIncident } = await createResponderScenario();
    const incident = await acceptIncident();
    await incident.endIncident('cancel');

    phone.runtime.responder.reportFalseAlarm(incident.id);
    await clock.advance(0);

    expect(server.getResponses()).toMatchObject([{ hasReportedFalseAlarm: true }]);
  });
});

describe('one active acceptance', () => {
  it('withdraws a test acceptance for a real alert', async () => {
    const { server, acceptIncident, getOffer } = await createResponderScenario();
    const testIncident = await acceptIncident({ isTest: true });

    await acceptIncident();

    expect(getOffer(testIncident.id).outcome).toBe('withdrawn');
    expect(server.getResponses()).toMatchObject([{ status: 'withdrawn' }, { status: 'accepted' }]);
  });

  it.each([
    [false, false],
    [false, true],
    [true, true],
  ])(
    'keeps an acceptance with isTest %s against an offer with isTest %s',
    async (isFirstTest, isSecondTest) => {
      const { acceptIncident, getOffer } = await createResponderScenario();
      const first = await acceptIncident({ isTest: isFirstTest });

      const second = await acceptIncident({ isTest: isSecondTest });

      expect([getOffer(first.id).phase, getOffer(second.id).phase]).toEqual([
        'accepted',
        'offered',
      ]);
    },
  );
});

describe('a refused Accept', () => {
  it('finishes as tooFar beyond 15 km', async () => {
    const { clock, phone, raiseIncident, getOffer } = await createResponderScenario();
    const { id } = await raiseIncident();
    await phone.moveTo(offsetFromBerlin(20_000));
    await phone.runtime.position.refreshFix();

    phone.runtime.responder.acceptOffer(id);
    await clock.advance(0);

    expect(getOffer(id)).toMatchObject({ outcome: 'tooFar', wasConfirmed: false });
  });

  it('finishes as tooLate once the offer has expired', async () => {
    const { clock, phone, acceptIncident, getOffer } = await createResponderScenario();
    phone.device.behaviors.request = 'fail';
    const { id } = await acceptIncident();

    await clock.advance(OFFER_TTL_MS);
    await phone.setOnline(true);

    expect(getOffer(id).outcome).toBe('tooLate');
  });

  it('finishes as unavailable once the incident has ended', async () => {
    const { phone, raiseIncident, getOffer } = await createResponderScenario();
    const incident = await raiseIncident();
    await phone.setOnline(false);
    await incident.endIncident('cancel');

    phone.runtime.responder.acceptOffer(incident.id);
    await phone.setOnline(true);

    expect(getOffer(incident.id).outcome).toBe('unavailable');
  });

  it('finishes as alreadyResponding after an acceptance on another device', async () => {
    const { server, phone, raiseIncident, acceptIncident, getOffer } =
      await createResponderScenario();
    const first = await raiseIncident();
    const otherDevice = server.createUser({ email: phone.runtime.session.getProfile().email });
    await otherDevice.request('POST', `/incidents/${first.id}/respond`, {
      action: 'accept',
      ...BERLIN,
    });

    const { id } = await acceptIncident();

    expect(getOffer(id).outcome).toBe('alreadyResponding');
  });

  it('finishes as limitReached over the hourly limit', async () => {
    const { acceptIncident, getOffer } = await createResponderScenario();
    for (let index = 0; index < RATE_LIMITS.realAccepts.count; index += 1) {
      const incident = await acceptIncident();
      await incident.endIncident('close');
    }

    const { id } = await acceptIncident();

    expect(getOffer(id).outcome).toBe('limitReached');
  });

  it('erases the offer and the outbox after a 401', async () => {
    const { clock, server, phone, raiseIncident } = await createResponderScenario();
    const { id } = await raiseIncident();
    server.revokeSession(phone.device.token);

    phone.runtime.responder.acceptOffer(id);
    await clock.advance(0);

    expect([...phone.device.storedItems.values()].join()).not.toContain(id);
  });
});

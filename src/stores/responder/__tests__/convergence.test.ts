import { MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { createResponderScenario } from '@test/fakes/responder-scenario';
import fc from 'fast-check';

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'acceptOffer',
    'acceptOffer',
    'declineOffer',
    'reportArrival',
    'withdrawAcceptance',
    'restart',
  ),
  incidentIndex: fc.nat(2),
  request: fc.constantFrom('succeed', 'succeed', 'fail', 'hang', SECOND_MS),
  response: fc.constantFrom('succeed', 'succeed', 'fail', 'hang', SECOND_MS),
  delayMs: fc.constantFrom(0, 2 * SECOND_MS, 12 * SECOND_MS),
});

it('agrees with the server after any answers, network failures and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }),
    async (steps) => {
      const { clock, server, phone, raiseIncident } = await createResponderScenario();
      const incidents = [
        await raiseIncident({ isTest: true }),
        await raiseIncident(),
        await raiseIncident(),
      ];

      for (const { action, incidentIndex, delayMs, ...behaviors } of steps) {
        Object.assign(phone.device.behaviors, behaviors);
        if (action === 'restart') await phone.launch();
        else phone.runtime.responder[action](incidents[incidentIndex].id);
        await clock.advance(delayMs);
      }
      await phone.setOnline(true);
      await clock.advance(MINUTE_MS);

      const phoneAcceptances = phone.runtime.responder.state
        .getState()
        .offers.filter((offer) => offer.phase === 'accepted')
        .map(({ incidentId, hasArrived }) => [incidentId, hasArrived ? 'arrived' : 'accepted']);
      const serverAcceptances = server
        .getResponses()
        .filter(({ status }) => status === 'accepted' || status === 'arrived')
        .map(({ incident, status }) => [incident.id, status]);
      expect(phoneAcceptances).toEqual(serverAcceptances);
      expect(phone.runtime.responder.outboxState.getState().entries).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 50 });
});

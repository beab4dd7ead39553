import { MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { createResponderScenario } from '@test/fakes/responder-scenario';

const EXACT_SCENE = { lat: 52.52034, lon: 13.40541 };
const PRIVATE_DETAILS = /52\.52034|Carl|Third floor/;

const readStorage = ({ device }) => [...device.storedItems.values()].join();

it('holds the rounded point until the server confirms, then the exact one', async () => {
  const { phone, acceptIncident, getOffer } = await createResponderScenario();
  phone.device.behaviors.request = 'fail';
  const { id } = await acceptIncident(EXACT_SCENE);
  expect(getOffer(id)).toMatchObject({ scene: { lat: 52.52, lon: 13.405 }, view: null });

  await phone.setOnline(true);

  expect(getOffer(id)).toMatchObject({ scene: EXACT_SCENE, view: { reporterFirstName: 'Carl' } });
});

it('fetches at once on a changed event', async () => {
  const { acceptIncident, getOffer } = await createResponderScenario();
  const incident = await acceptIncident();

  await incident.updateNote('Third floor');

  expect(getOffer(incident.id).view.note).toBe('Third floor');
});

it('ignores a response that a newer one has overtaken', async () => {
  const { clock, phone, acceptIncident, getOffer } = await createResponderScenario();
  const incident = await acceptIncident();
  phone.device.behaviors.response = SECOND_MS;
  await incident.updateNote('Second floor');
  phone.device.behaviors.response = 'succeed';

  await incident.updateNote('Third floor');
  await clock.advance(SECOND_MS);

  expect(getOffer(incident.id).view.note).toBe('Third floor');
});

it('polls every 5 seconds while the acceptance is active', async () => {
  const { clock, phone, acceptIncident } = await createResponderScenario();
  const { id } = await acceptIncident();
  phone.device.requests.length = 0;

  await clock.advance(15 * SECOND_MS);

  expect(phone.device.requests.map(({ path }) => path)).toEqual(Array(3).fill(`/incidents/${id}`));
});

it('stops polling at the end', async () => {
  const { clock, phone, acceptIncident } = await createResponderScenario();
  const incident = await acceptIncident();
  await incident.endIncident('close');
  phone.device.requests.length = 0;

  await clock.advance(MINUTE_MS);

  expect(phone.device.requests).toEqual([]);
});

it('learns of an end that it missed offline', async () => {
  const { phone, acceptIncident, getOffer } = await createResponderScenario();
  const incident = await acceptIncident();
  await phone.setOnline(false);
  await incident.endIncident('close');

  await phone.setOnline(true);

  expect(getOffer(incident.id)).toMatchObject({ outcome: 'closed', needsStandDown: true });
});

it('finishes after a withdrawal on another device', async () => {
  const { clock, server, phone, acceptIncident, getOffer } = await createResponderScenario();
  const { id } = await acceptIncident();
  const otherDevice = server.createUser({ email: phone.runtime.session.getProfile().email });

  await otherDevice.request('POST', `/incidents/${id}/respond`, { action: 'withdraw' });
  await clock.advance(5 * SECOND_MS);

  expect(getOffer(id).outcome).toBe('unavailable');
});

it.each([
  ['withdrawal', ({ responder }, { id }) => responder.withdrawAcceptance(id)],
  ['the end', (_runtime, incident) => incident.endIncident('close')],
  ['sign-out', ({ session }) => session.signOut()],
])('erases the exact point, name and note on %s', async (_label, finishAcceptance) => {
  const { phone, acceptIncident } = await createResponderScenario();
  const incident = await acceptIncident(EXACT_SCENE);
  await incident.updateNote('Third floor');
  expect(readStorage(phone)).toMatch(PRIVATE_DETAILS);

  await finishAcceptance(phone.runtime, incident);

  expect(readStorage(phone)).not.toMatch(PRIVATE_DETAILS);
});

it('does not store details that arrive after the withdrawal', async () => {
  const { clock, phone, acceptIncident } = await createResponderScenario();
  phone.device.behaviors.response = SECOND_MS;
  const { id } = await acceptIncident(EXACT_SCENE);

  phone.runtime.responder.withdrawAcceptance(id);
  await clock.advance(5 * SECOND_MS);

  expect(readStorage(phone)).not.toMatch(PRIVATE_DETAILS);
});

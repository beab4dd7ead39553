import { OFFER_TTL_MS } from '@nearhand/domain/limits';
import { createResponderScenario } from '@test/fakes/responder-scenario';

it.each(['acceptOffer', 'declineOffer'])('clears the notification on %s', async (method) => {
  const { clock, phone, raiseIncident } = await createResponderScenario();
  const { id } = await raiseIncident();

  phone.runtime.responder[method](id);
  await clock.advance(0);

  expect(phone.device.visibleNotifications.size).toBe(0);
});

it('clears the notification when the incident ends', async () => {
  const { phone, raiseIncident } = await createResponderScenario();
  const incident = await raiseIncident();

  await incident.endIncident('close');

  expect(phone.device.visibleNotifications.size).toBe(0);
});

it('clears the notification of an offer that expired while the app was closed', async () => {
  const { clock, phone, raiseIncident } = await createResponderScenario();
  await raiseIncident();
  phone.kill();

  await clock.advance(OFFER_TTL_MS);
  await phone.launch({ isHeadless: true });

  expect(phone.device.visibleNotifications.size).toBe(0);
});

it('tells an acceptor once to stand down', async () => {
  const { phone, acceptIncident } = await createResponderScenario();
  const { id, endIncident } = await acceptIncident();
  phone.device.shownNotifications.length = 0;

  await endIncident('cancel');
  await phone.receivePush({ kind: 'ended', incidentId: id, status: 'cancelled' });

  expect(phone.device.shownNotifications).toEqual([
    {
      id,
      channel: 'status',
      title: 'You can stand down',
      body: 'The caller has cancelled the request.',
      target: { screen: 'navigate', incidentId: id },
    },
  ]);
});

it('clears the stand-down notification once it is acknowledged', async () => {
  const { phone, acceptIncident } = await createResponderScenario();
  const incident = await acceptIncident();
  await incident.endIncident('cancel');

  phone.runtime.responder.acknowledgeStandDown(incident.id);

  expect(phone.device.visibleNotifications.size).toBe(0);
});

it.each([
  ['granted', []],
  ['denied', ['realAlert']],
])('with notifications %s plays the sounds %j itself', async (permission, expectedSounds) => {
  const { phone, raiseIncident } = await createResponderScenario({
    notificationAccess: { permission, bypassesDoNotDisturb: null },
  });

  await raiseIncident();

  expect(phone.device.playedSounds).toEqual(expectedSounds);
});

it.each([
  ['a real alert', false, []],
  ['a test alarm', true, ['realAlert']],
])(
  'during %s of the user (isTest %s) sounds the alarms %j',
  async (_alert, isTest, expectedChannels) => {
    const { clock, phone, raiseIncident } = await createResponderScenario({
      profile: { testNumber: '+493023125042' },
    });
    phone.runtime.alert.raiseAlert({ isTest });
    await clock.advance(0);

    await raiseIncident();

    expect(phone.device.shownNotifications.map(({ channel }) => channel)).toEqual(expectedChannels);
  },
);

it('sounds no test alarm during a real acceptance', async () => {
  const { phone, acceptIncident, raiseIncident } = await createResponderScenario();
  await acceptIncident();

  await raiseIncident({ isTest: true });

  expect(phone.device.visibleNotifications.size).toBe(0);
});

import { MINUTE_MS, SECOND_MS } from '@nearhand/domain/duration';
import { getAmbulanceNumber } from '@nearhand/domain/emergency-numbers';

import { createCaller, TEST_NUMBER } from './create-caller';

/** Differs from every scenario's location, so a call by region is told apart from one by position. */
export const REGION = { country: 'US', number: '911' };

async function setUpCaller(scenario) {
  const { position } = scenario.location;
  const calls = [];
  const dialer = {
    async open(number) {
      const alert = caller.getAlert();
      const hasUsableFix = caller.phone.runtime.position.getFix(10 * MINUTE_MS) !== null;
      calls.push({ number, alert, hasUsableFix, delayMs: caller.clock.now() - alert.raisedAt });
      if (caller.device.behaviors.dialer === 'fail') throw new Error('Injected failure.');
      if (caller.device.behaviors.dialer === 'hang') await new Promise(() => {});
    },
  };
  const caller = await createCaller({
    position,
    region: REGION.country,
    profile: { testNumber: TEST_NUMBER },
    gateways: { push: false, sms: scenario.smsGateway !== 'absent' },
    composerResult: scenario.composerResult,
    services: { dialer },
  });
  const { clock, device, server } = caller;
  server.setSmsGatewayFailing(scenario.smsGateway === 'failing');
  Object.assign(device.behaviors, scenario.behaviors);
  device.isStorageFailing = scenario.isStorageFailing;
  device.locationAccess.foreground = scenario.permission;
  if (scenario.lastKnownAgeMs !== null && scenario.permission === 'granted') {
    const timestamp = clock.now() - scenario.lastKnownAgeMs;
    device.lastKnownFix = { ...position, accuracyM: 50, timestamp };
  }
  return { caller, calls };
}

/** Plays `scenario`, lets every fault heal, and returns a trace of what happened. */
export async function runScenario(scenario) {
  const { caller, calls } = await setUpCaller(scenario);
  const { clock, device, phone, server, getAlert } = caller;
  const isForeground = () => phone.runtime.services.lifecycle.isForeground();
  /** One record for each hold that raised an alert. */
  const holds = [];
  /** What the screen claimed after each action, beside what had really happened by then. */
  const observations = [];

  function recordEnd(alert) {
    const hold = holds.find(({ id }) => id === alert?.id);
    if (hold === undefined) return;
    hold.uploadCountAtEnd = caller.listUploads().length;
    hold.interruptedAt ??= clock.now();
  }

  const handlers = {
    wait: ({ durationMs }) => clock.advance(durationMs),
    setBehavior: ({ name, behavior }) => (device.behaviors[name] = behavior),
    setOnline: ({ isOnline }) => phone.setOnline(isOnline),
    toggleForeground: () => phone.setForeground(!isForeground()),
    async hold({ isTest }) {
      await phone.setForeground(true);
      const previousAlert = getAlert();
      const displayedNumber = getAmbulanceNumber(
        phone.runtime.country.state.getState().resolved.country,
      );
      if (phone.runtime.alert.raiseAlert({ isTest }) !== 'raised') return;
      recordEnd(previousAlert);
      holds.push({ id: getAlert().id, raisedAt: clock.now(), isTest, displayedNumber });
    },
    async end({ endAction }) {
      await phone.setForeground(true);
      recordEnd(getAlert());
      await caller.endAlert(endAction);
    },
    async restart() {
      // Nothing can survive a restart without storage.
      if (scenario.isStorageFailing) return;
      holds.at(-1).interruptedAt ??= clock.now();
      await phone.launch();
    },
    async retryMessage() {
      await phone.setForeground(true);
      void phone.runtime.alert.retryMessage();
    },
    async volunteerAccepts() {
      const volunteer = server.createUser({ isResponder: true, responderCountry: 'DE' });
      const body = { action: 'accept', ...scenario.location.position };
      await volunteer.request('POST', `/incidents/${holds.at(-1).id}/respond`, body);
    },
  };

  for (const action of [{ type: 'hold', isTest: scenario.isTest }, ...scenario.actions]) {
    await handlers[action.type](action);
    await clock.advance(0);
    const alert = getAlert();
    if (alert === null) continue;
    const incident = server.getIncidents().find(({ id }) => id === alert.id);
    observations.push({
      volunteerStatus: caller.getVolunteerStatus(),
      messageStatus: caller.getMessageStatus(),
      isStored: incident !== undefined,
      isAccepted: server.getResponses().some((response) => response.incident === incident),
      isTextHandedOver:
        server.texts.length > 0 ||
        (device.composedMessages.length > 0 && scenario.composerResult === 'sent'),
    });
  }

  for (const name of Object.keys(device.behaviors)) device.behaviors[name] = 'succeed';
  const healedAt = clock.now();
  await phone.setForeground(true);
  await clock.advance(30 * SECOND_MS);

  return {
    scenario,
    holds,
    calls,
    observations,
    healedAt,
    finalAlert: getAlert(),
    uploads: caller.listUploads(),
    incidents: server.getIncidents(),
    texts: [
      ...device.composedMessages,
      ...server.texts.map(({ to, text }) => ({ to, body: text })),
    ],
    warnings: device.warnings,
  };
}

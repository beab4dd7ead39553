import { UPLOAD_MAX_DELAY_MS } from '@nearhand/domain/limits';

import { createCaller } from './create-caller';

const listVisibleTitles = ({ device }) =>
  [...device.visibleNotifications.values()].map(({ title }) => title);

it('shows none when the incident is stored before the call', async () => {
  const caller = await createCaller();

  await caller.raiseAlert();

  expect(caller.device.shownNotifications).toEqual([]);
});

it('says that volunteers are not alerted when the call comes before the fix', async () => {
  const caller = await createCaller({ behaviors: { currentFix: 5000 } });

  await caller.raiseAlert();
  await caller.clock.advance(2000);

  expect(listVisibleTitles(caller)).toEqual(['Volunteers are not alerted yet']);
});

it('removes that notification once the incident is stored', async () => {
  const caller = await createCaller({ behaviors: { currentFix: 5000 } });

  await caller.raiseAlert();
  await caller.clock.advance(5000);

  expect(listVisibleTitles(caller)).toEqual([]);
});

it('tells a caller behind the dialer that someone has accepted', async () => {
  const caller = await createCaller();
  await caller.raiseAlert();
  await caller.phone.setForeground(false);

  await caller.acceptAsVolunteer();

  expect(listVisibleTitles(caller)).toEqual(['1 volunteer has accepted']);
});

it('tells a caller whose app was killed, when the push starts it', async () => {
  const caller = await createCaller();
  await caller.raiseAlert();
  caller.phone.kill();
  await caller.acceptAsVolunteer();

  await caller.phone.launch({ isHeadless: true });
  await caller.phone.receivePush({ kind: 'changed', incidentId: caller.getAlert().id });

  expect(caller.device.shownNotifications).toMatchObject([{ title: '1 volunteer has accepted' }]);
});

it('removes the notification when the alert ends', async () => {
  const caller = await createCaller({ position: null });
  await caller.raiseAlert();

  await caller.endAlert();

  expect(listVisibleTitles(caller)).toEqual([]);
});

it('stops promising further attempts once the upload is abandoned', async () => {
  const caller = await createCaller();
  await caller.phone.setOnline(false);
  await caller.raiseAlert();

  await caller.clock.advance(UPLOAD_MAX_DELAY_MS);

  expect(listVisibleTitles(caller)).toEqual(['Volunteers were not reached']);
});

it('says that volunteers were not reached when a refusal arrives after the call', async () => {
  const caller = await createCaller();
  caller.server.suspendUser(caller.phone.runtime.session.getProfile().email);
  caller.device.behaviors.response = 1000;
  await caller.raiseAlert();

  await caller.clock.advance(1000);

  expect(listVisibleTitles(caller)).toEqual(['Volunteers were not reached']);
});

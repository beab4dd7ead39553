import { HOUR_MS, MINUTE_MS } from '@nearhand/domain/duration';
import { createResponderScenario } from '@test/fakes/responder-scenario';

import { findQuietPeriod } from '../quiet-time';

const parseLocalTime = (dayAndTime: string) => Date.parse(`2027-02-${dayAndTime}:00`);

it.each([
  [22, 7, '10T21:59', null],
  [22, 7, '10T22:00', '11T07:00'],
  [22, 7, '11T06:59', '11T07:00'],
  [22, 7, '11T07:00', null],
  [9, 17, '10T08:59', null],
  [9, 17, '10T12:00', '10T17:00'],
  [9, 17, '10T17:00', null],
])('quiet hours from %i to %i at %s end at %s', (startHour, endHour, time, expectedEnd) => {
  const quietHours = { isEnabled: true, startMinute: startHour * 60, endMinute: endHour * 60 };

  const period = findQuietPeriod({ quietHours, pausedUntil: null }, parseLocalTime(time));

  expect(period).toEqual(
    expectedEnd && { reason: 'quietHours', endTime: parseLocalTime(expectedEnd) },
  );
});

it('drops a real alert during a pause, also after a restart', async () => {
  const { phone, raiseIncident, getOffer } = await createResponderScenario();
  phone.runtime.responder.quietTime.pauseRequests(HOUR_MS);
  await phone.launch();

  const { id } = await raiseIncident();

  expect(getOffer(id)).toBeUndefined();
});

it('offers alerts again after the pause', async () => {
  const { clock, phone, raiseIncident, getOffer } = await createResponderScenario();
  phone.runtime.responder.quietTime.pauseRequests(MINUTE_MS);
  await clock.advance(MINUTE_MS);

  const { id } = await raiseIncident();

  expect(getOffer(id).phase).toBe('offered');
});

it('offers a test alarm silently during a pause', async () => {
  const { phone, raiseIncident, getOffer } = await createResponderScenario();
  phone.runtime.responder.quietTime.pauseRequests(HOUR_MS);

  const { id } = await raiseIncident({ isTest: true });

  expect(getOffer(id).phase).toBe('offered');
  expect(phone.device.shownNotifications).toEqual([]);
});

it('sends no request for quiet time', async () => {
  const { clock, phone } = await createResponderScenario();

  phone.runtime.responder.quietTime.pauseRequests(HOUR_MS);
  phone.runtime.responder.quietTime.setQuietHoursEnabled(true);
  await clock.advance(MINUTE_MS);

  expect(phone.device.requests).toEqual([]);
});

it('wraps a boundary at midnight and skips the other boundary', async () => {
  const { phone } = await createResponderScenario();
  const { quietTime } = phone.runtime.responder;

  quietTime.shiftBoundary('startMinute', 8.5 * 60);
  quietTime.shiftBoundary('startMinute', 30);

  expect(quietTime.state.getState().quietHours).toMatchObject({
    startMinute: 7.5 * 60,
    endMinute: 7 * 60,
  });
});

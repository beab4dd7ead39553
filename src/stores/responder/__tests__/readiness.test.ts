import { HOUR_MS } from '@nearhand/domain/duration';

import { listReadinessProblems } from '../readiness';

function listProblemNames({ profile = {}, location = {}, notifications = {}, ...input }) {
  const problems = listReadinessProblems({
    profile: {
      gateways: { push: true, sms: true },
      pushEndpoint: 'device-1',
      responderCountry: 'DE',
      ...profile,
    },
    permissions: {
      location: {
        foreground: 'granted',
        background: 'granted',
        isPrecise: true,
        areServicesEnabled: true,
        ...location,
      },
      notifications: { permission: 'granted', bypassesDoNotDisturb: true, ...notifications },
    },
    connectionStatus: 'online',
    fixAgeMs: 0,
    deviceEndpoint: 'device-1',
    ...input,
  });
  return problems.map(({ name }) => name);
}

it.each([
  [{}, []],
  [{ location: { foreground: 'denied', background: 'denied' }, fixAgeMs: null }, ['location']],
  [{ location: { areServicesEnabled: false } }, ['locationServices']],
  [{ location: { isPrecise: false } }, ['preciseLocation']],
  [{ location: { background: 'undetermined' } }, ['backgroundLocation']],
  [{ location: { background: 'unsupported' } }, []],
  [{ notifications: { permission: 'denied', bypassesDoNotDisturb: false } }, ['notifications']],
  [{ notifications: { bypassesDoNotDisturb: false } }, ['doNotDisturb']],
  [{ notifications: { bypassesDoNotDisturb: null } }, []],
  [{ fixAgeMs: null }, ['noPosition']],
  [{ fixAgeMs: 2 * HOUR_MS }, ['stalePosition']],
  [{ profile: { responderCountry: null } }, ['noCountry']],
  [{ connectionStatus: 'offline', deviceEndpoint: null }, ['offline']],
  [{ deviceEndpoint: null, location: { background: 'denied' } }, ['noPush']],
  [{ profile: { gateways: { push: false, sms: true } } }, ['noPush']],
  [{ profile: { pushEndpoint: 'device-2' } }, ['noPush']],
  [{ fixAgeMs: null, notifications: { permission: 'denied' } }, ['noPosition', 'notifications']],
])('with %j lists %j', (overrides, expectedNames) => {
  expect(listProblemNames(overrides)).toEqual(expectedNames);
});

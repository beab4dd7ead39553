import { BERLIN, TOKYO, VIENNA } from '@test/fixtures/positions';
import fc from 'fast-check';

const FALLIBLE_CALLS = [
  'borders',
  'composer',
  'currentFix',
  'dialer',
  'geocoder',
  'lastKnownFix',
  'request',
  'response',
];

const behavior = fc.oneof(
  { weight: 4, arbitrary: fc.constant('succeed') },
  { weight: 2, arbitrary: fc.constantFrom('fail', 'hang') },
  { weight: 2, arbitrary: fc.constantFrom(100, 450, 1500, 3000, 9000, 15_000) },
);

const createAction = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const action = fc.oneof(
  {
    weight: 6,
    arbitrary: createAction('wait', {
      durationMs: fc.constantFrom(50, 400, 1000, 2500, 6000, 12_000),
    }),
  },
  createAction('wait', { durationMs: fc.constantFrom(90_000, 590_000, 610_000) }),
  {
    weight: 4,
    arbitrary: createAction('setBehavior', { name: fc.constantFrom(...FALLIBLE_CALLS), behavior }),
  },
  { weight: 3, arbitrary: createAction('toggleForeground') },
  { weight: 2, arbitrary: createAction('setOnline', { isOnline: fc.boolean() }) },
  { weight: 2, arbitrary: createAction('hold', { isTest: fc.boolean() }) },
  { weight: 2, arbitrary: createAction('end', { endAction: fc.constantFrom('cancel', 'close') }) },
  { weight: 2, arbitrary: createAction('restart') },
  createAction('volunteerAccepts'),
  createAction('retryMessage'),
);

/** A phone on a bad day: it starts with a hold, followed by `actions`. */
export const scenarioArbitrary = fc.record({
  location: fc.constantFrom(
    { position: BERLIN, number: '112', textNumber: '112' },
    { position: VIENNA, number: '144', textNumber: '0800133133' },
    { position: TOKYO, number: '119', textNumber: '119' },
  ),
  isTest: fc.boolean(),
  permission: fc.constantFrom('granted', 'granted', 'granted', 'granted', 'denied'),
  lastKnownAgeMs: fc.constantFrom(null, 5000, 120_000, 21_600_000),
  isStorageFailing: fc.constantFrom(false, false, false, false, true),
  smsGateway: fc.constantFrom('working', 'failing', 'absent'),
  composerResult: fc.constantFrom('sent', 'cancelled', 'unknown'),
  behaviors: fc.record(Object.fromEntries(FALLIBLE_CALLS.map((name) => [name, behavior]))),
  actions: fc.array(action, { maxLength: 20, size: 'max' }),
});

import { MINUTE_MS } from '@nearhand/domain/duration';
import fc from 'fast-check';

import { TEST_NUMBER } from './create-caller';
import { REGION, runScenario } from './run-scenario';
import { scenarioArbitrary } from './scenario-arbitrary';

const PARAMETERS = { seed: 112, numRuns: 1000 };

// Every property draws the same scenarios from the seed, so each scenario runs only once.
const tracesByScenario = new Map();

function assertForAllScenarios(checkTrace) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const key = JSON.stringify(scenario);
    if (!tracesByScenario.has(key)) tracesByScenario.set(key, await runScenario(scenario));
    checkTrace(tracesByScenario.get(key));
  });
  return fc.assert(property, PARAMETERS);
}

jest.setTimeout(3 * MINUTE_MS);

it('opens the dialer once per alert, within 2 s', () =>
  assertForAllScenarios(({ holds, calls }) => {
    for (const { id, raisedAt, interruptedAt = Infinity } of holds) {
      const delays = calls.filter(({ alert }) => alert.id === id).map(({ delayMs }) => delayMs);
      // An alert that is ended, or whose app is killed, before the deadline need not have dialled.
      const wasInterrupted = interruptedAt - raisedAt < 2000;
      expect(wasInterrupted ? [0, 1] : [1]).toContain(delays.length);
      expect(Math.max(...delays)).toBeLessThanOrEqual(2000);
    }
  }));

it('dials the test number, else the number of the position, else the one on the button', () =>
  assertForAllScenarios(({ scenario, holds, calls }) => {
    const haveBordersWorked =
      scenario.behaviors.borders === 'succeed' &&
      scenario.actions.every(({ name }) => name !== 'borders');
    for (const { alert, number, hasUsableFix } of calls) {
      const { isTest, displayedNumber } = holds.find(({ id }) => id === alert.id);
      let expectedNumbers = [displayedNumber];
      if (hasUsableFix) {
        expectedNumbers = [scenario.location.number, ...(haveBordersWorked ? [] : expectedNumbers)];
      }
      if (isTest) expectedNumbers = [TEST_NUMBER];
      expect(expectedNumbers).toContain(number);
    }
  }));

it('sends a test text to the test number only, and a real text never there', () =>
  assertForAllScenarios(({ scenario, holds, texts }) => {
    for (const { to, body } of texts) {
      const isTest = body.startsWith('TEST');
      expect(holds.map((hold) => hold.isTest)).toContain(isTest);
      expect(isTest ? [TEST_NUMBER] : [scenario.location.textNumber, REGION.number]).toContain(to);
    }
  }));

it('creates at most one incident per hold, in the mode of the hold', () =>
  assertForAllScenarios(({ holds, incidents }) => {
    const holdModes = holds.map(({ id, isTest }) => ({ id, isTest }));
    for (const { id, isTest } of incidents) expect(holdModes).toContainEqual({ id, isTest });
    expect(new Set(incidents.map(({ id }) => id)).size).toBe(incidents.length);
  }));

it('uploads nothing after the end or after 10 minutes', () =>
  assertForAllScenarios(({ holds, uploads }) => {
    uploads.forEach(({ body, time }, uploadIndex) => {
      const { raisedAt, uploadCountAtEnd = Infinity } = holds.find(({ id }) => id === body.id);
      expect(uploadIndex).toBeLessThan(uploadCountAtEnd);
      expect(time - raisedAt).toBeLessThanOrEqual(10 * MINUTE_MS);
    });
  }));

it('delivers the end to whatever the server stored', () =>
  assertForAllScenarios(({ holds, incidents }) => {
    const endedIds = holds.filter((hold) => 'uploadCountAtEnd' in hold).map(({ id }) => id);
    const activeIds = incidents.filter(({ status }) => status === 'active').map(({ id }) => id);
    expect(activeIds.filter((id) => endedIds.includes(id))).toEqual([]);
  }));

it('stores a running alert once the faults heal within the upload window', () =>
  assertForAllScenarios(({ scenario, finalAlert, healedAt }) => {
    const canBeStored =
      finalAlert !== null &&
      finalAlert.refusal?.code !== 'rate_limited' &&
      scenario.permission === 'granted' &&
      healedAt - finalAlert.raisedAt < 9 * MINUTE_MS;
    if (canBeStored) expect(finalAlert.uploadStatus).toBe('stored');
  }));

it('claims no alert, acceptance or text that did not happen', () =>
  assertForAllScenarios(({ observations }) => {
    for (const { volunteerStatus, messageStatus, ...facts } of observations) {
      if (['noneAsked', 'noneAccepted'].includes(volunteerStatus))
        expect(facts.isStored).toBe(true);
      if (['locating', 'noPosition'].includes(volunteerStatus)) expect(facts.isStored).toBe(false);
      if (volunteerStatus === 'accepted') expect(facts.isAccepted).toBe(true);
      if (messageStatus.startsWith('sent')) expect(facts.isTextHandedOver).toBe(true);
    }
  }));

it('runs every step without an exception', () =>
  assertForAllScenarios(({ warnings }) => expect(warnings).not.toContain('alert_step_failed')));

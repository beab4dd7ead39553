import type { ComposerResult, SmsStatus } from '@nearhand/domain/contract/statuses';
import { buildCoordinatesMessage } from '@nearhand/domain/coordinates-message';
import { findEmergencyNumber } from '@nearhand/domain/emergency-numbers';

import { announceChangeToReporter } from './incident-lifecycle';
import { getRateLimit } from './rate-limits';
import type { State, StoredIncident } from './state';

const STATUS_BY_COMPOSER_RESULT: Record<ComposerResult, SmsStatus> = {
  sent: 'sent',
  unknown: 'pending',
  cancelled: 'failed',
};

function findRecipient({ isTest, dialedNumber, country }: StoredIncident): string | null {
  return isTest ? dialedNumber : (findEmergencyNumber(country)?.smsNumber ?? null);
}

function sendThroughGateway(state: State, incident: StoredIncident, to: string): void {
  if (state.isSmsGatewayFailing) {
    incident.smsStatus = 'failed';
  } else {
    const text = buildCoordinatesMessage({ isTest: incident.isTest, position: incident });
    state.texts.push({ to, text });
    incident.smsStatus = 'sent';
  }
  announceChangeToReporter(state, incident);
}

/** Chooses the route. A gateway text is sent in a microtask, after the response has been built. */
export function dispatchCoordinatesText(state: State, incident: StoredIncident): void {
  const recipient = findRecipient(incident);
  const testTextLimit = getRateLimit(state, 'testGatewayTexts', incident.reporter.id);
  incident.smsStatus = 'pending';
  if (recipient === null) {
    incident.smsRoute = 'none';
  } else if (!state.gateways.sms || (incident.isTest && testTextLimit.isExhausted())) {
    incident.smsRoute = 'composer';
  } else {
    if (incident.isTest) testTextLimit.consume();
    incident.smsRoute = 'gateway';
    void Promise.resolve().then(() => sendThroughGateway(state, incident, recipient));
  }
}

export function recordComposerResult(incident: StoredIncident, result: ComposerResult): void {
  if (incident.smsStatus === 'sent' && result !== 'sent') return;
  incident.smsRoute = 'composer';
  incident.smsStatus = STATUS_BY_COMPOSER_RESULT[result];
}

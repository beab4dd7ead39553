import type { ComposerResult, SmsRoute, SmsStatus } from '@nearhand/domain/contract/statuses';
import { findEmergencyNumber } from '@nearhand/domain/emergency-numbers';

import type { Context } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { enqueueJobs } from '../jobs/job-queues';
import { consumeRateLimit } from '../rate-limits/rate-limits';
import { lockOwnIncident, updateIncident } from './queries';
import { assertIncidentActive } from './status';
import type { Incident } from './tables';

export interface SmsJob {
  incidentId: string;
}

type SmsIncident = Pick<Incident, 'id' | 'reporterId' | 'isTest' | 'country' | 'dialedNumber'>;

const STATUS_BY_COMPOSER_RESULT: Record<ComposerResult, SmsStatus> = {
  sent: 'sent',
  unknown: 'pending',
  cancelled: 'failed',
};

/** Null if the country's emergency service is not known to take texts. */
export function findSmsRecipient({ isTest, country, dialedNumber }: SmsIncident): string | null {
  return isTest ? dialedNumber : (findEmergencyNumber(country)?.smsNumber ?? null);
}

/** Chooses the route of the coordinates message, and enqueues the job if that is the gateway. */
export async function dispatchSms(
  transaction: Transaction,
  incident: SmsIncident,
): Promise<SmsRoute> {
  if (findSmsRecipient(incident) === null) return 'none';
  if (transaction.smsGateway === null) return 'composer';
  if (incident.isTest) {
    const limit = await consumeRateLimit(transaction, 'testGatewayTexts', incident.reporterId);
    if (!limit.isAllowed) return 'composer';
  }
  await enqueueJobs<SmsJob>(transaction, 'sms', [
    { data: { incidentId: incident.id }, priority: incident.isTest ? 0 : 1 },
  ]);
  return 'gateway';
}

/** Does nothing if the message is sent or its job is still pending. */
export function retrySms(
  context: Context,
  reporterId: string,
  incidentId: string,
): Promise<Incident> {
  return runTransaction(context, async (transaction) => {
    const incident = await lockOwnIncident(transaction, reporterId, incidentId);
    assertIncidentActive(incident, context.clock.now());
    const isQueued = incident.smsRoute === 'gateway' && incident.smsStatus === 'pending';
    if (isQueued || incident.smsStatus === 'sent') return incident;
    const smsRoute = await dispatchSms(transaction, incident);
    return updateIncident(transaction, incident, { smsRoute, smsStatus: 'pending' });
  });
}

/** A message that was handed over stays sent, whatever a later composer reports. */
export function recordComposerResult(
  context: Context,
  reporterId: string,
  incidentId: string,
  result: ComposerResult,
): Promise<Incident> {
  return runTransaction(context, async (transaction) => {
    const incident = await lockOwnIncident(transaction, reporterId, incidentId);
    if (incident.smsStatus === 'sent' && result !== 'sent') return incident;
    const smsStatus = STATUS_BY_COMPOSER_RESULT[result];
    return updateIncident(transaction, incident, { smsRoute: 'composer', smsStatus });
  });
}

import type { NewIncident } from '@nearhand/domain/contract/incident-requests';
import { getAmbulanceNumber } from '@nearhand/domain/emergency-numbers';
import { INCIDENT_RETENTION_MS, INCIDENT_TTL_MS } from '@nearhand/domain/limits';

import type { User } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import { announceAlert } from '../alerts/announcements';
import { resolveAudience } from '../alerts/audience';
import type { Context } from '../context';
import { runTransaction, type Transaction } from '../db/transaction';
import { ApiError } from '../http/api-error';
import { isSuspended } from '../moderation/suspensions';
import { enforceRateLimit } from '../rate-limits/rate-limits';
import { endIncident } from './end-incident';
import { lockActiveIncidents } from './expiry';
import { findIncident } from './queries';
import { dispatchSms } from './sms';
import { type Incident, incidents } from './tables';
import { hasTombstone } from './tombstones';

function getDialedNumber(reporter: User, { isTest, country }: NewIncident): string {
  if (!isTest) return getAmbulanceNumber(country);
  if (reporter.testNumber === null) throw new ApiError('test_number_missing');
  return reporter.testNumber;
}

async function insertIncident(
  transaction: Transaction,
  reporter: User,
  upload: NewIncident,
): Promise<Incident> {
  const now = transaction.clock.now();
  const dialedNumber = getDialedNumber(reporter, upload);
  const audience = await resolveAudience(transaction.database, reporter, upload);
  const smsRoute = await dispatchSms(transaction, {
    ...upload,
    reporterId: reporter.id,
    dialedNumber,
  });
  const [incident] = await transaction.database
    .insert(incidents)
    .values({
      ...upload,
      ...audience,
      reporterId: reporter.id,
      dialedNumber,
      smsRoute,
      smsStatus: 'pending',
      status: 'active',
      createdAt: new Date(now),
      expiresAt: new Date(now + INCIDENT_TTL_MS),
      purgeAt: new Date(now + INCIDENT_RETENTION_MS),
    })
    .onConflictDoNothing({ target: incidents.id })
    .returning();
  if (incident === undefined) throw new ApiError('incident_id_taken');
  return incident;
}

/**
 * Commits the incident, its jobs and its notification together. A repeated id, or a second hold
 * in the same mode, returns the existing incident.
 */
export function createIncident(
  context: Context,
  reporterId: string,
  upload: NewIncident,
): Promise<{ incident: Incident; isNew: boolean }> {
  return runTransaction(context, async (transaction) => {
    const reporter = await lockUser(transaction, reporterId);

    const storedIncident = await findIncident(transaction, upload.id);
    if (storedIncident) {
      if (storedIncident.reporterId !== reporterId) throw new ApiError('incident_id_taken');
      return { incident: storedIncident, isNew: false };
    }
    if (await hasTombstone(transaction, reporterId, upload.id)) {
      throw new ApiError('incident_ended');
    }

    const activeIncidents = await lockActiveIncidents(transaction, reporterId);
    const duplicate = activeIncidents.find(({ isTest }) => isTest === upload.isTest);
    if (duplicate) return { incident: duplicate, isNew: false };

    if (!upload.isTest && (await isSuspended(transaction.database, reporter.email))) {
      throw new ApiError('account_suspended');
    }
    const limitName = upload.isTest ? 'testIncidents' : 'realIncidents';
    await enforceRateLimit(transaction, limitName, reporterId);

    // Only a real upload gets here while a test is active.
    const activeTest = activeIncidents.find(({ isTest }) => isTest);
    if (activeTest) await endIncident(transaction, activeTest, 'cancelled');

    const incident = await insertIncident(transaction, reporter, upload);
    await announceAlert(transaction, incident);
    return { incident, isNew: true };
  });
}

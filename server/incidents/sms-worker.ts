import { buildCoordinatesMessage } from '@nearhand/domain/coordinates-message';

import { announceChangeToReporter } from '../alerts/announcements';
import type { Context } from '../context';
import { runTransaction } from '../db/transaction';
import { GATEWAY_TIMEOUT_MS } from '../jobs/job-queues';
import { startWorker, type Worker } from '../jobs/worker';
import { awaitWithTimeout } from '../lib/timers';
import type { SmsGateway } from '../sms-gateway';
import { findIncident, lockIncident, updateIncident } from './queries';
import { findSmsRecipient, type SmsJob } from './sms';
import { isIncidentActive } from './status';
import type { Incident } from './tables';

const SMS_CONCURRENCY = 20;

/** Resolves with whether the gateway accepted the message. An ended incident is not texted. */
async function sendSms(
  { clock, logger, metrics }: Context,
  gateway: SmsGateway,
  incident: Incident,
): Promise<boolean> {
  const to = findSmsRecipient(incident);
  if (to === null || !isIncidentActive(incident, clock.now())) return false;
  const body = buildCoordinatesMessage({ isTest: incident.isTest, position: incident });
  try {
    await awaitWithTimeout(gateway.send({ to, body }), GATEWAY_TIMEOUT_MS);
    return true;
  } catch (error) {
    metrics.failedSends.inc({ channel: 'sms' });
    logger.warn({ err: error }, 'SMS send failed');
    return false;
  }
}

function recordGatewayResult(context: Context, incidentId: string, isSent: boolean): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const incident = await lockIncident(transaction, incidentId);
    if (incident === undefined) return;
    // A failure must not overwrite a composer result that arrived during the send.
    if (!isSent && incident.smsRoute !== 'gateway') return;
    if (incident.smsStatus === 'sent') return;
    const smsStatus = isSent ? 'sent' : 'failed';
    await updateIncident(transaction, incident, { smsRoute: 'gateway', smsStatus });
    await announceChangeToReporter(transaction, incident);
  });
}

/** A failed send is not retried automatically: the reporter has Retry and the composer. */
export function startSmsWorker(context: Context, gateway: SmsGateway): Worker {
  return startWorker<SmsJob>(context, {
    queue: 'sms',
    concurrency: SMS_CONCURRENCY,
    async handleJob({ incidentId }) {
      const incident = await findIncident(context, incidentId);
      if (incident === undefined || incident.smsStatus === 'sent') return;
      await recordGatewayResult(context, incidentId, await sendSms(context, gateway, incident));
    },
  });
}

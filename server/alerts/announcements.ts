import type { EndedStatus } from '@nearhand/domain/contract/statuses';

import type { Transaction } from '../db/transaction';
import { listActiveAcceptorIds } from '../incidents/queries';
import type { Incident } from '../incidents/tables';
import { buildAlertData } from './offers';
import { pushToAudience, pushToUsers } from './push-jobs';
import { publishEvent } from './stream-messages';
import { getAudienceTopics, toUserTopic } from './topics';

// Selects the stream and push recipients of each event. Nothing is sent before the commit.

function publishChange(
  { database }: Transaction,
  incident: Incident,
  acceptorIds: string[],
): Promise<void> {
  return publishEvent(database, {
    topics: [incident.reporterId, ...acceptorIds].map(toUserTopic),
    event: { kind: 'changed', incidentId: incident.id },
  });
}

export async function announceAlert(transaction: Transaction, incident: Incident): Promise<void> {
  await publishEvent(transaction.database, {
    topics: getAudienceTopics(incident),
    event: { kind: 'alert', ...buildAlertData(incident) },
    excludedUserId: incident.reporterId,
  });
  await pushToAudience(transaction, incident, { kind: 'alert', incidentId: incident.id });
}

export function announceChangeToReporter(
  transaction: Transaction,
  incident: Incident,
): Promise<void> {
  return publishChange(transaction, incident, []);
}

/** Tells the reporter and the acceptors to fetch the incident. */
export async function announceChange(transaction: Transaction, incident: Incident): Promise<void> {
  const acceptorIds = await listActiveAcceptorIds(transaction.database, incident.id);
  await publishChange(transaction, incident, acceptorIds);
}

/** The only change that is pushed, because phones ration silent pushes. */
export async function announceAcceptance(
  transaction: Transaction,
  incident: Incident,
): Promise<void> {
  await announceChange(transaction, incident);
  await pushToUsers(transaction, [incident.reporterId], {
    kind: 'changed',
    incidentId: incident.id,
  });
}

export async function announceEnd(
  transaction: Transaction,
  incident: Incident,
  status: EndedStatus,
  acceptorIds: string[],
): Promise<void> {
  const event = { kind: 'ended', incidentId: incident.id, status } as const;
  // Acceptors are addressed by id, since they may have left the audience.
  await publishEvent(transaction.database, {
    topics: [...acceptorIds.map(toUserTopic), ...getAudienceTopics(incident)],
    event,
    excludedUserId: incident.reporterId,
  });
  await publishChange(transaction, incident, acceptorIds);

  await pushToUsers(transaction, acceptorIds, event);
  // At expiry the offers have long timed out, so the audience's phones are not woken.
  if (status !== 'expired') {
    await pushToAudience(transaction, incident, event, [incident.reporterId, ...acceptorIds]);
  }
}

import { announceChange } from '../alerts/announcements';
import type { Context } from '../context';
import { runTransaction } from '../db/transaction';
import { lockOwnIncident, updateIncident } from './queries';
import { assertIncidentActive } from './status';
import type { Incident } from './tables';

/** An empty or null `note` erases the note. */
export function updateNote(
  context: Context,
  reporterId: string,
  incidentId: string,
  note: string | null,
): Promise<Incident> {
  return runTransaction(context, async (transaction) => {
    const incident = await lockOwnIncident(transaction, reporterId, incidentId);
    assertIncidentActive(incident, context.clock.now());
    await announceChange(transaction, incident);
    return updateIncident(transaction, incident, { note: note || null });
  });
}

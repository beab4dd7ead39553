import { createUnreachableError } from '@/api/api-error';

import { findAcceptance } from './responder/offer-selectors';
import type { Runtime } from './runtime';

/**
 * Cancels the running alert and withdraws the acceptance. Rejects while any end or withdrawal is
 * undelivered, because neither could be delivered after a sign-out.
 */
export async function endActivities({ alert, responder }: Runtime): Promise<void> {
  const acceptance = findAcceptance(responder.state.getState().offers);
  if (acceptance !== undefined) responder.withdrawAcceptance(acceptance.incidentId);
  await Promise.all([alert.endAlert('cancel'), responder.flushOutbox()]);

  const { ends } = alert.endQueueState.getState();
  const { entries } = responder.outboxState.getState();
  if (ends.length > 0 || entries.some(({ action }) => action === 'withdraw')) {
    throw createUnreachableError();
  }
}

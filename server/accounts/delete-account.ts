import { eq } from 'drizzle-orm';

import { requestStreamSync } from '../alerts/stream-messages';
import type { Context } from '../context';
import { runTransaction } from '../db/transaction';
import { findAcceptedIncident, withdrawAcceptance } from '../incidents/acceptances';
import { endIncident } from '../incidents/end-incident';
import { lockActiveIncidents } from '../incidents/expiry';
import { hashText } from '../lib/hash';
import { deleteRateLimits } from '../rate-limits/rate-limits';
import { signInCodes, userProfiles } from './tables';
import { lockUser } from './users';

/** Erases everything of the user's except a suspension. */
export function deleteAccount(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { email } = await lockUser(transaction, userId);

    for (const incident of await lockActiveIncidents(transaction, userId)) {
      await endIncident(transaction, incident, 'cancelled');
    }
    const acceptedIncident = await findAcceptedIncident(transaction, userId);
    if (acceptedIncident) await withdrawAcceptance(transaction, acceptedIncident, userId);

    await deleteRateLimits(database, [userId, email]);
    await database.delete(signInCodes).where(eq(signInCodes.emailHash, hashText(email)));
    // Foreign keys cascade to every other table.
    await database.delete(userProfiles).where(eq(userProfiles.id, userId));
    await requestStreamSync(database, [userId]);
  });
}

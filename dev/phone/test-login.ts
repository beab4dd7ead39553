import type { Runtime } from '@/stores/runtime';

import { type Role, TEST_ACCOUNTS } from '../protocol';

/** The server would answer the next hold with the running incident, and ask no volunteer again. */
async function cancelRunningIncidents({ api }: Runtime): Promise<void> {
  const { entries } = await api.history.listEntries();
  for (const { id, role, status } of entries) {
    if (role === 'reporter' && status === 'active') await api.incidents.endIncident(id, 'cancel');
  }
}

/** Signs in with the mailed `code`, and resets the account to the start of a rehearsal. */
export async function signInTestAccount(runtime: Runtime, role: Role, code: string): Promise<void> {
  const { country, position, preferences, session } = runtime;
  const { email, firstName, testNumber } = TEST_ACCOUNTS[role];
  await Promise.all([position.refreshFix(), country.loadBorders()]);
  await session.signIn({ email, code });
  const isResponder = role === 'volunteer';
  const responderCountry = isResponder ? country.state.getState().detected.country : null;
  await session.updateProfile({ firstName, testNumber, isResponder, responderCountry });
  preferences.updatePreferences({ hasFinishedOnboarding: true });
  await cancelRunningIncidents(runtime);
}

import { SECOND_MS } from '@nearhand/domain/duration';
import { eq, inArray } from 'drizzle-orm';

import type { Emitter } from '@/lib/emitter';

import { userProfiles } from '../../server/accounts/tables';
import type { Database } from '../../server/db/database';
import { testGroups } from '../../server/groups/tables';
import { deleteRateLimits } from '../../server/rate-limits/rate-limits';
import { type Role, type ServerActivity, TEST_ACCOUNTS } from '../protocol';

/** Shorter than the holds that it takes to use up the tightest limit, five real alerts. */
const RATE_LIMIT_RESET_INTERVAL_MS = 10 * SECOND_MS;

const TEST_EMAILS = Object.values(TEST_ACCOUNTS).map(({ email }) => email);

export interface TestLogins {
  /** Has the server mail a sign-in code to the test account, and reads it from the mail sink. */
  requestSignInCode(role: Role): Promise<string>;
  /** Null until the caller has signed in once. */
  findCallerJoinCode(): Promise<string | null>;
  stop(): void;
}

export function startTestLogins(
  apiUrl: string,
  database: Database,
  activities: Emitter<ServerActivity>,
): TestLogins {
  const codesByEmail = new Map<string, string | null>();
  activities.subscribe((activity) => {
    if (activity.kind === 'mail') codesByEmail.set(activity.to, activity.code);
  });

  /** Repeated rehearsals must not lock the test accounts out. Other accounts keep their limits. */
  async function resetRateLimits(): Promise<void> {
    const users = await database
      .select({ id: userProfiles.id })
      .from(userProfiles)
      .where(inArray(userProfiles.email, TEST_EMAILS));
    await deleteRateLimits(database, [...TEST_EMAILS, ...users.map(({ id }) => id)]);
  }

  const resetTimer = setInterval(
    () => resetRateLimits().catch(console.error),
    RATE_LIMIT_RESET_INTERVAL_MS,
  );

  return {
    async requestSignInCode(role) {
      const { email } = TEST_ACCOUNTS[role];
      await resetRateLimits();
      const response = await fetch(`${apiUrl}/auth/code`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email }),
      });
      const code = codesByEmail.get(email);
      if (!response.ok || !code) {
        throw new Error(`POST /auth/code mailed no code to ${email} (status ${response.status})`);
      }
      return code;
    },
    async findCallerJoinCode() {
      const [group] = await database
        .select({ joinCode: testGroups.joinCode })
        .from(testGroups)
        .innerJoin(userProfiles, eq(userProfiles.id, testGroups.ownerId))
        .where(eq(userProfiles.email, TEST_ACCOUNTS.caller.email));
      return group?.joinCode ?? null;
    },
    stop: () => clearInterval(resetTimer),
  };
}

import type { CodeRequest, Session, VerifyRequest } from '@nearhand/domain/contract/auth';
import { matchLanguage } from '@nearhand/domain/languages';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  SIGN_IN_CODE_TTL_MS,
} from '@nearhand/domain/limits';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { getFirstRow } from '../db/database';
import { runTransaction, type Transaction } from '../db/transaction';
import { createGroup } from '../groups/groups';
import { ApiError } from '../http/api-error';
import { getSubscriberNetwork } from '../lib/addresses';
import { hashText } from '../lib/hash';
import { generateRandomCode } from '../lib/random-code';
import { enforceRateLimit, refundRateLimit } from '../rate-limits/rate-limits';
import type { Mailer } from './mailer';
import { buildProfile } from './profile';
import { createSession } from './sessions';
import { signInCodes, type User, userProfiles } from './tables';

const hashCode = (email: string, code: string): string => hashText(`${email}:${code}`);

export async function sendSignInCode(
  context: Context,
  mailer: Mailer,
  { email, language = '' }: CodeRequest,
  ipAddress: string,
): Promise<void> {
  const { database, clock, metrics } = context;
  await runTransaction(context, async (transaction) => {
    await enforceRateLimit(transaction, 'codesPerEmail', email);
    await enforceRateLimit(transaction, 'codesPerIp', getSubscriberNetwork(ipAddress));
  });

  const code = generateRandomCode('0123456789', SIGN_IN_CODE_LENGTH);
  try {
    await mailer.sendCode(email, code, matchLanguage([language]));
  } catch (cause) {
    metrics.failedSends.inc({ channel: 'mail' });
    // Retries during a mail outage must not lock the address out for an hour.
    await refundRateLimit(database, 'codesPerEmail', email);
    throw new ApiError('mail_unavailable', { cause });
  }

  // Stored after the send, so that a failed mail neither voids the last code nor grants attempts.
  const values = {
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: new Date(clock.now() + SIGN_IN_CODE_TTL_MS),
  };
  await database
    .insert(signInCodes)
    .values({ emailHash: hashText(email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

/** Counts an attempt, and deletes the stored code if `code` matches it. */
async function redeemCode(
  { database, clock }: Transaction,
  { email, code }: VerifyRequest,
): Promise<boolean> {
  const isForEmail = eq(signInCodes.emailHash, hashText(email));
  const [stored] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        isForEmail,
        lt(signInCodes.attemptCount, SIGN_IN_CODE_MAX_ATTEMPTS),
        gt(signInCodes.expiresAt, new Date(clock.now())),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash });
  if (stored?.codeHash !== hashCode(email, code)) return false;
  await database.delete(signInCodes).where(isForEmail);
  return true;
}

/** The lock on the redeemed code's row serialises sign-ins of one address. */
async function findOrCreateUser(transaction: Transaction, email: string): Promise<User> {
  const { database, clock } = transaction;
  const [existingUser] = await database
    .select()
    .from(userProfiles)
    .where(eq(userProfiles.email, email))
    .for('key share');
  if (existingUser) return existingUser;

  const user = await database
    .insert(userProfiles)
    .values({ email, createdAt: new Date(clock.now()) })
    .returning()
    .then(getFirstRow);
  await createGroup(transaction, user.id);
  return user;
}

export async function verifySignInCode(context: Context, request: VerifyRequest): Promise<Session> {
  const session = await runTransaction(context, async (transaction) => {
    // Returns instead of throwing, so that the failed attempt is committed.
    if (!(await redeemCode(transaction, request))) return null;
    const user = await findOrCreateUser(transaction, request.email);
    return {
      token: await createSession(transaction, user.id),
      profile: await buildProfile(transaction, user),
    };
  });
  if (session === null) throw new ApiError('sign_in_code_wrong');
  return session;
}

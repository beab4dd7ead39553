import { ALERT_RADIUS_KM } from '@nearhand/domain/limits';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { timestamptz } from '../db/columns';

export const userProfiles = pgTable(
  'user_profiles',
  {
    /** Must be random: push jobs partition the responders by ranges of this id. */
    id: uuid('id').primaryKey().defaultRandom(),
    email: text('email').notNull().unique(),
    firstName: text('first_name'),
    isResponder: boolean('is_responder').notNull().default(false),
    responderCountry: text('responder_country'),
    alertRadiusKm: integer('alert_radius_km').notNull().default(ALERT_RADIUS_KM.default),
    testNumber: text('test_number'),
    countryOverride: text('country_override'),
    pushEndpoint: text('push_endpoint'),
    /** The session that registered `pushEndpoint`. The endpoint is cleared when it ends. */
    pushSessionId: uuid('push_session_id'),
    createdAt: timestamptz('created_at').notNull(),
  },
  (table) => [
    uniqueIndex('user_profiles_push_endpoint_index')
      .on(table.pushEndpoint)
      .where(sql`push_endpoint is not null`),
    index('user_profiles_responders_index')
      .on(table.responderCountry, table.id)
      .where(sql`is_responder`),
  ],
);
export type User = typeof userProfiles.$inferSelect;

/** Maintained by triggers on `user_profiles`, so that raising an alert counts no rows. */
export const responderCounts = pgTable('responder_counts', {
  country: text('country').primaryKey(),
  count: integer('count').notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    tokenHash: text('token_hash').notNull().unique(),
    userId: uuid('user_id')
      .notNull()
      .references(() => userProfiles.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamptz('last_used_at').notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: timestamptz('expires_at').notNull(),
});

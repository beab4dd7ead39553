import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { timestamptz } from '../db/columns';

export const rateLimits = pgTable('rate_limits', {
  /** Hash of the limit's name and its subject: a user id, an e-mail address or an IP address. */
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: timestamptz('expires_at').notNull(),
});

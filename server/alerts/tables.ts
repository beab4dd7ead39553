import { bigserial, index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { sessions } from '../accounts/tables';

/**
 * The streams of all servers. A stream whose row is gone is closed at its next sync. The rows of
 * a killed server stay until newer streams of the same user evict them.
 */
export const openStreams = pgTable(
  'open_streams',
  {
    id: uuid('id').primaryKey(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    sequenceNumber: bigserial('sequence_number', { mode: 'number' }),
  },
  (table) => [index().on(table.sessionId)],
);

import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { userProfiles } from '../accounts/tables';
import { timestamptz } from '../db/columns';

export const falseAlarmReports = pgTable(
  'false_alarm_reports',
  {
    /** No foreign key: deleting the incident from History must not erase the reports about it. */
    incidentId: uuid('incident_id').notNull(),
    /** The acceptor who filed the report. */
    responderId: uuid('responder_id')
      .notNull()
      .references(() => userProfiles.id, { onDelete: 'cascade' }),
    /** The user who raised the alert. Null for a test, which counts against nobody. */
    accusedId: uuid('accused_id').references(() => userProfiles.id, { onDelete: 'cascade' }),
    incidentCreatedAt: timestamptz('incident_created_at').notNull(),
    purgeAt: timestamptz('purge_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.incidentId, table.responderId] }),
    index().on(table.responderId),
    index().on(table.accusedId),
  ],
);

/** Not linked to an account, so that a suspension outlasts its deletion. */
export const suspensions = pgTable('suspensions', {
  emailHash: text('email_hash').primaryKey(),
});

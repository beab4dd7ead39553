import type {
  IncidentStatus,
  ResponseStatus,
  SmsRoute,
  SmsStatus,
} from '@nearhand/domain/contract/statuses';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { userProfiles } from '../accounts/tables';
import { timestamptz } from '../db/columns';
import { testGroups } from '../groups/tables';

export const incidents = pgTable(
  'incidents',
  {
    id: uuid('id').primaryKey(),
    reporterId: uuid('reporter_id')
      .notNull()
      .references(() => userProfiles.id, { onDelete: 'cascade' }),
    isTest: boolean('is_test').notNull(),
    /** The audience of a test. */
    groupId: uuid('group_id').references(() => testGroups.id, { onDelete: 'cascade' }),
    /** The audience of a real incident: the responders of these countries. */
    audienceCountries: text('audience_countries').array().notNull().default([]),
    askedCount: integer('asked_count').notNull().default(0),
    lat: doublePrecision('lat').notNull(),
    lon: doublePrecision('lon').notNull(),
    accuracyM: doublePrecision('accuracy_m'),
    fixAgeMs: integer('fix_age_ms').notNull().default(0),
    delayMs: integer('delay_ms').notNull().default(0),
    note: text('note'),
    country: text('country'),
    dialedNumber: text('dialed_number').notNull(),
    smsStatus: text('sms_status').$type<SmsStatus>().notNull(),
    smsRoute: text('sms_route').$type<SmsRoute>().notNull().default('none'),
    /** Can still be `active` after `expiresAt`; read it through `getIncidentStatus`. */
    status: text('status').$type<IncidentStatus>().notNull(),
    createdAt: timestamptz('created_at').notNull(),
    endedAt: timestamptz('ended_at'),
    expiresAt: timestamptz('expires_at').notNull(),
    purgeAt: timestamptz('purge_at').notNull(),
  },
  (table) => [
    uniqueIndex('incidents_one_active_per_mode')
      .on(table.reporterId, table.isTest)
      .where(sql`status = 'active'`),
    index('incidents_active_index')
      .on(table.expiresAt)
      .where(sql`status = 'active'`),
    index().on(table.reporterId),
    index().on(table.groupId),
    index().on(table.purgeAt),
    check('incidents_status', sql`status in ('active', 'cancelled', 'closed', 'expired')`),
    check('incidents_only_tests_have_group', sql`is_test = (group_id is not null)`),
  ],
);
export type Incident = typeof incidents.$inferSelect;

/** A row is written at a responder's first answer. Unanswered offers are derived. */
export const responseRequests = pgTable(
  'response_requests',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    incidentId: uuid('incident_id')
      .notNull()
      .references(() => incidents.id, { onDelete: 'cascade' }),
    responderId: uuid('responder_id')
      .notNull()
      .references(() => userProfiles.id, { onDelete: 'cascade' }),
    status: text('status').$type<Exclude<ResponseStatus, 'offered' | 'timedOut'>>().notNull(),
    /** True from the acceptance until the withdrawal or the incident's end. */
    isActive: boolean('is_active').notNull().default(false),
    /** Order of acceptance within the incident. Null if the responder never accepted. */
    acceptanceIndex: integer('acceptance_index'),
    responderLat: doublePrecision('responder_lat'),
    responderLon: doublePrecision('responder_lon'),
    distanceM: integer('distance_m'),
    answeredAt: timestamptz('answered_at').notNull(),
    arrivedAt: timestamptz('arrived_at'),
    updatedAt: timestamptz('updated_at').notNull(),
  },
  (table) => [
    uniqueIndex('response_requests_one_per_responder').on(table.incidentId, table.responderId),
    uniqueIndex('response_requests_one_active_acceptance')
      .on(table.responderId)
      .where(sql`is_active`),
    index().on(table.responderId),
    check(
      'response_requests_status',
      sql`status in ('accepted', 'arrived', 'declined', 'withdrawn')`,
    ),
    check(
      'response_requests_active_status',
      sql`not is_active or status in ('accepted', 'arrived')`,
    ),
  ],
);
export type ResponseRequest = typeof responseRequests.$inferSelect;

/** Ids that a user ended before their upload arrived. A late upload of one alerts nobody. */
export const incidentTombstones = pgTable(
  'incident_tombstones',
  {
    reporterId: uuid('reporter_id')
      .notNull()
      .references(() => userProfiles.id, { onDelete: 'cascade' }),
    incidentId: uuid('incident_id').notNull(),
    expiresAt: timestamptz('expires_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.reporterId, table.incidentId] })],
);

import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

export function timestamptz<Name extends string>(name: Name): PgTimestampBuilderInitial<Name> {
  return timestamp(name, { withTimezone: true, mode: 'date' });
}

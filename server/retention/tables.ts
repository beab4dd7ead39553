import { pgTable, text } from 'drizzle-orm/pg-core';

import { timestamptz } from '../db/columns';

/** Lets one of several servers claim a periodic task. */
export const taskRuns = pgTable('task_runs', {
  name: text('name').primaryKey(),
  nextRunAt: timestamptz('next_run_at').notNull(),
});

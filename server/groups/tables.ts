import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { userProfiles } from '../accounts/tables';
import { timestamptz } from '../db/columns';

export const testGroups = pgTable('test_groups', {
  id: uuid('id').primaryKey().defaultRandom(),
  ownerId: uuid('owner_id')
    .notNull()
    .unique()
    .references(() => userProfiles.id, { onDelete: 'cascade' }),
  joinCode: text('join_code').notNull().unique(),
  createdAt: timestamptz('created_at').notNull(),
});
export type Group = typeof testGroups.$inferSelect;

export const testMemberships = pgTable(
  'test_memberships',
  {
    groupId: uuid('group_id')
      .notNull()
      .references(() => testGroups.id, { onDelete: 'cascade' }),
    userId: uuid('user_id')
      .notNull()
      .references(() => userProfiles.id, { onDelete: 'cascade' }),
    joinedAt: timestamptz('joined_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

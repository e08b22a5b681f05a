import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { waypoints } from './waypoints';

export const userLists = sqliteTable('user_lists', {
  id: text().primaryKey(),
  name: text().notNull(),
  system: integer({ mode: 'boolean' }).notNull().default(false),
  order: integer().notNull(),
});

export type UserList = typeof userLists.$inferSelect;

/** The Found and Ignored lists have no rows here: their members have the waypoints column of that name set. */
export const listMemberships = sqliteTable(
  'list_memberships',
  {
    listId: text()
      .notNull()
      .references(() => userLists.id, { onDelete: 'cascade' }),
    waypointId: text()
      .notNull()
      .references(() => waypoints.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.listId, table.waypointId] }),
    index('list_memberships_waypoint').on(table.waypointId),
  ],
);

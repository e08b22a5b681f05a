import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { LOG_TYPES } from '../../types/log';
import type { CacheAttribute } from '../../types/waypoint';
import { waypoints } from './waypoints';

/** Every waypoint has one row here. */
export const waypointDetails = sqliteTable(
  'waypoint_details',
  {
    waypointId: text()
      .primaryKey()
      .references(() => waypoints.id, { onDelete: 'cascade' }),
    rawType: text(),
    url: text(),
    attribution: text(),
    timeZone: text(),
    requiresPassword: integer({ mode: 'boolean' }).notNull().default(false),
    hint: text().notNull().default(''),
    note: text(),
    /** True when the user edited the note. Imports then leave it unchanged. */
    isNoteEditedByUser: integer({ mode: 'boolean' }).notNull().default(false),
    attributes: text({ mode: 'json' }).$type<CacheAttribute[]>().notNull().default([]),
    isShortDescriptionHtml: integer({ mode: 'boolean' }).notNull().default(false),
    isDescriptionHtml: integer({ mode: 'boolean' }).notNull().default(false),
    shortDescription: text().notNull().default(''),
    description: text().notNull().default(''),
  },
  // Lets the confirmation of a deletion count notes without reading descriptions.
  (table) => [
    index('waypoint_details_note')
      .on(table.waypointId)
      .where(sql`note <> ''`),
  ],
);

export type WaypointDetails = typeof waypointDetails.$inferSelect;

/** Logs that came with a listing. They are never sent and never set the found flag. */
export const listingLogs = sqliteTable(
  'listing_logs',
  {
    id: integer().primaryKey(),
    waypointId: text()
      .notNull()
      .references(() => waypoints.id, { onDelete: 'cascade' }),
    remoteId: text(),
    type: text({ enum: LOG_TYPES }).notNull(),
    rawType: text().notNull(),
    /** The calendar day, as YYYY-MM-DD. */
    date: text(),
    author: text().notNull(),
    text: text().notNull(),
  },
  (table) => [index('listing_logs_waypoint').on(table.waypointId, table.date)],
);

export type ListingLog = typeof listingLogs.$inferSelect;

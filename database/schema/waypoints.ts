import { sql } from 'drizzle-orm';
import { type AnySQLiteColumn, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SOURCE_IDS } from '../../types/source';
import {
  CACHE_SIZES,
  CACHE_STATUSES,
  PINS,
  TYPE_IMAGES,
  WAYPOINT_KINDS,
  WAYPOINT_TYPES,
} from '../../types/waypoint';

/** Holds what lists, filters and the map read. Long text is in other tables, so that scans stay fast. */
export const waypoints = sqliteTable(
  'waypoints',
  {
    id: text().primaryKey(),
    kind: text({ enum: WAYPOINT_KINDS }).notNull(),
    code: text().notNull(),
    sourceId: text({ enum: SOURCE_IDS }),
    parentId: text().references((): AnySQLiteColumn => waypoints.id, { onDelete: 'cascade' }),
    /** The imported reference to the parent, which attaches the child when the parent arrives. */
    parentCode: text(),
    name: text().notNull(),
    lat: real(),
    lon: real(),
    correctedLat: real(),
    correctedLon: real(),
    type: text({ enum: WAYPOINT_TYPES }).notNull(),
    typeImage: text({ enum: TYPE_IMAGES }).notNull(),
    size: text({ enum: CACHE_SIZES }),
    difficulty: real(),
    terrain: real(),
    status: text({ enum: CACHE_STATUSES }).notNull().default('active'),
    owner: text(),
    /** YYYY-MM-DD. */
    hiddenDate: text(),
    favouritePoints: integer(),
    /** Attribute ids, each between spaces, with "-" before a negated one: " 1 -7 A12 ". */
    attributeKeys: text().notNull().default(''),
    /** The listing's latest logs as RECENT_LOG_CHARACTERS, newest first. */
    recentLogs: text().notNull().default(''),
    found: integer({ mode: 'boolean' }).notNull().default(false),
    /** True when only the user's Found log set the found flag, so that deleting the log clears it. */
    isFoundByLog: integer({ mode: 'boolean' }).notNull().default(false),
    didNotFind: integer({ mode: 'boolean' }).notNull().default(false),

    pin: text({ enum: PINS }).notNull().default('default'),
    /** Membership of the Ignored list. Every query tests it, and a column costs far less than a lookup. */
    ignored: integer({ mode: 'boolean' }).notNull().default(false),
    customName: text(),
    /** True when the user entered the corrected coordinates. Imports then leave them unchanged. */
    isCorrectedByUser: integer({ mode: 'boolean' }).notNull().default(false),
    isUserCreated: integer({ mode: 'boolean' }).notNull().default(false),

    // Every write that changes their inputs sets these from computeDerivedColumns.
    displayLat: real(),
    displayLon: real(),
    unitX: real(),
    unitY: real(),
    unitZ: real(),
    /** A Z-order key: the waypoints of a map cell are one range of it. */
    quadkey: integer(),
    sortName: text().notNull(),
    searchText: text().notNull(),

    /** When the origin produced the stored listing. */
    listedAt: integer({ mode: 'timestamp_ms' }),
    updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [
    index('waypoints_code').on(table.code),
    // Partial, so that the planner cannot choose it for "parent_id is null", which most rows satisfy.
    index('waypoints_parent')
      .on(table.parentId)
      .where(sql`parent_id is not null`),
    index('waypoints_parent_code')
      .on(table.parentCode)
      .where(sql`parent_code is not null`),
    index('waypoints_ignored')
      .on(table.id)
      .where(sql`ignored = 1`),
    // Counts the user's finds for the log templates.
    index('waypoints_found_caches')
      .on(table.kind)
      .where(sql`found = 1 and kind = 'cache'`),
    index('waypoints_position').on(table.displayLat, table.displayLon),
    index('waypoints_name').on(table.sortName, table.id),
    // Covers every column that buildFilterCondition reads, so that clusters and counts never read the table.
    index('waypoints_map').on(
      table.quadkey,
      table.displayLat,
      table.displayLon,
      table.parentId,
      table.id,
      table.ignored,
      table.found,
      table.type,
      table.typeImage,
      table.pin,
      table.size,
      table.status,
      table.sourceId,
      table.difficulty,
      table.terrain,
      table.correctedLat,
      table.recentLogs,
      table.attributeKeys,
      table.searchText,
    ),
  ],
);

export type Waypoint = typeof waypoints.$inferSelect;
export type NewWaypoint = typeof waypoints.$inferInsert;

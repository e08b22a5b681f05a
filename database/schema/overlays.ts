import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BoundingBox } from '../../types/geo';
import type { ShapeGeometry, ShapeStyle } from '../../types/overlay';
import { importFiles } from './files';

/** The shapes of one import of a file. Each import has a new id, so an id always means the same shapes. */
export const overlays = sqliteTable('overlays', {
  id: text().primaryKey(),
  /** null while the import writes the shapes. Until then the file's previous overlay stays in use. */
  fileId: text()
    .unique()
    .references(() => importFiles.id, { onDelete: 'cascade' }),
  /** True for the tracks of a GPX file that also has waypoints. */
  fileHasWaypoints: integer({ mode: 'boolean' }).notNull().default(false),
  pointCount: integer().notNull().default(0),
  lineCount: integer().notNull().default(0),
  polygonCount: integer().notNull().default(0),
  holeCount: integer().notNull().default(0),
  bounds: text({ mode: 'json' }).$type<BoundingBox>(),
});

export type Overlay = typeof overlays.$inferSelect;

/** One row for each level of detail of a shape. */
export const overlayShapes = sqliteTable(
  'overlay_shapes',
  {
    id: integer().primaryKey(),
    overlayId: text()
      .notNull()
      .references(() => overlays.id, { onDelete: 'cascade' }),
    type: text({ enum: ['Point', 'LineString', 'Polygon'] }).notNull(),
    /** The row is drawn at the indexes minDetail..maxDetail of DETAIL_MIN_ZOOMS. */
    minDetail: integer().notNull(),
    maxDetail: integer().notNull(),
    south: real().notNull(),
    north: real().notNull(),
    /** A shape that crosses the antimeridian has longitudes above 180, so west never exceeds east. */
    west: real().notNull(),
    east: real().notNull(),
    styleIndex: integer().notNull(),
    geometry: text({ mode: 'json' }).$type<ShapeGeometry>().notNull(),
  },
  (table) => [
    index('overlay_shapes_viewport').on(
      table.overlayId,
      table.type,
      table.south,
      table.north,
      table.west,
      table.east,
      table.minDetail,
      table.maxDetail,
    ),
  ],
);

export type OverlayShape = typeof overlayShapes.$inferSelect;

/** Separate from the shapes, because KML can define a style after the placemarks that use it. */
export const overlayStyles = sqliteTable(
  'overlay_styles',
  {
    overlayId: text()
      .notNull()
      .references(() => overlays.id, { onDelete: 'cascade' }),
    styleIndex: integer().notNull(),
    style: text({ mode: 'json' }).$type<ShapeStyle>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.overlayId, table.styleIndex] })],
);

import { and, between, desc, eq, gte, inArray, lte, or, type SQL, sql } from 'drizzle-orm';
import type { FeatureCollection } from 'geojson';

import { DETAIL_MIN_ZOOMS, MAX_VIEWPORT_SHAPE_COUNT, POINT_CELL_PIXELS } from '../../config/overlays';
import type { Database } from '../../database/connection';
import { importFiles } from '../../database/schema/files';
import { overlays, overlayShapes as shapes, overlayStyles } from '../../database/schema/overlays';
import type { BoundingBox } from '../../types/geo';
import type { ShapeGeometry, ShapeStyle } from '../../types/overlay';
import { getPixelDegrees } from './shapeRows';

export type OverlayFeatures = FeatureCollection<ShapeGeometry, ShapeStyle>;

function buildLongitudeCondition(bounds: BoundingBox): SQL | undefined {
  const east = bounds.east < bounds.west ? bounds.east + 360 : bounds.east;
  // The viewport and the shape can each extend beyond 180 degrees.
  return or(
    ...[-360, 0, 360].map((offset) =>
      and(lte(shapes.west, east + offset), gte(shapes.east, bounds.west + offset)),
    ),
  );
}

/** Returns the shapes of enabled files whose bounding boxes intersect bounds, simplified for zoom. */
export async function getViewportFeatures(
  database: Database,
  bounds: BoundingBox,
  zoom: number,
): Promise<OverlayFeatures> {
  const detail = DETAIL_MIN_ZOOMS.filter((minZoom) => minZoom > 0 && minZoom <= zoom).length;
  const cellDegrees = getPixelDegrees(Math.round(zoom)) * POINT_CELL_PIXELS;
  const enabledOverlayIds = database
    .select({ id: overlays.id })
    .from(overlays)
    .innerJoin(importFiles, eq(importFiles.id, overlays.fileId))
    .where(eq(importFiles.enabled, true));
  const isCandidate = and(inArray(shapes.overlayId, enabledOverlayIds), buildLongitudeCondition(bounds));

  const largestShapeIds = database
    .select({ id: shapes.id })
    .from(shapes)
    .where(
      and(
        isCandidate,
        inArray(shapes.type, ['LineString', 'Polygon']),
        lte(shapes.south, bounds.north),
        gte(shapes.north, bounds.south),
        lte(shapes.minDetail, detail),
        gte(shapes.maxDetail, detail),
      ),
    )
    .orderBy(desc(sql`${shapes.north} - ${shapes.south} + ${shapes.east} - ${shapes.west}`))
    .limit(MAX_VIEWPORT_SHAPE_COUNT);
  const distinctPointIds = database
    .select({ id: sql<number>`min(${shapes.id})` })
    .from(shapes)
    .where(and(isCandidate, eq(shapes.type, 'Point'), between(shapes.south, bounds.south, bounds.north)))
    .groupBy(sql`round(${shapes.south} / ${cellDegrees})`, sql`round(${shapes.west} / ${cellDegrees})`)
    .orderBy(sql`min(${shapes.id})`)
    .limit(MAX_VIEWPORT_SHAPE_COUNT);

  const rows = await database
    .select({ geometry: shapes.geometry, style: overlayStyles.style })
    .from(shapes)
    .innerJoin(
      overlayStyles,
      and(eq(overlayStyles.overlayId, shapes.overlayId), eq(overlayStyles.styleIndex, shapes.styleIndex)),
    )
    .where(
      sql`${shapes.id} in (select * from ${largestShapeIds} union all select * from ${distinctPointIds})`,
    )
    .orderBy(shapes.id);
  return {
    type: 'FeatureCollection',
    features: rows.map(({ geometry, style }) => ({ type: 'Feature', geometry, properties: style })),
  };
}

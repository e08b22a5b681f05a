import { eq, isNull } from 'drizzle-orm';

import { importFiles } from '../../database/schema/files';
import { overlays } from '../../database/schema/overlays';
import { t } from '../../locales/i18n';
import type { BoundingBox } from '../../types/geo';
import type { ShapeCounts, ShapeGeometry, ShapeStyle } from '../../types/overlay';
import { UserFacingError } from '../errors';
import { yieldToEventLoop } from '../import/eventLoop';
import type { ServiceContext } from '../ServiceContext';
import { mergeBounds } from './positionBounds';
import { publishShapeChange } from './publishShapeChange';
import { createShapeRows } from './shapeRows';

const BATCH_TEXT_LENGTH = 200_000;

const INSERT_SHAPES = `
  INSERT INTO overlay_shapes (overlay_id, type, min_detail, max_detail, south, north, west, east, style_index, geometry)
  SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7, value -> 8
  FROM json_each(?)`;
const INSERT_STYLES = `
  INSERT INTO overlay_styles (overlay_id, style_index, style) SELECT ?, key, value FROM json_each(?)`;

export interface OverlayWriter {
  counts: ShapeCounts;
  isEmpty(): boolean;
  /** styleIndex refers to the styles that commit receives. */
  addShape(geometry: ShapeGeometry, styleIndex: number): Promise<void>;
  /** Replaces the file's previous overlay in one transaction, and returns the bounds of the new one. */
  commit(
    fileId: string,
    styles: ShapeStyle[],
    options?: { fileHasWaypoints: boolean },
  ): Promise<BoundingBox | null>;
}

function countShape(counts: ShapeCounts, geometry: ShapeGeometry): void {
  if (geometry.type === 'Point') counts.pointCount += 1;
  if (geometry.type === 'LineString') counts.lineCount += 1;
  if (geometry.type === 'Polygon') {
    counts.polygonCount += 1;
    counts.holeCount += geometry.coordinates.length - 1;
  }
}

function wrapBounds(bounds: BoundingBox): BoundingBox {
  if (bounds.east <= 180) return bounds;
  return bounds.east - bounds.west >= 360
    ? { ...bounds, west: -180, east: 180 }
    : { ...bounds, east: bounds.east - 360 };
}

function createOverlayWriter(context: ServiceContext, overlayId: string): OverlayWriter {
  const counts = { pointCount: 0, lineCount: 0, polygonCount: 0, holeCount: 0 };
  const pendingRows: string[] = [];
  let pendingTextLength = 0;
  let bounds: BoundingBox | null = null;

  async function writePendingRows(): Promise<void> {
    const rows = `[${pendingRows.splice(0).join()}]`;
    pendingTextLength = 0;
    await context.runExclusive((driver) => driver.execute(INSERT_SHAPES, [overlayId, rows]));
  }

  return {
    counts,
    isEmpty: () => bounds === null,

    async addShape(shape, styleIndex) {
      countShape(counts, shape);
      for await (const row of createShapeRows(shape)) {
        const { type, minDetail, maxDetail, south, north, west, east, geometry } = row;
        const text = JSON.stringify([
          type,
          minDetail,
          maxDetail,
          south,
          north,
          west,
          east,
          styleIndex,
          geometry,
        ]);
        bounds = mergeBounds(bounds ?? row, row);
        pendingRows.push(text);
        pendingTextLength += text.length;
        if (pendingTextLength >= BATCH_TEXT_LENGTH) await writePendingRows();
        await yieldToEventLoop();
      }
    },

    async commit(fileId, styles, options) {
      await writePendingRows();
      const wrappedBounds = bounds && wrapBounds(bounds);
      await context.runTransaction(async (transaction, driver) => {
        if ((await transaction.$count(importFiles, eq(importFiles.id, fileId))) === 0) {
          throw new UserFacingError(t('import.errors.fileDeleted'));
        }
        await driver.execute(INSERT_STYLES, [overlayId, JSON.stringify(styles)]);
        await transaction.delete(overlays).where(eq(overlays.fileId, fileId));
        await transaction
          .update(overlays)
          .set({ fileId, ...counts, ...options, bounds: wrappedBounds })
          .where(eq(overlays.id, overlayId));
      });
      publishShapeChange(context.changes);
      return wrappedBounds;
    },
  };
}

/** Shapes that callback adds are discarded unless it commits them. Call it from an import job only. */
export async function writeOverlay<T>(
  context: ServiceContext,
  callback: (writer: OverlayWriter) => Promise<T>,
): Promise<T> {
  const overlayId = context.platform.createUuid();
  await context.database.insert(overlays).values({ id: overlayId });
  try {
    return await callback(createOverlayWriter(context, overlayId));
  } finally {
    // Imports run one at a time, so this also removes what a killed import left, and nothing in progress.
    await context.database.delete(overlays).where(isNull(overlays.fileId));
  }
}

export async function hasOverlay({ database }: ServiceContext, fileId: string): Promise<boolean> {
  return (await database.$count(overlays, eq(overlays.fileId, fileId))) > 0;
}

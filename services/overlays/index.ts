import { eq } from 'drizzle-orm';

import { overlays } from '../../database/schema/overlays';
import type { BoundingBox } from '../../types/geo';
import type { ShapeCounts } from '../../types/overlay';
import type { ServiceContext } from '../ServiceContext';
import { getViewportFeatures, type OverlayFeatures } from './viewportFeatures';

export interface OverlayServices {
  overlays: {
    /** Returns the shapes of the enabled files that are in view, simplified for zoom. */
    getFeatures(bounds: BoundingBox, zoom: number): Promise<OverlayFeatures>;
    /** Returns zeros for a file that has no shapes. */
    countShapes(fileId: string): Promise<ShapeCounts>;
  };
}

export function createOverlayServices({ database }: ServiceContext): OverlayServices {
  return {
    overlays: {
      getFeatures: (bounds, zoom) => getViewportFeatures(database, bounds, zoom),

      async countShapes(fileId) {
        const overlay = await database.select().from(overlays).where(eq(overlays.fileId, fileId)).get();
        const { pointCount = 0, lineCount = 0, polygonCount = 0, holeCount = 0 } = overlay ?? {};
        return { pointCount, lineCount, polygonCount, holeCount };
      },
    },
  };
}
